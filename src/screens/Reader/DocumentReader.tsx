import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterPaint } from '../../component/afterPaint';
import { Page } from '../../component/Page';
import { useAppSelector } from '../../store/hooks';
import { selectShowsContents } from '../../store/settings/settingsSlice';
import { CONTENTS_WIDTH, PANEL_WIDTH, WIDE_WIDTH } from '../../theme/metrics';
import { ReadingSizeContext, useReadingSize } from '../../theme/theme';
import { Caution } from './bars/Caution';
import { Toolbar } from './bars/Toolbar';
import { Contents } from './panels/Contents';
import { OpenPanel } from './panels/OpenPanel';
import { ReaderList } from './ReaderList';
import { TextWidthContext } from './rows/layout';
import { SelectionActions } from './selection/SelectionActions';
import { useReader, useVisit } from './visit';

/** The contents give way to a panel, where both would leave the text less than this. */
const LEAST_TEXT_WIDTH = 520;

/** Lays out the text, its bars, and what stands beside or over it. */
export const DocumentReader = memo(function DocumentReader(): ReactElement {
  const { source } = useReader();
  const isTop = useIsFocused();
  // The screen that comes or goes is painted before this one takes up or drops its listeners.
  const isFocused = useAfterPaint(isTop) ?? false;
  // A covered Reader takes a new font size when it comes back, so that A+ redraws only one.
  const chosenSize = useReadingSize();
  const [size, setSize] = useState(chosenSize);
  if (isTop && size !== chosenSize) setSize(chosenSize);
  const hasPanel = useVisit(({ panel }) => panel !== undefined);
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE_WIDTH;
  const room = width - left - right - (hasPanel && isWide ? PANEL_WIDTH : 0);
  const hasContents =
    useAppSelector(selectShowsContents) && isWide && room - CONTENTS_WIDTH >= LEAST_TEXT_WIDTH;
  const isCovered = hasPanel && !isWide;

  return (
    <ReadingSizeContext value={size}>
      <Page style={styles.page}>
        {hasContents && <Contents key={source.id} />}
        <View style={styles.main} aria-hidden={isCovered} {...{ inert: isCovered }}>
          <Toolbar isWide={isWide} isActive={isFocused} />
          <View style={styles.text}>
            {isWide && <SelectionActions isFloating isActive={isFocused} />}
            <TextWidthContext value={room - (hasContents ? CONTENTS_WIDTH : 0)}>
              <ReaderList key={source.id} isFocused={isFocused} />
            </TextWidthContext>
          </View>
          <Caution isWide={isWide} />
        </View>
        {hasPanel && <OpenPanel placement={isWide ? 'beside' : 'over'} isActive={isFocused} />}
      </Page>
    </ReadingSizeContext>
  );
});

const styles = StyleSheet.create({
  page: { flexDirection: 'row' },
  // Reversed, so that a keyboard or screen reader meets the bars before the endless text.
  main: { flex: 1, flexDirection: 'column-reverse' },
  text: { flex: 1 },
});
