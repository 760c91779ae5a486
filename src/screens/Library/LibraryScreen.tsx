import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List, type ListHandle } from '../../component/List';
import { ModelLegend } from '../../component/law/ModelWritten';
import { Column, Page } from '../../component/Page';
import { Text } from '../../component/Text';
import { useAppSelector } from '../../store/hooks';
import { CODE_ID, documentIdOf } from '../../store/law/ids';
import { useOutlines } from '../../store/library/libraryApi';
import { selectCatalogue, selectDocumentsById } from '../../store/library/librarySlice';
import { formatDate } from '../../theme/format';
import { useStrings } from '../../theme/i18n';
import { GUTTER, SPACE } from '../../theme/metrics';
import { useOpenReader, type ScreenProps } from '../shared/routes';
import { ContinueBanner } from './ContinueBanner';
import { DailyRow } from './DailyRow';
import { pathTo, treeRows, type TreeRow } from './tree';
import { TreeRowView } from './TreeRowView';

function Suggestions(): ReactElement {
  return (
    <>
      <ContinueBanner />
      <DailyRow />
    </>
  );
}

function Footnotes(): ReactElement {
  const { t, language } = useStrings();
  const { lawAsOf } = useAppSelector(selectCatalogue);
  return (
    <Column style={styles.footnotes}>
      <ModelLegend text={t('editorial.library')} />
      <Text variant="caption" tone="muted">
        {t('library.asOf', { date: formatDate(language, lawAsOf) })}
      </Text>
    </Column>
  );
}

export function LibraryScreen({ route: { params } }: ScreenProps<'Library'>): ReactElement {
  const catalogue = useAppSelector(selectCatalogue);
  const { documents } = catalogue;
  const openReader = useOpenReader();
  const list = useRef<ListHandle>(null);
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set([CODE_ID]));
  const shownSource = useAppSelector(selectDocumentsById).get(documentIdOf(params?.show ?? ''));
  const outlines = useOutlines(
    useMemo(
      () =>
        documents
          .filter((source) => open.has(source.id) || source === shownSource)
          .map(({ id }) => id),
      [documents, open, shownSource],
    ),
  );
  const rows = useMemo(() => treeRows(catalogue, outlines, open), [catalogue, open, outlines]);

  const shownOutline = shownSource && outlines[shownSource.id];
  const shown = useMemo(
    () =>
      params?.show && shownSource && shownOutline
        ? pathTo(params.show, shownSource, shownOutline)
        : null,
    [params, shownSource, shownOutline],
  );
  const [unfolded, setUnfolded] = useState<typeof shown>(null);
  if (shown && shown !== unfolded) {
    setUnfolded(shown);
    setOpen(new Set([...open, ...shown.branches]));
  }
  useEffect(() => {
    if (!unfolded) return;
    // The list takes in the new rows a frame after they are given.
    const frame = requestAnimationFrame(() => {
      void list.current?.scrollToKey({ key: unfolded.rowId, viewPosition: 0.4, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [unfolded]);

  const onPress = useCallback(
    ({ id, isOpen }: TreeRow) => {
      if (isOpen === undefined) return openReader({ id });
      setOpen(
        (before) => new Set(isOpen ? [...before].filter((other) => other !== id) : [...before, id]),
      );
    },
    [openReader],
  );

  return (
    <Page>
      <List
        ref={list}
        data={rows}
        extraData={shown}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        estimatedItemSize={46}
        renderItem={({ item }) => (
          <TreeRowView row={item} isCurrent={item.id === shown?.rowId} onPress={onPress} />
        )}
        ListHeaderComponent={Suggestions}
        ListFooterComponent={Footnotes}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingVertical: SPACE.xl },
});
