import { createRoot } from 'react-dom/client';
import packUrl from 'pack?url';
import { App } from '../src/navigation/App';
import { webHost } from '../src/store/db/web/host.web';
import type { Host } from '../src/store/db/sql';

declare const PACK_BYTES: number;

const browser = webHost({ url: packUrl, size: PACK_BYTES });

const host: Host = {
  ...browser,
  async openPack(onProgress) {
    const pack = await browser.openPack(onProgress);
    // Only now, so that the offline copy comes from the browser's cache and not a second download.
    void navigator.serviceWorker?.register('/sw.js');
    return pack;
  },
};

// A reload also replaces a worker that failed to load, and a page from an older build.
const restart = (): void => location.reload();

const root = document.getElementById('root');
if (root) createRoot(root).render(<App host={host} restart={restart} />);
