import { useLinkBuilder } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, View, type StyleProp, type ViewStyle } from 'react-native';
import { Highlighted, type Highlight } from '../../../component/law/Highlighted';
import { inlineLink } from '../../../component/controls/inlineLink';
import { Text } from '../../../component/Text';
import { correctionsIn, type Correction } from '../../../store/law/corrections';
import { textIn } from '../../../store/law/quotation';
import { splitSentences } from '../../../store/law/sentences';
import { cutSpan } from '../../../store/law/spans';
import type { Line } from '../../../store/law/structure';
import type { Language, Span } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import type { Citation } from '../../../store/links/links';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { useOpenReader, usePrepareReading } from '../../shared/routes';
import { useReader } from '../visit';
import { selectableLine, useSentenceSelection } from '../selection/selection';
import { CorrectedWords } from './CorrectedWords';

const ITEM_MARKER = /^[（(][^）)]{1,4}[）)] ?/;

interface LinkProps {
  citation: Citation;
  onLongPress?: () => void;
  children: ReactNode;
}

function CitationLink({ citation, onLongPress, children }: LinkProps): ReactElement {
  const { toId: id, paragraph, item } = citation;
  const params = { id, ...(paragraph && { paragraph }), ...(item && { item }) };
  const openReader = useOpenReader();
  const prepare = usePrepareReading();
  const link = inlineLink(useLinkBuilder().buildHref('Reader', params), () => openReader(params));
  return (
    <NativeText
      {...link}
      onPointerEnter={() => prepare(id)}
      onLongPress={onLongPress}
      style={useStyles().link}
    >
      {children}
    </NativeText>
  );
}

interface Props {
  article: Article;
  lang: Language;
  line: Line;
  index: number;
  isItem: boolean;
  highlights: Highlight[];
  onExplain: (correction: Correction) => void;
  style?: StyleProp<ViewStyle>;
}

/** One paragraph or item in one language, with its links, corrections and highlights. */
export function TextLine({
  article,
  lang,
  line,
  index,
  isItem,
  highlights,
  onExplain,
  style,
}: Props): ReactElement {
  const { text: documentText, keeper } = useReader();
  const bySentence = useSentenceSelection(article.id);
  const styles = useStyles();
  const size = useReadingSize();
  const text = textIn(lang, article);
  const citations = documentText.citations[article.id]?.filter((cite) => cite.lang === lang) ?? [];
  const corrections = correctionsIn(lang, article);

  const linked = (span: Span, onLongPress?: () => void): ReactNode =>
    cutSpan(span, citations).map((piece) => {
      const words = <Highlighted text={text} span={piece} highlights={highlights} />;
      const [citation] = piece.marks;
      return citation ? (
        <CitationLink key={piece.start} citation={citation} onLongPress={onLongPress}>
          {words}
        </CitationLink>
      ) : (
        <Fragment key={piece.start}>{words}</Fragment>
      );
    });

  const corrected = (span: Span, onLongPress?: () => void, extend?: () => void): ReactNode => {
    if (!corrections.length) return linked(span, onLongPress);
    return cutSpan(span, corrections).map((piece) => {
      const [correction] = piece.marks;
      if (!correction) return <Fragment key={piece.start}>{linked(piece, onLongPress)}</Fragment>;
      return (
        <CorrectedWords
          key={piece.start}
          words={text.slice(piece.start, piece.end)}
          onPress={extend ?? (() => onExplain(correction))}
          onLongPress={onLongPress}
        >
          <Highlighted text={text} span={piece} highlights={highlights} />
        </CorrectedWords>
      );
    });
  };

  // No sentence crosses a line, so a long section need not be split again for each of its lines.
  const sentences = (bySentence ? splitSentences(line.text) : []).map(({ start, end }) => ({
    start: line.start + start,
    end: line.start + end,
  }));

  const pressable = (span: Span): ReactNode => {
    if (!bySentence) return corrected(span);
    return cutSpan(span, sentences).map((piece) => {
      const [found] = piece.marks;
      if (!found) return <Fragment key={piece.start}>{corrected(piece)}</Fragment>;
      const sentence = { ...found, articleId: article.id, lang };
      const select = (): void => bySentence.select(sentence);
      const extend = bySentence.extend && (() => bySentence.extend?.(sentence));
      return (
        <NativeText
          key={piece.start}
          // Text that can be pressed is otherwise announced as a link.
          accessibilityRole="text"
          suppressHighlighting
          onLongPress={select}
          onPress={extend}
        >
          {corrected(piece, select, extend)}
        </NativeText>
      );
    });
  };

  const bodyStart = line.start + ((isItem && ITEM_MARKER.exec(line.text)?.[0].length) || 0);
  return (
    <View
      ref={keeper.landmarks.ref(article.id, { lang, index })}
      collapsable={false}
      style={[styles.line, style]}
      {...selectableLine({ articleId: article.id, lang, ...line })}
    >
      {bodyStart > line.start && (
        <Text lang={lang} lawSize={size} style={lang === 'en' && { minWidth: size * 1.7 }}>
          {pressable({ start: line.start, end: bodyStart })}
        </Text>
      )}
      <Text lang={lang} lawSize={size} style={[styles.body, lang === 'zh' && styles.justified]}>
        {pressable({ start: bodyStart, end: line.end })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { flex: 1 },
  justified: { textAlign: 'justify' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
