import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { withFirstFrame } from './withFirstFrame.mts';
import { withScreensPreloaded } from './withScreensPreloaded.mts';

const PAPER = '#F7F3EA';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

// `scripts/buildWeb.ts` adds the output folder and the build's settings.
export default defineConfig({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: './isLocaleRTL.js', replacement: `${import.meta.dirname}/isLocaleRTL.ts` },
    ],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  worker: { format: 'es' },
  build: {
    emptyOutDir: false,
    license: { fileName: 'licenses.txt' },
    chunkSizeWarningLimit: 1500,
  },
  plugins: [
    react(),
    withFirstFrame(),
    withScreensPreloaded(),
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
        // With the pack among its files, a build never takes over without the law.
        globPatterns: ['*.{html,svg,png}', 'assets/*.{js,css,wasm,ttf}', 'packs/*'],
        globIgnores: ['assets/sqlite3-opfs-async-proxy-*'],
        importScripts: ['reminder.js'],
        maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
        dontCacheBustURLsMatching: /^(assets|packs)\//,
        navigateFallbackDenylist: [/^\/(audio|content|packs)\//],
        // A new build takes over as soon as it is whole, and the next load runs it.
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
});
