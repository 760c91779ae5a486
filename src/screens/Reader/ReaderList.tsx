import { memo, useContext, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAfterPaint } from '../../component/afterPaint';
import { useFocusWhile, useScrollKeys } from '../../component/controls/keyboard';
import { List } from '../../component/List';
import { Text } from '../../component/Text';
import { useAppSelector } from '../../store/hooks';
import { selectReadingLanguage } from '../../store/settings/settingsSlice';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { useReadingSize } from '../../theme/theme';
import { FollowVoice } from './place/FollowVoice';
import { ArticleRow } from './rows/ArticleRow';
import { DivisionRow } from './rows/DivisionRow';
import { FrontRow } from './rows/FrontRow';
import { IsWholeContext, TextWidthContext } from './rows/layout';
import { RowData } from './rows/rowData';
import { indexOfRow, rowsOf, type Row } from './rows/rows';
import { useSelection } from './selection/selection';
import { useReader } from './visit';

/** The header, the toolbar and the shortest row: what need not be blank under the last article. */
const NEVER_BLANK = 200;
/** More than the tallest window shows. */
const FIRST_ROWS = 16;

function renderRow({ item: row }: { item: Row }): ReactElement {
  if (row.kind === 'front') return <FrontRow />;
  if (row.kind === 'division') return <DivisionRow division={row.division} />;
  return <ArticleRow article={row.article} batch={row.batch} />;
}

const keyOf = (row: Row): string => row.key;
const kindOf = (row: Row): string => row.kind;

/** Room after the text, so that the last article too can open at the top of the page. */
function End(): ReactElement {
  const { t } = useStrings();
  return (
    <View style={[styles.end, { minHeight: useWindowDimensions().height - NEVER_BLANK }]}>
      <Text variant="caption" tone="muted">
        {t('reader.end')}
      </Text>
    </View>
  );
}

/** The whole document as one list, which opens at the Reader's place and holds it. */
export const ReaderList = memo(function ReaderList({ isFocused }: { isFocused: boolean }) {
  const { text, opening, keeper } = useReader();
  const size = useReadingSize();
  const language = useAppSelector(selectReadingLanguage);
  const width = useContext(TextWidthContext);
  const { height } = useWindowDimensions();
  const rows = rowsOf(text);

  // A list that starts at its first row can paint at once. The other rows join it afterwards.
  const [aim] = useState(opening.aim);
  const isWhole = useAfterPaint(true) ?? false;
  const data = useMemo(() => {
    if (isWhole) return rows;
    const first = Math.max(0, indexOfRow(rows, aim.rowKey) - (Number(aim.y) > 0 ? 1 : 0));
    return rows.slice(first, first + FIRST_ROWS);
  }, [aim, isWhole, rows]);

  const page = useFocusWhile(isFocused && isWhole);
  useScrollKeys(page, isFocused ? keeper.onUserScroll : null);
  const heldKeys = useSelection(isFocused);
  const held = useMemo(() => ({ keys: heldKeys }), [heldKeys]);

  useLayoutEffect(() => keeper.open(aim, page.current), [aim, keeper, page]);
  useLayoutEffect(() => keeper.setRows(data), [data, keeper]);
  useLayoutEffect(() => keeper.reflow(), [keeper, language, size, width]);
  useLayoutEffect(() => (isFocused ? keeper.start() : keeper.stop()), [isFocused, keeper]);

  return (
    <IsWholeContext value={isWhole}>
      <View ref={page} testID="reader-page" style={styles.page}>
        <List
          ref={keeper.setList}
          data={data}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={kindOf}
          estimatedItemSize={size * (language === 'both' ? 24 : 15)}
          estimatedListSize={{ width, height: height - NEVER_BLANK }}
          showImmediately
          drawDistance={isWhole ? undefined : 0}
          maintainVisibleContentPosition
          alwaysRender={held}
          ListFooterComponent={End}
          tabIndex={0}
          onItemSizeChanged={keeper.onRowResized}
          onScroll={keeper.onScroll}
          onUserScroll={keeper.onUserScroll}
        />
      </View>
      {isWhole && <RowData />}
      {isWhole && <FollowVoice isFocused={isFocused} />}
    </IsWholeContext>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  end: { alignItems: 'center', paddingTop: SPACE.xl },
});
