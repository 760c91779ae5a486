import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppStore } from '../../../store/hooks';
import type { Passage } from '../../../store/law/types';
import { selectVisit, textSelected } from '../../../store/reader/readerSlice';
import { useReader } from '../visit';
import { quote } from './quote';
import { lineAround, readSelection, rowAround, type Point } from './readSelection.web';
import type { Bounds } from './selection';

/** A tap on the selection's actions clears the selection first. They stay until the tap lands. */
const SETTLE_MS = 150;

export function selectableRow(articleId: string): object {
  return { dataSet: { row: articleId } };
}

export function selectableLine({ articleId, lang, start }: Passage): object {
  return { dataSet: { article: articleId, lawLang: lang, start } };
}

// The browser draws the selection itself.
export const useDrawnSelection = (): undefined => undefined;
export const useSentenceSelection = (): null => null;

export function dropSelection(): void {
  document.getSelection()?.removeAllRanges();
}

export function selectionBounds(): Bounds | null {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return null;
  const { top, bottom, left, width } = selection.getRangeAt(0).getBoundingClientRect();
  return { top, bottom, centre: left + width / 2 };
}

/** An item's marker hangs in a block of its own, which a triple click would leave out. */
function takeInMarker({ detail, target }: MouseEvent): void {
  const line = detail > 2 && lineAround(target as Node);
  if (line) document.getSelection()?.selectAllChildren(line);
}

/**
 * Follows the browser's selection into the store, and adds the reference to its Copy command.
 * Returns the rows that hold its two ends, which must stay drawn however far the page scrolls.
 */
export function useSelection(isActive: boolean): string[] {
  const reader = useReader();
  const { key, keeper } = reader;
  const store = useAppStore();
  const [heldKeys, setHeldKeys] = useState('');

  const read = useEffectEvent((page: HTMLElement) => readSelection(page, reader.text));
  const onCopy = useEffectEvent((event: ClipboardEvent, page: HTMLElement) => {
    const selected = readSelection(page, reader.text);
    if (!selected.length) return;
    event.preventDefault();
    event.clipboardData?.setData('text/plain', quote(reader, selected));
  });

  useEffect(() => {
    const page = keeper.page as HTMLElement | null;
    if (!isActive || !page) return;
    const listening = new AbortController();
    const { signal } = listening;
    let timer: ReturnType<typeof setTimeout>;
    let isDragging = false;
    let ends: [...Point, ...Point] | null = null;

    const publish = (): void => {
      clearTimeout(timer);
      const passages = isDragging ? [] : read(page);
      const send = (): unknown => store.dispatch(textSelected({ key, passages }));
      if (passages.length) send();
      else if (selectVisit(store.getState(), key).selected) timer = setTimeout(send, SETTLE_MS);
    };
    // The list sorts its rows by moving them, and a selection does not move with a row.
    const moves = new MutationObserver((changes) => {
      if (!ends?.[0].isConnected || !ends[2].isConnected) return;
      const [anchor, , focus] = ends;
      const moved = changes.flatMap(({ addedNodes }) => [...addedNodes]);
      if (!moved.some((node) => node.contains(anchor) || node.contains(focus))) return;
      document.getSelection()?.setBaseAndExtent(...ends);
    });
    const onChange = (): void => {
      const {
        anchorNode,
        anchorOffset = 0,
        focusNode,
        focusOffset = 0,
      } = document.getSelection() ?? {};
      const isOurs = anchorNode && focusNode && page.contains(anchorNode);
      ends = isOurs ? [anchorNode, anchorOffset, focusNode, focusOffset] : null;
      if (ends) moves.observe(page, { childList: true, subtree: true });
      else moves.disconnect();
      const rows = isOurs
        ? [anchorNode, focusNode].map((node) => rowAround(node)?.dataset.row)
        : [];
      setHeldKeys(rows.filter(Boolean).join(' '));
      publish();
    };
    const onPointerDown = ({ target, pointerType, shiftKey }: PointerEvent): void => {
      isDragging = pointerType === 'mouse';
      // The page's style sheet keeps a drag out of the other language.
      const lang = lineAround(target as Node)?.dataset.lawLang;
      if (lang && !shiftKey) page.dataset.selecting = lang;
    };
    const onPointerUp = (): void => {
      if (!isDragging) return;
      isDragging = false;
      publish();
    };

    onChange();
    document.addEventListener('selectionchange', onChange, { signal });
    document.addEventListener('copy', (event) => onCopy(event, page), { signal });
    document.addEventListener('pointerup', onPointerUp, { signal });
    document.addEventListener('pointercancel', onPointerUp, { signal });
    page.addEventListener('pointerdown', onPointerDown, { signal });
    page.addEventListener('click', takeInMarker, { signal });
    return () => {
      listening.abort();
      moves.disconnect();
      clearTimeout(timer);
      if (selectVisit(store.getState(), key).selected)
        store.dispatch(textSelected({ key, passages: [] }));
    };
  }, [isActive, keeper, key, store]);

  return useMemo(() => heldKeys.split(' ').filter(Boolean), [heldKeys]);
}
