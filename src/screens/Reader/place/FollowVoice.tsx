import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { documentIdOf } from '../../../store/law/ids';
import type { Spoken } from '../../../store/player/playerSlice';
import type { Aim } from '../../../store/reader/readerSlice';
import { useReader } from '../visit';
import type { PlaceKeeper } from './placeKeeper';

/** Where a paragraph that is not its article's first is brought to, as a part of the page. */
const BROUGHT_TO = 0.2;

/** Where the paragraph starts and ends, from 0 at the top of the page to 1 at its bottom. */
function extentOf(keeper: PlaceKeeper, { articleId, lang, line }: Spoken): number[] {
  const page = keeper.page?.getBoundingClientRect();
  return [0, 1].map((fraction) => {
    const point = keeper.landmarks.locate(articleId, { lang, index: line, fraction });
    return page && point ? (point.y - page.top) / page.height : NaN;
  });
}

function bringIntoView(keeper: PlaceKeeper, spoken: Spoken): void {
  const [start = NaN, end = NaN] = extentOf(keeper, spoken);
  if (start >= 0 && end <= 1) return;
  const { articleId: rowKey, lang, line: index } = spoken;
  const y = (keeper.page?.getBoundingClientRect()?.height ?? 0) * BROUGHT_TO;
  keeper.goTo(
    index ? { rowKey, point: { lang, index, fraction: 0 }, y } : { rowKey, y: 0 },
    'scrolled',
  );
}

/**
 * Turns the page when the voice passes its end. Once the user has moved the page so that what is
 * being read is out of sight, it stays put until they come back or tap the player's bar.
 */
export function FollowVoice({ isFocused }: { isFocused: boolean }): null {
  const { keeper, source } = useReader();
  const spoken = useAppSelector((state) => state.player.spoken);
  const summons = useAppSelector((state) => state.player.summons);
  const last = useRef<{ spoken: Spoken | null; summons: number; aim?: Aim | null }>({
    spoken,
    summons,
  });

  useEffect(() => {
    const before = last.current;
    last.current = { ...before, summons };
    if (!isFocused) return;
    last.current.spoken = spoken;
    if (!spoken || documentIdOf(spoken.articleId) !== source.id) return;

    const [start = NaN, end = NaN] = before.spoken ? extentOf(keeper, before.spoken) : [];
    const wasInSight = spoken !== before.spoken && end > 0 && start < 1;
    if (summons === before.summons && keeper.aim !== before.aim && !wasInSight) return;
    bringIntoView(keeper, spoken);
    last.current.aim = keeper.aim;
  }, [isFocused, keeper, source.id, spoken, summons]);
  return null;
}
