import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Plugin } from 'vite';

/** Inlines `firstFrame.js`, which saves a request, and allows it in the page's security policy. */
export function withFirstFrame(): Plugin {
  const script = readFileSync(resolve(import.meta.dirname, 'firstFrame.js'), 'utf8');
  const hash = createHash('sha256').update(script).digest('base64');
  return {
    name: 'first-frame',
    transformIndexHtml: (html) =>
      html
        .replace("script-src 'self'", `$& 'sha256-${hash}'`)
        .replace('</title>', () => `</title><script>${script}</script>`),
  };
}
