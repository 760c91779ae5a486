import { useMemo, type ReactElement } from 'react';
import { ChipGroup } from '../../component/controls/ChipGroup';
import { Column } from '../../component/Page';
import { useTagsQuery } from '../../store/notes/notesApi';
import type { RecordKind } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';

interface Props {
  kind: RecordKind;
  query: string;
  chosen: string | null;
  onChoose: (tag: string | null) => void;
}

/** The tags on offer, and the chosen one even where it is not among them. */
export function TagFilter({ kind, query, chosen, onChoose }: Props): ReactElement | null {
  const { t } = useStrings();
  const { data: offered } = useTagsQuery({ kind, query });
  // The same element while the answer is awaited, so that a keystroke does not draw the chips again.
  return useMemo(() => {
    const tags: { tag: string; total?: number }[] = [...(offered ?? [])];
    if (chosen !== null && !tags.some(({ tag }) => tag === chosen)) tags.unshift({ tag: chosen });
    if (!tags.length) return null;
    return (
      <Column>
        <ChipGroup<string | null>
          scrolls
          label={t('notes.tags')}
          chips={[
            { value: null, label: t('notes.allTags') },
            ...tags.map(({ tag, total }) => ({ value: tag, label: tag, total })),
          ]}
          chosen={chosen}
          onChoose={onChoose}
        />
      </Column>
    );
  }, [chosen, offered, onChoose, t]);
}
