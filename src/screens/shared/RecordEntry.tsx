import type { ReactElement } from 'react';
import { Cautions } from '../../component/law/Cautions';
import { documentName } from '../../component/law/documentName';
import { RecordSummary } from '../../component/law/RecordSummary';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { ListedRecord } from '../../store/notes/notesApi';
import { useStrings } from '../../theme/i18n';

/** A note or favourite in a list that mixes documents, with how its article stands today. */
export function RecordEntry({ record }: { record: ListedRecord }): ReactElement {
  const { t, language } = useStrings();
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(record.articleId));
  if (!source) return <RecordSummary record={record} />;

  // A reference stays in the language that was quoted, which an English reader may not know.
  const isForeign = language === 'en' && record.lang === 'zh' && source.shortTitleEn !== null;
  const number = /:(\d+)$/.exec(record.articleId)?.[1];
  const name = [documentName('en', source).text, number && t('common.article', { number })];
  return (
    <RecordSummary record={record} name={isForeign ? name.join(' ').trim() : undefined}>
      <Cautions source={source} notice={record.notice} />
    </RecordSummary>
  );
}
