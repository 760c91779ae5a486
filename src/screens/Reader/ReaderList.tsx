import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFocusWhile } from '../../component/keyboard';
import { List } from '../../component/List';
import { Text } from '../../component/Text';
import type { ReadingLanguage } from '../../store/law/types';
import { useStrings } from '../../theme/i18n';
import { SPACE } from '../../theme/metrics';
import { useReadingSize } from '../../theme/theme';
import { ArticleRow } from './rows/ArticleRow';
import { DivisionRow } from './rows/DivisionRow';
import { FrontRow } from './rows/FrontRow';
import type { PlaceKeeper } from './place/placeKeeper';
import type { Row } from './rows/rows';

/** The header, the toolbar and the shortest row: what need not be blank under the last article. */
const NEVER_BLANK = 200;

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

interface Props {
  rows: Row[];
  keeper: PlaceKeeper;
  language: ReadingLanguage;
  hasColumns: boolean;
  isFocused: boolean;
}

/** The whole document as one list, which opens at the keeper's place and holds it. */
export const ReaderList = memo(function ReaderList(props: Props): ReactElement {
  const { rows, keeper, language, hasColumns, isFocused } = props;
  const size = useReadingSize();
  // Left to itself, the list would put its last row at the bottom of the page.
  const [initialIndex] = useState(() => ({ index: keeper.rowIndex, viewPosition: 0 }));
  const [isReady, setReady] = useState(false);
  const page = useFocusWhile(isFocused && isReady);

  useLayoutEffect(() => {
    keeper.page = page.current;
    if (!isFocused) keeper.stop();
    else if (isReady) keeper.start();
  }, [hasColumns, isFocused, isReady, keeper, language, page, size]);

  return (
    <View ref={page} testID="reader-page" style={styles.page} onLayout={keeper.onLayout}>
      <List
        ref={(list) => {
          keeper.list = list;
        }}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        estimatedItemSize={size * (language === 'both' ? 20 : 11)}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition
        ListFooterComponent={End}
        tabIndex={0}
        onReady={() => setReady(true)}
        onScroll={keeper.onScroll}
        onUserScroll={keeper.onUserScroll}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  end: { alignItems: 'center', paddingTop: SPACE.xl },
});
