import { useEffect, useState } from 'react';

/** The value as it was at the last paint: undefined until the first. For work that can wait. */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [painted, setPainted] = useState<{ value: Value }>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before its paint, and a timer set there runs after.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted({ value }), 0)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted?.value;
}
