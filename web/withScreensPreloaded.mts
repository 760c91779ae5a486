import type { Plugin } from 'vite';

/** Has the page fetch the screens' script at once, though `main.ts` runs it later. */
export function withScreensPreloaded(): Plugin {
  return {
    name: 'screens-preloaded',
    transformIndexHtml: (_, { bundle = {} }) =>
      Object.values(bundle)
        .filter(({ name }) => name === 'app')
        .map(({ fileName }) => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', crossorigin: true, href: `/${fileName}` },
          injectTo: 'head',
        })),
  };
}
