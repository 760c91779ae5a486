import type { ReactElement } from 'react';
import { articleName } from '../../component/articleName';
import { documentName } from '../../component/documentName';
import { Highlighted } from '../../component/Highlighted';
import { ModelMark } from '../../component/ModelWritten';
import { Text } from '../../component/Text';
import type { Language, Span } from '../../store/law/types';
import type { ArticleLabel } from '../../store/search/types';
import { useStrings } from '../../theme/i18n';

interface Props {
  article: ArticleLabel;
  hits?: Record<Language, Span[]>;
}

/** Document, number and heading. The heading is in the language that the query hit, if it did. */
export function ResultTitle({ article, hits = { zh: [], en: [] } }: Props): ReactElement {
  const { t, language } = useStrings();
  const headings = { zh: article.heading, en: article.headingEn };
  const other = language === 'zh' ? 'en' : 'zh';
  const prefersOther = !headings[language] || (!hits[language].length && hits[other].length > 0);
  const lang = prefersOther ? other : language;
  const name = articleName(language, article);
  const source = documentName(language, {
    type: article.documentType,
    shortTitle: article.documentTitle,
    shortTitleEn: article.documentTitleEn,
  });
  const isKnowledge = article.documentType === 'knowledge';
  const title = isKnowledge ? { lang: language, text: t('types.knowledge') } : source;
  // Only a knowledge point's first section has its title for a heading.
  const heading = headings[lang];
  const subject = heading ? { lang, text: heading } : isKnowledge ? source : null;
  return (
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
      {article.hasRepealNotice === 1 && (
        <Text variant="small" tone="muted">{`  ${t('search.hasRepealNotice')}`}</Text>
      )}
      {subject && (
        <Text variant="small" lang={subject.lang}>
          {'  '}
          <Highlighted text={subject.text} highlights={hits[lang]} />
          {'\u00A0'}
          {!(article.hasOfficialHeading && lang === 'zh') && <ModelMark />}
        </Text>
      )}
    </Text>
  );
}
