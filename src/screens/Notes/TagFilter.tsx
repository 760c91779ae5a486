import { memo, type ReactElement } from 'react';
import { ChipGroup } from '../../component/controls/ChipGroup';
import { Column } from '../../component/Page';
import type { TagCount } from '../../store/notes/lists';
import { useStrings } from '../../theme/i18n';

interface Props {
  offered: TagCount[] | undefined;
  chosen: string | null;
  onChoose: (tag: string | null) => void;
}

/** The tags on offer, and the chosen one even where it is not among them. */
export const TagFilter = memo(function TagFilter({
  offered = [],
  chosen,
  onChoose,
}: Props): ReactElement | null {
  const { t } = useStrings();
  const tags =
    chosen === null || offered.some(({ tag }) => tag === chosen)
      ? offered
      : [{ tag: chosen, total: undefined }, ...offered];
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
});
