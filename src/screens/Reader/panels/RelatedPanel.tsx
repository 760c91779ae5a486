import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleHeading } from '../../../component/law/articleHeading';
import { articleName } from '../../../component/law/articleName';
import { ChipGroup } from '../../../component/controls/ChipGroup';
import { documentName } from '../../../component/law/documentName';
import { EmptyState, ReadFailure } from '../../../component/EmptyState';
import { Marked, ModelLegend } from '../../../component/law/ModelWritten';
import { Panel } from '../../../component/Panel';
import { RecordSummary } from '../../../component/law/RecordSummary';
import { Touchable } from '../../../component/controls/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { Article } from '../../../store/library/articles';
import { selectDocumentsById } from '../../../store/library/librarySlice';
import { isSuccession, LINK_GROUPS, type LinkGroup } from '../../../store/links/links';
import { useLinkPageQuery } from '../../../store/links/linksApi';
import { LINK_PAGE_SIZE } from '../../../store/links/lists';
import { useArticleRecordsQuery, type ListedRecord } from '../../../store/notes/notesApi';
import type { RelatedTab } from '../../../store/reader/readerSlice';
import { useStrings } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { usePush } from '../../shared/routes';
import { useOpenSearch } from '../../shared/useOpenSearch';
import { useLinkCounts } from '../rows/rowData';
import { useReader } from '../visit';
import { LinkRow } from './LinkRow';
import type { PanelFrame } from './OpenPanel';
import { PANEL_ROW_HEIGHT, PanelList } from './PanelList';
import { SuccessionList } from './SuccessionList';
import { usePanel } from './usePanel';

/** An article of the Code shows these even when they are empty. */
const CODE_TABS = ['interpretations', 'cases', 'knowledge', 'referencedBy'] as const;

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

/** An empty list says only that no link was made: the library may still hold something. */
function NothingLinked({ article }: { article: Article }): ReactElement {
  const { t, language } = useStrings();
  const openSearch = useOpenSearch();
  const query = articleHeading(language, article)?.text;
  return (
    <EmptyState
      icon="link-outline"
      title={t('related.none')}
      advice={t('related.noneAdvice')}
      action={{
        label: query ? t('related.searchFor') : t('tabs.search'),
        onPress: () => openSearch(query),
      }}
    />
  );
}

function LinkList({ article, group }: { article: Article; group: LinkGroup }): ReactElement | null {
  const counts = useLinkCounts(article.id);
  if (!counts) return null;
  const total = counts[group];
  if (total === undefined) return <NothingLinked article={article} />;
  if (isSuccession(group)) return <SuccessionList articleId={article.id} />;
  const renderRow = (index: number): ReactElement => (
    <PagedRow index={index} articleId={article.id} group={group} />
  );
  return <PanelList total={total} renderRow={renderRow} />;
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
  const styles = useStyles();
  const { t, language } = useStrings();
  const counts = useLinkCounts(article.id);
  const { currentData: records = [] } = useArticleRecordsQuery([article.id]);
  const notes = records.filter((record) => record.kind === 'note');
  const heading = articleHeading(language, article);
  const name = articleName(language, article).text || documentName(language, source).text;

  const always: RelatedTab[] = source.type === 'code' ? [tab, ...CODE_TABS] : [tab];
  const totals = { ...counts, notes: notes.length || undefined };
  const chips = [...LINK_GROUPS, 'notes' as const]
    .filter((value) => totals[value] !== undefined || always.includes(value))
    .map((value) => ({ value, total: totals[value] ?? 0, label: t(`related.${value}`) }));

  return (
    <Panel
      {...frame}
      isTall
      title={`${t('related.title')} · ${name}`}
      subtitle={heading && <Marked variant="caption" tone="muted" words={heading} />}
    >
      <ChipGroup
        label={t('related.title')}
        chips={chips}
        chosen={tab}
        onChoose={(next) => panel.show({ articleId: article.id, tab: next })}
      />
      <View key={`${article.id} ${tab}`} style={styles.list}>
        {tab === 'notes' ? <NoteList notes={notes} /> : <LinkList article={article} group={tab} />}
      </View>
      <ModelLegend text={t('editorial.short')} style={styles.legend} />
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, marginTop: SPACE.sm },
  legend: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xs,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  note: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
