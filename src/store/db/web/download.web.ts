/** A download that delivers nothing for this long has been cut off without an error. */
const STALL_MS = 30_000;

/** Fetches a file of known size. The size also tells a fallback page or a cut copy from the file. */
export async function download(
  url: string,
  size: number,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const abort = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => abort.abort(), STALL_MS);
  let stall = watch();
  try {
    const response = await fetch(url, { signal: abort.signal });
    if (!response.ok || !response.body) throw new Error(`${url}: HTTP ${response.status}`);

    const bytes = new Uint8Array(size);
    const reader = response.body.getReader();
    let received = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(stall);
      stall = watch();
      bytes.set(chunk.value, received);
      received += chunk.value.length;
      onProgress(received / size);
    }
    if (received !== size) throw new Error(`${url}: ${received} of ${size} bytes arrived`);
    return bytes;
  } finally {
    clearTimeout(stall);
  }
}
