import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleName } from '../../../component/articleName';
import { ChipGroup } from '../../../component/ChipGroup';
import { EmptyState, ReadFailure } from '../../../component/EmptyState';
import { ModelWords } from '../../../component/ModelWritten';
import { Panel } from '../../../component/Panel';
import { RecordSummary } from '../../../component/RecordSummary';
import { Touchable } from '../../../component/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { Article } from '../../../store/library/articles';
import { selectCatalogue, selectDocumentsById } from '../../../store/library/librarySlice';
import { LINK_GROUPS, type LinkGroup } from '../../../store/links/links';
import { useLinkPageQuery } from '../../../store/links/linksApi';
import { LINK_PAGE_SIZE } from '../../../store/links/lists';
import { useArticleRecordsQuery, type ListedRecord } from '../../../store/notes/notesApi';
import type { RelatedTab } from '../../../store/reader/readerSlice';
import { formatDate } from '../../../theme/format';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { usePush } from '../../shared/routes';
import { useLinkCounts } from '../rows/rowData';
import { useReader } from '../visit';
import { LinkRow } from './LinkRow';
import type { PanelFrame } from './OpenPanel';
import { PANEL_ROW_HEIGHT, PanelList } from './PanelList';
import { usePanel } from './usePanel';

interface ListProps {
  articleId: string;
  group: LinkGroup;
}

/** A row reads the page that holds it, so only the pages in view are read. */
function PagedRow({ index, ...list }: ListProps & { index: number }): ReactElement {
  const documents = useAppSelector(selectDocumentsById);
  const page = Math.floor(index / LINK_PAGE_SIZE);
  const { currentData, isError, refetch } = useLinkPageQuery({ ...list, page });
  const link = currentData?.[index % LINK_PAGE_SIZE];
  const other = link && documents.get(documentIdOf(link.otherId));
  if (link && other) return <LinkRow link={link} group={list.group} other={other} />;
  if (isError && index % LINK_PAGE_SIZE === 0) return <ReadFailure onRetry={refetch} />;
  return <View style={{ height: PANEL_ROW_HEIGHT }} />;
}

function LinkList({ total, ...list }: ListProps & { total: number }): ReactElement {
  const { t, language } = useStrings();
  const { lawAsOf } = useAppSelector(selectCatalogue);
  if (!total) {
    const advice = t('related.noneAdvice', { date: formatDate(language, lawAsOf) });
    return <EmptyState icon="link-outline" title={t('related.none')} advice={advice} />;
  }
  return <PanelList total={total} renderRow={(index) => <PagedRow index={index} {...list} />} />;
}

function NoteList({ notes }: { notes: ListedRecord[] }): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const push = usePush();
  if (!notes.length) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('related.noNotes')}
        advice={t('related.noNotesAdvice')}
      />
    );
  }
  const renderRow = (index: number): ReactElement | null => {
    const note = notes[index];
    if (!note) return null;
    return (
      <Touchable style={styles.note} onPress={() => push('NoteEditor', { id: note.id })}>
        <RecordSummary record={note} />
      </Touchable>
    );
  };
  return <PanelList total={notes.length} renderRow={renderRow} />;
}

interface Props extends PanelFrame {
  article: Article;
  tab: RelatedTab;
}

/** What is linked to one article. It stays on that article, however the text is scrolled. */
export function RelatedPanel({ article, tab, ...frame }: Props): ReactElement {
  const { source } = useReader();
  const panel = usePanel();
  const { t, language } = useStrings();
  const counts = useLinkCounts(article.id);
  const { currentData: records = [] } = useArticleRecordsQuery([article.id]);
  const notes = records.filter((record) => record.kind === 'note');
  const heading =
    article.number !== null &&
    article.heading &&
    worded(language, article.heading, article.headingEn);

  const chips = [
    ...LINK_GROUPS.map((group) => ({ value: group, total: counts?.[group] ?? 0 })),
    { value: 'notes' as const, total: notes.length },
  ]
    .filter(
      ({ value, total }) => total > 0 || value === tab || (value !== 'cites' && value !== 'notes'),
    )
    .map((chip) => ({ ...chip, label: t(`related.${chip.value}`) }));

  return (
    <Panel
      {...frame}
      isTall
      title={`${t('related.title')} · ${articleName(language, article).text || source.shortTitle}`}
      subtitle={
        heading && (
          <ModelWords variant="caption" lang={heading.lang}>
            {heading.text}
          </ModelWords>
        )
      }
    >
      <ChipGroup
        label={t('related.title')}
        chips={chips}
        chosen={tab}
        onChoose={(next) => panel.show({ articleId: article.id, tab: next })}
      />
      <View key={`${article.id} ${tab}`} style={useStyles().list}>
        {tab === 'notes' ? (
          <NoteList notes={notes} />
        ) : (
          counts && <LinkList articleId={article.id} group={tab} total={counts[tab] ?? 0} />
        )}
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, marginTop: SPACE.sm },
  note: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
