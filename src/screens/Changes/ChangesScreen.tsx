import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../component/EmptyState';
import { List } from '../../component/List';
import { Column, Page } from '../../component/Page';
import { SectionTitle } from '../../component/SectionTitle';
import { Text } from '../../component/Text';
import type { ListedRecord } from '../../store/notes/notesApi';
import { CHANGE_KINDS, type Change, type Changes } from '../../store/pack/changes';
import { useLastUpdate } from '../../store/pack/packApi';
import { useStrings, type Strings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { AffectedRecord, ChangedText } from './rows';

type Row = { key: string } & (
  { remark: string } | { heading: string } | { record: ListedRecord } | { change: Change }
);

function rowsOf(t: Strings['t'], changes: Changes, records: ListedRecord[] | undefined): Row[] {
  const { from, to, list } = changes;
  const remarks = [t('changes.between', { from, to })];
  if (!list.length) remarks.push(t('changes.sameTexts'));
  else if (records?.length === 0) remarks.push(t('changes.noRecords'));

  const section = (heading: string, rows: Row[]): Row[] =>
    rows.length ? [{ key: heading, heading }, ...rows] : [];
  return [
    { key: 'remark', remark: remarks.join('\n') },
    ...section(
      t('changes.records', { number: records?.length }),
      (records ?? []).map((record) => ({ key: `record ${record.id}`, record })),
    ),
    ...CHANGE_KINDS.flatMap((kind) =>
      section(
        t(`changes.kinds.${kind}`),
        list.filter((each) => each.kind === kind).map((change) => ({ key: change.id, change })),
      ),
    ),
  ];
}

function RowView({ row }: { row: Row }): ReactElement {
  if ('record' in row) return <AffectedRecord record={row.record} />;
  if ('change' in row) return <ChangedText change={row.change} />;
  return 'heading' in row ? (
    <SectionTitle text={row.heading} />
  ) : (
    <Text variant="small" tone="muted" style={styles.remark}>
      {row.remark}
    </Text>
  );
}

/** What the last update added, changed and repealed, and the user's records that it affects. */
export function ChangesScreen(): ReactElement {
  const { t } = useStrings();
  const { changes, records } = useLastUpdate();
  const rows = useMemo(() => changes && rowsOf(t, changes, records), [changes, records, t]);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xxl;
  return (
    <Page>
      {changes === null && (
        <EmptyState
          icon="time-outline"
          title={t('changes.none')}
          advice={t('changes.noneAdvice')}
        />
      )}
      {rows && (
        <List
          data={rows}
          keyExtractor={({ key }) => key}
          estimatedItemSize={52}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item }) => (
            <Column>
              <RowView row={item} />
            </Column>
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: GUTTER, paddingTop: SPACE.lg },
});
