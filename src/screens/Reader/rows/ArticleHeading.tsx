import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { articleHeading } from '../../../component/law/articleHeading';
import { Highlighted } from '../../../component/law/Highlighted';
import { ModelWords } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { findHits, type HitPattern } from '../../../store/law/hits';
import type { Language } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { useStrings, worded } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { useReadingSize } from '../../../theme/theme';
import { useHasColumns, useParallel } from './layout';
import { PLAY_BUTTON_ROOM } from './PlayButton';

interface Props {
  article: Article;
  languages: Language[];
  /** Set if the article matches the search that the Reader was opened from. */
  pattern: HitPattern | undefined;
}

/** The official number, and after it our own heading in a face that is not the law's. */
export function ArticleHeading({ article, languages, pattern }: Props): ReactElement | null {
  const { t, language } = useStrings();
  const size = useReadingSize();
  const parallel = useParallel(languages);
  const hasColumns = useHasColumns();
  if (!article.numberLabel && !article.heading) return null;

  const editorial = { fontSize: Math.max(12, size * 0.78), lineHeight: Math.max(18, size * 1.2) };
  const marked = (text: string): ReactElement => (
    <Highlighted text={text} highlights={pattern ? findHits(text, pattern) : []} />
  );
  // A knowledge point's heading repeats its title.
  const headings = articleHeading('zh', article) && { zh: article.heading, en: article.headingEn };
  // A text without English still has an English heading, for those who read the app in English.
  const lent = !article.textEn && language === 'en' ? (['en'] as const) : [];
  const ours = (cell: Language[]): Language[] =>
    [...cell, ...lent].filter(
      (lang) => headings?.[lang] && (lang === 'en' || !article.hasOfficialHeading),
    );
  // An alias, or the heading not now shown, may be all that the search matched.
  const otherNames = [
    ...(['zh', 'en'] as const).map((lang) =>
      [...languages, ...lent].includes(lang) ? null : headings?.[lang],
    ),
    ...(article.aliases?.split('\n') ?? []),
  ].filter((name) => name && pattern && findHits(name, pattern).length);

  // Without columns the two numbers share a line, and so do the two headings.
  const cells = hasColumns ? languages.map((lang) => [lang]) : [languages];

  return (
    <View style={styles.block}>
      <View accessible role="heading" aria-level={2} style={parallel.pair}>
        {cells.map((cell) => (
          <View key={cell.join()} style={cell[0] && parallel[cell[0]]}>
            <View style={[styles.line, cell === cells.at(-1) && styles.last]}>
              {cell
                .filter(() => article.numberLabel)
                .map((lang) => (
                  <Text key={lang} lang={lang} lawSize={size} tone="accent" style={styles.label}>
                    {worded(lang, article.numberLabel, article.labelEn).text}
                  </Text>
                ))}
              {article.hasOfficialHeading === 1 && (
                <Text lang="zh" lawSize={size} style={styles.label}>
                  【{marked(article.heading ?? '')}】
                </Text>
              )}
              {ours(cell).length > 0 && (
                <ModelWords style={[styles.heading, editorial]}>
                  {ours(cell).map((lang, index) => (
                    <Text key={lang} tone="muted" lang={lang} style={editorial}>
                      {index > 0 && ' · '}
                      {marked(headings?.[lang] ?? '')}
                    </Text>
                  ))}
                </ModelWords>
              )}
            </View>
          </View>
        ))}
      </View>
      {otherNames.length > 0 && (
        <ModelWords style={editorial}>
          {t('editorial.alias')} {marked(otherNames.join(' · '))}
        </ModelWords>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  last: { marginRight: PLAY_BUTTON_ROOM },
  label: { fontWeight: '700', flexShrink: 1 },
  heading: { flexShrink: 1 },
});
