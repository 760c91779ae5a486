import { useMemo } from 'react';
import { useToast } from '../../component/Toast';
import type { Language, Span } from '../../store/law/types';
import type { Article } from '../../store/library/articles';
import type { LawDocument } from '../../store/library/documents';
import { newRecord } from '../../store/notes/record';
import { useStrings } from '../../theme/i18n';
import { useRecordWrites } from '../shared/useRecordWrites';
import { writeClipboard } from '../shared/clipboard';

export interface ArticleActions {
  copy: (text: string) => void;
  /** Both act on the whole article unless given a span. */
  favourite: (article: Article, lang: Language, span?: Span) => void;
  addNote: (article: Article, lang: Language, span?: Span) => void;
  unfavourite: (recordId: string) => void;
}

export function useArticleActions(source: LawDocument): ArticleActions {
  const { t } = useStrings();
  const toast = useToast();
  const { addFavourite, beginNote, remove } = useRecordWrites();

  return useMemo(
    () => ({
      copy: (text) =>
        void writeClipboard(text).then(
          () => toast({ message: t('reader.copied') }),
          () => toast({ message: t('reader.copyFailed') }),
        ),
      favourite: (article, lang, span) =>
        addFavourite(newRecord('favourite', source, article, lang, span)),
      addNote: (article, lang, span) => beginNote(newRecord('note', source, article, lang, span)),
      unfavourite: (recordId) => remove(recordId, t('reader.unfavourited')),
    }),
    [addFavourite, beginNote, remove, source, t, toast],
  );
}
