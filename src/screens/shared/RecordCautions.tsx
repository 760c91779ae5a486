import type { ReactElement } from 'react';
import { Cautions } from '../../component/law/Cautions';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import type { ProvisionNotice } from '../../store/law/types';
import { selectDocumentsById } from '../../store/library/librarySlice';

interface Props {
  articleId: string;
  notice: ProvisionNotice | null | undefined;
}

/** How a record's article stands today: its stored reference may be older than a repeal. */
export function RecordCautions({ articleId, notice }: Props): ReactElement | null {
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(articleId));
  return source ? <Cautions source={source} notice={notice} /> : null;
}
