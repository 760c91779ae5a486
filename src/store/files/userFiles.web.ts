import type { PickedFile } from './userFiles';

/** Long enough for the browser to have read the file. */
const KEEP_URL_MS = 60_000;

export async function saveFile(fileName: string, mimeType: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  return true;
}

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
