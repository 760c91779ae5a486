import type { ReactElement } from 'react';
import { Button } from '../../../component/controls/Button';
import { documentName } from '../../../component/law/documentName';
import { useAppSelector } from '../../../store/hooks';
import type { LawDocument } from '../../../store/library/documents';
import { selectDocumentsById } from '../../../store/library/librarySlice';
import { useStrings } from '../../../theme/i18n';
import { useOpenReader } from '../../shared/routes';

/** Opens the text that a document's notice points to, if it points to one. */
export function NoticeLink({ source }: { source: LawDocument }): ReactElement | null {
  const { t, language } = useStrings();
  const openReader = useOpenReader();
  const target = useAppSelector(selectDocumentsById).get(source.noticeSee ?? '');
  if (!target) return null;
  const label = t('facts.see', { name: documentName(language, target).text });
  return <Button label={label} onPress={() => openReader({ id: target.id })} />;
}
