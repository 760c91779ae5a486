import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Language, Passage } from '../../../store/law/types';
import type { Selection, SelectionHost } from './selection';

/** A tap on the selection bar clears the selection first. The bar stays until the tap lands. */
const SETTLE_MS = 150;

export function selectableLine({ articleId, lang, start }: Passage): object {
  return { dataSet: { article: articleId, lawLang: lang, start } };
}

function lineAround(node: Node | null): HTMLElement | null {
  return (node instanceof Element ? node : node?.parentElement)?.closest('[data-law-lang]') ?? null;
}

/** How many of the line's characters come before a point, which may lie outside the line. */
function offsetIn(line: HTMLElement, node: Node, offset: number): number {
  const before = new Range();
  before.selectNodeContents(line);
  const side = before.comparePoint(node, offset);
  if (side < 0) return 0;
  if (side === 0) before.setEnd(node, offset);
  return before.toString().length;
}

/** The law text in the browser's selection, in the language where the selection began. */
function readSelection(page: HTMLElement): Passage[] {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return [];
  const range = selection.getRangeAt(0);

  const pieces = [...page.querySelectorAll<HTMLElement>('[data-law-lang]')].flatMap((line) => {
    const base = Number(line.dataset.start);
    const start = base + offsetIn(line, range.startContainer, range.startOffset);
    const end = base + offsetIn(line, range.endContainer, range.endOffset);
    const lang = line.dataset.lawLang as Language;
    return end > start ? [{ line, articleId: line.dataset.article ?? '', lang, start, end }] : [];
  });
  const anchor = lineAround(selection.anchorNode);
  const lang = (pieces.find(({ line }) => line === anchor) ?? pieces[0])?.lang;

  const byArticle = new Map<string, Passage>();
  for (const { articleId, start, end, ...piece } of pieces) {
    if (piece.lang !== lang) continue;
    byArticle.set(articleId, {
      articleId,
      lang,
      start: byArticle.get(articleId)?.start ?? start,
      end,
    });
  }
  return [...byArticle.values()];
}

/** The browser's own selection, as passages. Its Copy command gains the reference line. */
export function useSelection({ isActive, page, quote }: SelectionHost): Selection {
  const [passages, setPassages] = useState<Passage[]>([]);
  const element = (): HTMLElement | null => page() as HTMLElement | null;
  const read = useEffectEvent((): Passage[] => {
    const root = element();
    return root ? readSelection(root) : [];
  });

  const onCopy = useEffectEvent((event: ClipboardEvent) => {
    const selected = read();
    if (!selected.length) return;
    event.preventDefault();
    event.clipboardData?.setData('text/plain', quote(selected));
  });

  // The page's style sheet keeps a drag out of the other language.
  const onPointerDown = useEffectEvent(({ target }: PointerEvent) => {
    const lang = lineAround(target as Node)?.dataset.lawLang;
    if (lang) element()?.setAttribute('data-selecting', lang);
  });

  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const { signal } = listening;
    let timer: ReturnType<typeof setTimeout>;
    const onChange = (): void => {
      clearTimeout(timer);
      const selected = read();
      if (selected.length) setPassages(selected);
      else timer = setTimeout(() => setPassages((old) => (old.length ? [] : old)), SETTLE_MS);
    };
    onChange();
    document.addEventListener('selectionchange', onChange, { signal });
    document.addEventListener('copy', (event) => onCopy(event), { signal });
    document.addEventListener('pointerdown', (event) => onPointerDown(event), { signal });
    return () => {
      listening.abort();
      clearTimeout(timer);
    };
  }, [isActive]);

  return useMemo(
    () => ({ passages, clear: () => document.getSelection()?.removeAllRanges(), bySentence: null }),
    [passages],
  );
}
