import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { articleName } from '../../../component/articleName';
import { ChipGroup } from '../../../component/ChipGroup';
import { EmptyState, ReadFailure } from '../../../component/EmptyState';
import { ModelMark } from '../../../component/ModelWritten';
import { Panel } from '../../../component/Panel';
import { RecordSummary } from '../../../component/RecordSummary';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { Article } from '../../../store/library/articles';
import { selectCatalogue, selectDocumentsById } from '../../../store/library/librarySlice';
import { groupLinks, LINK_GROUPS, type Link, type LinkGroup } from '../../../store/links/links';
import { useLinkedTextsQuery } from '../../../store/links/linksApi';
import { useArticleRecordsQuery, type ListedRecord } from '../../../store/notes/notesApi';
import { formatDate } from '../../../theme/format';
import { useStrings, worded } from '../../../theme/i18n';
import { GUTTER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { LinkRow } from './LinkRow';
import { useReader, type RelatedTab } from '../ReaderContext';

function LinkList({
  article,
  group,
  links,
}: {
  article: Article;
  group: LinkGroup;
  links: Link[];
}): ReactElement {
  const { t, language } = useStrings();
  const documents = useAppSelector(selectDocumentsById);
  const { lawAsOf } = useAppSelector(selectCatalogue);
  // One query for all five lists, so that a change of tab reads nothing.
  const ids = useReader().text.links[article.id]?.map((link) => link.otherId) ?? [];
  const { currentData: texts, isError, refetch } = useLinkedTextsQuery(ids);

  if (!links.length) {
    const advice = t('related.noneAdvice', { date: formatDate(language, lawAsOf) });
    return <EmptyState icon="link-outline" title={t('related.none')} advice={advice} />;
  }
  if (isError) return <ReadFailure onRetry={refetch} />;
  return (
    <>
      {links.map((link) => {
        const other = documents.get(documentIdOf(link.otherId));
        return texts && other && <LinkRow key={link.otherId} {...{ link, group, other, texts }} />;
      })}
    </>
  );
}

function NoteList({ notes }: { notes: ListedRecord[] }): ReactElement {
  const { t } = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  if (!notes.length) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('related.noNotes')}
        advice={t('related.noNotesAdvice')}
      />
    );
  }
  return (
    <>
      {notes.map((note) => (
        <Touchable
          key={note.id}
          style={styles.note}
          onPress={() => navigation.navigate('NoteEditor', { id: note.id })}
        >
          <RecordSummary record={note} />
        </Touchable>
      ))}
    </>
  );
}

interface Props {
  article: Article;
  tab: RelatedTab;
  isBeside: boolean;
  isActive: boolean;
  onClose: () => void;
}

/** What is linked to one article. It stays on that article, however the text is scrolled. */
export function RelatedPanel({ article, tab, ...panel }: Props): ReactElement {
  const { source, text, openRelated } = useReader();
  const { t, language } = useStrings();
  const groups = groupLinks(text.links[article.id] ?? []);
  const { currentData: records = [] } = useArticleRecordsQuery([article.id]);
  const notes = records.filter((record) => record.kind === 'note');
  const heading =
    article.number !== null &&
    article.heading &&
    worded(language, article.heading, article.headingEn);

  const chips = [
    ...LINK_GROUPS.map((group) => ({ value: group, total: groups[group].length })),
    { value: 'notes' as const, total: notes.length },
  ]
    .filter(
      ({ value, total }) => total > 0 || value === tab || (value !== 'cites' && value !== 'notes'),
    )
    .map((chip) => ({ ...chip, label: t(`related.${chip.value}`) }));

  return (
    <Panel
      {...panel}
      isTall
      title={`${t('related.title')} · ${articleName(language, article).text || source.shortTitle}`}
      subtitle={
        heading && (
          <Text variant="caption" tone="muted" lang={heading.lang}>
            {heading.text} <ModelMark />
          </Text>
        )
      }
    >
      <ChipGroup
        label={t('related.title')}
        chips={chips}
        chosen={tab}
        onChoose={(next) => openRelated(article, next)}
      />
      <ScrollView key={`${article.id} ${tab}`} tabIndex={0} style={useStyles().list}>
        {tab === 'notes' ? (
          <NoteList notes={notes} />
        ) : (
          <LinkList article={article} group={tab} links={groups[tab]} />
        )}
      </ScrollView>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { marginTop: SPACE.sm },
  note: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
