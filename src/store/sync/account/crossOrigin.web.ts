const TIMEOUT_MS = 5_000;

/** A browser hides why a request failed. If the server answers one that needs no leave, that is why. */
export function isCrossOriginRefusal(url: string): Promise<boolean> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return fetch(url, { method: 'HEAD', mode: 'no-cors', credentials: 'omit', signal }).then(
    () => true,
    () => false,
  );
}
