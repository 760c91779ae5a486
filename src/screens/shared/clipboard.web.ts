/** The clipboard library drops this promise, and with it the news that the browser refused. */
export async function writeClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
