import react from '@vitejs/plugin-react';
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const dist = resolve(import.meta.dirname, '../dist');
// Tests and benchmarks build the app around other packs.
const pack = process.env.WEB_PACK ?? resolve(dist, 'pack.sqlite');
const packBytes = statSync(pack).size;
const PAPER = '#F7F3EA';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: 'false', PACK_BYTES: packBytes },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^pack(?=\?url$)/, replacement: pack },
    ],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  worker: { format: 'es' },
  // One script holds the whole app, so that a running page never needs a file of an older build.
  build: {
    outDir: resolve(dist, 'web'),
    emptyOutDir: true,
    license: { fileName: 'licenses.txt' },
    chunkSizeWarningLimit: 1500,
  },
  plugins: [
    react(),
    VitePWA({
      injectRegister: false,
      manifest: {
        id: '/',
        name: '民法典 Civil Code',
        short_name: '民法典',
        description: "China's Civil Code in Chinese and English, offline.",
        lang: 'zh-Hans',
        start_url: '/library',
        display: 'standalone',
        background_color: PAPER,
        theme_color: PAPER,
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          {
            src: 'icon-maskable-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,wasm,ttf,sqlite,svg,png}'],
        maximumFileSizeToCacheInBytes: packBytes,
        // A new build takes over as soon as it is whole, and the next load runs it.
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
});
