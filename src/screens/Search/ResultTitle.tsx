import type { ReactElement } from 'react';
import { articleHeading } from '../../component/law/articleHeading';
import { articleName } from '../../component/law/articleName';
import { Cautions } from '../../component/law/Cautions';
import { documentName } from '../../component/law/documentName';
import { Highlighted } from '../../component/law/Highlighted';
import { ModelMark } from '../../component/law/ModelWritten';
import { Text } from '../../component/Text';
import { useAppSelector } from '../../store/hooks';
import { documentIdOf } from '../../store/law/ids';
import type { Language, Span } from '../../store/law/types';
import { selectDocumentsById } from '../../store/library/librarySlice';
import type { ArticleLabel } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';

interface Props {
  article: ArticleLabel;
  hits?: Record<Language, Span[]>;
  /** A citation in an old paper may mean another edition's article of the same number. */
  namesEdition?: boolean;
}

/** Document, number and heading, and under them any caution. */
export function ResultTitle({
  article,
  hits = { zh: [], en: [] },
  namesEdition,
}: Props): ReactElement | null {
  const { t, language } = useStrings();
  const source = useAppSelector(selectDocumentsById).get(documentIdOf(article.id));
  if (!source) return null;

  // The heading is in the language that the query hit, if it hit one only.
  const other = language === 'zh' ? 'en' : 'zh';
  const heading = articleHeading(
    !hits[language].length && hits[other].length ? other : language,
    article,
  );
  const name = articleName(language, article);
  const own = documentName(language, source);
  const isKnowledge = source.type === 'knowledge';
  const title = isKnowledge ? { lang: language, text: t('types.knowledge') } : own;
  const subject = isKnowledge ? { ...own, isOurs: true } : heading;
  return (
    <>
      <Text variant="small">
        <Text
          variant={name.text ? 'small' : 'label'}
          tone={name.text ? 'muted' : 'accent'}
          lang={title.lang}
        >
          {title.text}
        </Text>
        {name.text !== '' && (
          <Text variant="label" tone="accent" lang={name.lang}>
            {`  ${name.text}`}
          </Text>
        )}
        {subject && (
          <Text variant="small" lang={subject.lang}>
            {'  '}
            <Highlighted
              text={subject.text}
              highlights={
                subject.text === (subject.lang === 'zh' ? article.heading : article.headingEn)
                  ? hits[subject.lang]
                  : []
              }
            />
            {'\u00A0'}
            {subject.isOurs && <ModelMark />}
          </Text>
        )}
      </Text>
      {namesEdition && source.edition && (
        <Text variant="caption" tone="muted">
          {t('search.edition', { edition: source.edition })}
        </Text>
      )}
      <Cautions source={source} notice={JSON.parse(article.notice ?? 'null')} />
    </>
  );
}
