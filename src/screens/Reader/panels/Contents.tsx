import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { articleHeading } from '../../../component/law/articleHeading';
import { Icon } from '../../../component/Icon';
import { List, type ListHandle } from '../../../component/List';
import { Marked, ModelLegend } from '../../../component/law/ModelWritten';
import { Text } from '../../../component/Text';
import { Touchable } from '../../../component/controls/Touchable';
import { useOutlineQuery } from '../../../store/library/libraryApi';
import {
  divisionPath,
  outlineRows,
  type OutlineArticle,
  type OutlineRow,
} from '../../../store/library/outline';
import { useStrings, worded } from '../../../theme/i18n';
import { CONTENTS_WIDTH, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/theme';
import { articleOf } from '../rows/rows';
import { useReader, useVisit } from '../visit';

const INDENT = 10;

function ArticleLabel({ article }: { article: OutlineArticle }): ReactElement {
  const { t, language } = useStrings();
  const styles = useStyles();
  const { number, numberLabel, labelEn, opening } = article;
  const words = articleHeading(language, article) ?? {
    ...worded(
      language,
      (number === null && numberLabel) || opening || t('common.opening'),
      number === null ? labelEn : null,
    ),
    isOurs: false,
  };
  return (
    <>
      {number !== null && (
        <Text variant="label" tone="accent" style={styles.number}>
          {number}
        </Text>
      )}
      <Marked
        variant="small"
        tone="muted"
        numberOfLines={words.isOurs ? undefined : 2}
        style={styles.words}
        words={words}
      />
    </>
  );
}

/** The document's contents beside its text. They unfold to the article being read, and follow it. */
export const Contents = memo(function Contents(): ReactElement {
  const { source, text, opening, keeper } = useReader();
  const { t, language } = useStrings();
  const styles = useStyles();
  const list = useRef<ListHandle>(null);
  const { currentData: outline } = useOutlineQuery(source.id);
  const current = useVisit(({ topKey }) => articleOf(text, topKey ?? opening.aim.rowKey));
  const divisionId = current?.divisionId ?? null;

  /** What the user has folded or unfolded, which holds until the reading enters another division. */
  const [turned, setTurned] = useState({ divisionId, ids: [] as string[] });
  const rows = useMemo(() => {
    const open = new Set(divisionPath(text.divisions, divisionId).map(({ id }) => id));
    for (const id of turned.divisionId === divisionId ? turned.ids : []) {
      if (!open.delete(id)) open.add(id);
    }
    return outline ? outlineRows(outline, open) : [];
  }, [divisionId, outline, text, turned]);

  const currentId = outline && current?.id;
  useEffect(() => {
    if (!currentId) return;
    // The list takes in new rows a frame after they are given.
    const frame = requestAnimationFrame(() => {
      const { start = 0, end = 0, indexByKey } = list.current?.getState() ?? {};
      const index = indexByKey?.(currentId) ?? start;
      if (index > start && index < end) return;
      void list.current?.scrollToKey({ key: currentId, viewPosition: 0.3, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [currentId]);

  const press = ({ id, kind }: OutlineRow): void => {
    if (kind === 'article') return keeper.goTo({ rowKey: id, y: 0 }, 'scrolled');
    setTurned({ divisionId, ids: [...(turned.divisionId === divisionId ? turned.ids : []), id] });
  };

  const renderRow = ({ item: row }: { item: OutlineRow }): ReactElement => {
    const title =
      row.kind === 'division' && worded(language, row.division.labelZh, row.division.labelEn);
    return (
      <Touchable
        testID={`contents-${row.id}`}
        aria-expanded={row.isOpen}
        {...(row.id === currentId && { 'aria-current': true })}
        onPress={() => press(row)}
        style={[
          styles.row,
          { paddingLeft: SPACE.lg + row.depth * INDENT },
          row.id === currentId && styles.current,
        ]}
      >
        {row.kind === 'article' && <ArticleLabel article={row.article} />}
        {title && (
          <>
            <Text variant={row.isOpen ? 'label' : 'small'} lang={title.lang} style={styles.words}>
              {title.text}
            </Text>
            <Icon name={row.isOpen ? 'chevron-down' : 'chevron-forward'} size={14} />
          </>
        )}
      </Touchable>
    );
  };

  return (
    <View
      role="navigation"
      aria-label={t('reader.outline')}
      testID="contents"
      style={[styles.side, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      <List
        ref={list}
        data={rows}
        extraData={renderRow}
        keyExtractor={(row) => row.id}
        estimatedItemSize={TOUCH_TARGET}
        renderItem={renderRow}
      />
      {text.articles.some(({ heading }) => heading) && (
        <ModelLegend text={t('editorial.short')} style={styles.legend} />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  side: {
    width: CONTENTS_WIDTH,
    backgroundColor: colors.surface,
    borderRightColor: colors.rule,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  current: { backgroundColor: colors.tint },
  number: { minWidth: 34, fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
  legend: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
