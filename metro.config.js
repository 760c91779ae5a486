const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const STAGED = join(__dirname, '.cache/phone-pack');
const SETTINGS = join(STAGED, 'build-settings.json');

/** Every release build passes through here, from Gradle, Xcode or the command line. */
function resolveRequest(context, moduleName, platform) {
  if (moduleName !== 'build-settings') return context.resolveRequest(context, moduleName, platform);
  if (!existsSync(SETTINGS)) {
    throw new Error('The content pack is not built for phones. Run `npm run build:phone-pack`.');
  }
  const lacks = readFileSync(join(STAGED, 'release-lacks.txt'), 'utf8');
  if (lacks && !context.dev) {
    throw new Error(
      `A release build needs ${lacks}. Set that in the environment or in .env, and run \`npm run build:phone-pack\`. See docs/operating.md.`,
    );
  }
  return { type: 'sourceFile', filePath: SETTINGS };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
