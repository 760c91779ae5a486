import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '../../component/Page';
import { useAppSelector } from '../../store/hooks';
import type { Article } from '../../store/library/articles';
import type { LawDocument } from '../../store/library/documents';
import type { DocumentText } from '../../store/library/documentText';
import { selectReadingLanguage } from '../../store/settings/settingsSlice';
import { PANEL_WIDTH, WIDE_WIDTH } from '../../theme/metrics';
import { themedStyles, useIsWide } from '../../theme/theme';
import { AboutPanel } from './panels/AboutPanel';
import { DisplayBar, HitBar, SelectionBar } from './bars/bars';
import { Caution } from './bars/Caution';
import { openingAt } from './place/opening';
import type { ReaderParams } from '../shared/routes';
import { ReaderContext, type Reader, type RelatedTab } from './ReaderContext';
import { ReaderList } from './ReaderList';
import { RelatedPanel } from './panels/RelatedPanel';
import { rowsOf, type Row } from './rows/rows';
import { useArticleActions } from './useArticleActions';
import { useHitInView, useHits } from './hits/useHits';
import { usePlace } from './place/usePlace';
import { useSelectionActions } from './selection/useSelectionActions';

interface Props {
  source: LawDocument;
  text: DocumentText;
  /** Only their first values count: after that the address follows the reading. */
  row: Row;
  params: ReaderParams;
  openElsewhere: (params: ReaderParams) => void;
}

/** A phone on its side is lower than this. */
const ROOM_FOR_TWO_BARS = 480;

type OpenPanel = { article: Article; tab: RelatedTab } | 'about' | null;

export function DocumentReader({ source, text, row, params, openElsewhere }: Props): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const language = useAppSelector(selectReadingLanguage);
  const [opened] = useState(params);
  const [opening] = useState(() => openingAt(row, params));
  const [panel, setPanel] = useState<OpenPanel>(null);
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const isLow = height < ROOM_FOR_TWO_BARS;
  const hasColumns = width - (panel && isWide ? PANEL_WIDTH : 0) >= WIDE_WIDTH;

  const keeper = usePlace(source, text, opening.aim);
  const actions = useArticleActions(source);
  const { hits, endSearch } = useHits(text, language, opened, openElsewhere);
  useHitInView(hits, keeper);
  const { bySentence, bar: selectionBar } = useSelectionActions({
    source,
    text,
    keeper,
    actions,
    isFocused,
  });

  const openRelated = useCallback(
    (article: Article, tab: RelatedTab) => setPanel({ article, tab }),
    [],
  );
  const { landmarks } = keeper;
  const reader = useMemo(
    (): Reader => ({
      source,
      text,
      language,
      hasColumns,
      landmarks,
      opening,
      hits,
      bySentence,
      actions,
      openRelated,
    }),
    [
      source,
      text,
      language,
      hasColumns,
      landmarks,
      opening,
      hits,
      bySentence,
      actions,
      openRelated,
    ],
  );
  const panelProps = { isBeside: isWide, isActive: isFocused, onClose: () => setPanel(null) };

  return (
    <ReaderContext value={reader}>
      <Page style={styles.page}>
        <View style={styles.main}>
          <View style={[styles.bars, { paddingBottom: useSafeAreaInsets().bottom }]}>
            {hits && <HitBar hits={hits} query={opened.q ?? ''} onClose={endSearch} />}
            {selectionBar ? (
              <SelectionBar {...selectionBar} />
            ) : (
              !(hits && isLow) && <DisplayBar onAbout={() => setPanel('about')} />
            )}
          </View>
          <ReaderList rows={rowsOf(text)} {...{ keeper, language, hasColumns, isFocused }} />
          <Caution />
        </View>
        {panel === 'about' ? (
          <AboutPanel {...panelProps} />
        ) : (
          panel && <RelatedPanel {...panel} {...panelProps} />
        )}
      </Page>
    </ReaderContext>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexDirection: 'row' },
  // Reversed, so that a keyboard or screen reader meets the bars before the endless text.
  main: { flex: 1, flexDirection: 'column-reverse' },
  bars: {
    backgroundColor: colors.surface,
    borderTopColor: colors.rule,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
