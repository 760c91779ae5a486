import { useEffect, useState } from 'react';

/** Does the work once the next frame is painted. Returns a way to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A frame's callback runs before its paint, and a timer set there runs after.
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The value as it was at the last paint: undefined until the first. For work that can wait. */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [painted, setPainted] = useState<{ value: Value }>();
  useEffect(() => afterPaint(() => setPainted({ value })), [value]);
  return painted?.value;
}
