import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../component/EmptyState';
import { Page } from '../../component/Page';
import { problemOf } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { textIn } from '../../store/law/quotation';
import type { Article } from '../../store/library/articles';
import type { LawDocument } from '../../store/library/documents';
import { useArticlesQuery } from '../../store/library/libraryApi';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { AutosaveStart } from '../../store/notes/autosave';
import { useDraftsQuery, useRecordQuery } from '../../store/notes/notesApi';
import { newRecord, type UserRecord } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';
import type { Params, ScreenProps } from '../shared/routes';
import { NoteForm } from './NoteForm';

function newNote(params: Params<'NoteEditor'>, source: LawDocument, article: Article): UserRecord {
  const { id, start = 0, end = 0 } = params;
  const lang = params.lang === 'en' && article.textEn ? 'en' : 'zh';
  const isSpan = start >= 0 && start < end && end <= textIn(lang, article).length;
  return { ...newRecord('note', source, article, lang, isSpan ? { start, end } : undefined), id };
}

/** Edits a note, or a favourite's tags. */
export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useStrings();
  const navigation = useNavigation();
  const stored = useRecordQuery(params.id, { refetchOnMountOrArgChange: true });
  const drafts = useDraftsQuery(undefined, { refetchOnMountOrArgChange: true });
  const draft = drafts.data?.find(({ record }) => record.id === params.id);
  const articleId = (stored.data ?? draft?.record)?.articleId ?? params.article;
  const articles = useArticlesQuery(articleId ? [articleId] : skipToken);
  const article = articles.currentData?.[articleId ?? ''];
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(articleId ?? ''));

  // Fixed once found: from then on the form holds the truth, whatever becomes of the queries.
  const [start, setStart] = useState<AutosaveStart | null>(null);
  if (start) return <NoteForm start={start} article={article} />;
  if ([stored, drafts, articles].some((query) => query.isFetching)) return <Page>{null}</Page>;

  const blank = draft
    ? { ...draft.record, body: '', tags: [] }
    : source && article && newNote(params, source, article);
  // If the database cannot be read, the form still opens: it keeps the text, and says why it is unsaved.
  const record = stored.data ?? blank;
  if (record) setStart({ record, isStored: Boolean(stored.data), draft });

  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title={t(stored.error ? 'notes.unreadable' : 'editor.missing')}
        advice={stored.error ? t(`storage.${problemOf(stored.error)}`) : t('editor.missingAdvice')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Page>
  );
}
