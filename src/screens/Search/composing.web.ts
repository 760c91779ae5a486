import { useEffect, useState } from 'react';

export function useIsComposing(): boolean {
  const [isComposing, setComposing] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('compositionstart', () => setComposing(true), { signal });
    document.addEventListener('compositionend', () => setComposing(false), { signal });
    return () => listening.abort();
  }, []);
  return isComposing;
}
