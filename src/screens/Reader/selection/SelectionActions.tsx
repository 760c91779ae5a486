import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { Button } from '../../../component/controls/Button';
import { IconButton } from '../../../component/controls/IconButton';
import { useDismiss } from '../../../component/controls/keyboard';
import { useAppDispatch } from '../../../store/hooks';
import type { Passage } from '../../../store/law/types';
import { textSelected } from '../../../store/reader/readerSlice';
import { useStrings } from '../../../theme/i18n';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { themedStyles, useReadingSize } from '../../../theme/theme';
import { Bar } from '../bars/Bar';
import { articleOf } from '../rows/rows';
import { useArticleActions, type ArticleActions } from '../useArticleActions';
import { useReader, useVisit } from '../visit';
import { quote } from './quote';
import { dropSelection, selectionBounds } from './selection';

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(value, most));

/** Stands under the selection, or over it where there is no room, and never leaves the page. */
function Floating({
  passages,
  children,
}: {
  passages: Passage[];
  children: ReactNode;
}): ReactElement {
  const reader = useReader();
  const styles = useStyles();
  const gap = useReadingSize() * 0.7;
  const view = useRef<ViewInstance>(null);
  const [at, setAt] = useState({ left: 0, top: 0 });

  useLayoutEffect(() => {
    const follow = (): void => {
      const page = reader.keeper.page?.getBoundingClientRect();
      const own = view.current?.getBoundingClientRect();
      const bounds = selectionBounds(reader, passages);
      if (!page || !own || !bounds) return;
      const lowest = page.height - own.height - SPACE.sm;
      const [below, above] = [
        bounds.bottom - page.top + gap,
        bounds.top - page.top - gap - own.height,
      ];
      setAt({
        left: clamp(
          bounds.centre - page.left - own.width / 2,
          SPACE.sm,
          page.width - own.width - SPACE.sm,
        ),
        top: clamp(below > lowest && above > 0 ? above : below, SPACE.sm, lowest),
      });
    };
    follow();
    return reader.keeper.watch(follow);
  }, [gap, passages, reader]);

  return (
    <View ref={view} testID="selection-actions" style={[styles.floating, at]}>
      {children}
    </View>
  );
}

interface Props {
  isActive: boolean;
  /** At the selection; otherwise in the bar under the text. */
  isFloating?: boolean;
}

/** What can be done with the selected text. Nothing while there is none. */
export function SelectionActions({ isActive, isFloating }: Props): ReactElement | null {
  const reader = useReader();
  const { key, source, text } = reader;
  const { t } = useStrings();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const actions = useArticleActions(source);
  const passages = useVisit(({ selected }) => selected);
  const clear = (): void => {
    dropSelection();
    dispatch(textSelected({ key, passages: [] }));
  };
  useDismiss(passages && isActive ? clear : null);
  if (!passages) return null;

  const thenClear = (act: () => void) => (): void => {
    act();
    clear();
  };
  // A record is on one article, whereas a copy may run through several.
  const [only] = passages.length === 1 ? passages : [];
  const article = only && articleOf(text, only.articleId);
  const onOnly = (label: string, act: ArticleActions['addNote']): ReactNode => {
    if (!only || !article) return null;
    const { lang, start, end } = only;
    const span = start < end ? { start, end } : undefined;
    return <Button label={label} onPress={thenClear(() => act(article, lang, span))} />;
  };

  const buttons = (
    <>
      {source.type !== 'knowledge' && (
        <Button
          label={t('selection.copy')}
          onPress={thenClear(() => actions.copy(quote(reader, passages)))}
        />
      )}
      <View style={styles.wraps}>{onOnly(t('selection.favourite'), actions.favourite)}</View>
      {onOnly(t('selection.note'), actions.addNote)}
      <View style={styles.end}>
        <IconButton icon="close" label={t('selection.cancel')} onPress={clear} />
      </View>
    </>
  );
  return isFloating ? <Floating passages={passages}>{buttons}</Floating> : <Bar>{buttons}</Bar>;
}

const useStyles = themedStyles((colors) => ({
  floating: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS,
  },
  wraps: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
}));
