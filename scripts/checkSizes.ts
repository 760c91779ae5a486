import { globSync, readFileSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const MB = 1e6;

// Clips are fetched only when they are played.
const webFiles = globSync('dist/web/**', { exclude: ['dist/web/audio'] }).filter((file) =>
  statSync(file).isFile(),
);
const sizes = [
  { name: 'The pack', bytes: statSync('dist/pack.sqlite').size, limit: 20 * MB },
  {
    name: "The web app's first download, gzipped,",
    bytes: webFiles.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0),
    limit: 9 * MB,
  },
];

for (const { name, bytes, limit } of sizes) {
  console.log(`${name} is ${(bytes / MB).toFixed(2)} MB of at most ${limit / MB} MB`);
  if (bytes > limit) process.exitCode = 1;
}
