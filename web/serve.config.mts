import { defineConfig } from 'vite';

// The command is one file with its server inside, so that installing it installs nothing else.
export default defineConfig({
  logLevel: 'warn',
  ssr: { noExternal: true },
  build: { ssr: 'web/serve.ts', outDir: 'dist/bin', license: { fileName: 'licenses.txt' } },
});
