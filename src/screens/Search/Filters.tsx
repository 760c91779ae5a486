import { memo, type ReactElement } from 'react';
import { ChipGroup } from '../../component/controls/ChipGroup';
import { Column } from '../../component/Page';
import { DOCUMENT_TYPES } from '../../store/law/types';
import type { SearchCounts, SearchView } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';

const FILTERS = ['all', ...DOCUMENT_TYPES] as const;

interface Props {
  /** Absent where nothing matches exactly: a row of noughts would deny the best matches below it. */
  counts: SearchCounts | undefined;
  chosen: SearchView;
  onChoose: (filter: SearchView) => void;
}

export const Filters = memo(function Filters({ counts, chosen, onChoose }: Props): ReactElement {
  const { t } = useStrings();
  return (
    <Column>
      <ChipGroup<SearchView>
        scrolls
        label={t('search.filter')}
        chips={[
          { value: 'auto', label: t('search.top') },
          ...FILTERS.map((value) => ({
            value,
            label: t(`types.${value}`),
            total: counts?.[value],
          })),
        ]}
        chosen={chosen}
        onChoose={onChoose}
      />
    </Column>
  );
});
