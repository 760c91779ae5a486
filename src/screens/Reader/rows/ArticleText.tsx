import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Highlight } from '../../../component/law/Highlighted';
import { Notice } from '../../../component/Notice';
import { useAppSelector } from '../../../store/hooks';
import type { Correction } from '../../../store/law/corrections';
import { textIn } from '../../../store/law/quotation';
import { lineUnits, splitLines } from '../../../store/law/structure';
import type { Language } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { selectSpokenLine } from '../../../store/player/playerSlice';
import { useStrings } from '../../../theme/i18n';
import { SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { CorrectionSheet } from './CorrectionSheet';
import { useParallel } from './layout';
import { useReader } from '../visit';
import { TextLine } from './TextLine';

interface Props {
  article: Article;
  languages: Language[];
  highlights: (Highlight & { lang: Language })[];
}

/** An article's lines, each English one beside or under its Chinese one. */
export function ArticleText({ article, languages, highlights }: Props): ReactElement {
  const { opening } = useReader();
  const { language } = useStrings();
  const styles = useStyles();
  const gap = useReadingSize() * 0.45;
  const parallel = useParallel(languages);
  const markedLines = opening.articleId === article.id ? opening.markedLines : [];
  const spokenLine = useAppSelector((state) => selectSpokenLine(state, article.id));
  const texts = languages.map((lang) => ({
    lang,
    lines: splitLines(textIn(lang, article)),
    highlights: highlights.filter((highlight) => highlight.lang === lang),
  }));
  const [explained, explain] = useState<Correction>();

  // Our caution stands before the words that it concerns, so that they are not read without it.
  const units = lineUnits(article.textZh);
  const cautionAt = units.findIndex(
    ({ paragraph }) => paragraph === (article.notice?.paragraph ?? 1),
  );
  const caution = article.notice && (
    <Notice key="caution" icon="warning-outline" text={article.notice[language]} />
  );

  return (
    <View style={{ gap: languages.length > 1 ? gap * 1.5 : gap }}>
      {units.flatMap((unit, index) => {
        const isMarked = markedLines.includes(index);
        const isSpoken = index === spokenLine;
        const row = (
          <View
            key={index}
            testID={isSpoken ? 'spoken-line' : isMarked ? 'marked-line' : undefined}
            style={[
              parallel.pair,
              (isMarked || isSpoken) && styles.marked,
              isSpoken && styles.spoken,
            ]}
          >
            {texts.map(({ lang, lines, ...rest }) => {
              const line = lines[index];
              if (!line) return <View key={lang} style={parallel[lang]} />;
              const isItem = unit.item !== undefined;
              const props = { article, lang, line, index, isItem, ...rest };
              return <TextLine key={lang} {...props} onExplain={explain} style={parallel[lang]} />;
            })}
          </View>
        );
        return index === cautionAt ? [caution, row] : row;
      })}
      {explained && (
        <CorrectionSheet
          text={textIn('en', article)}
          correction={explained}
          onClose={() => explain(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // It reaches into the margin, so that marking a line moves no word.
  marked: {
    backgroundColor: colors.tint,
    borderLeftColor: colors.accent,
    borderLeftWidth: 2,
    marginHorizontal: -SPACE.md,
    paddingLeft: SPACE.md - 2,
    paddingRight: SPACE.md,
  },
  spoken: { backgroundColor: colors.sunken },
}));
