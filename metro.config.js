const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const BUNDLED_PACK = join(__dirname, '.cache/phone-pack/bundled-pack.json');

/** `bundled-pack` gives the JavaScript the hashed name under which the native build ships the pack. */
function resolveRequest(context, moduleName, platform) {
  if (moduleName !== 'bundled-pack') return context.resolveRequest(context, moduleName, platform);
  if (!existsSync(BUNDLED_PACK)) {
    throw new Error('The content pack is not built for phones. Run `npm run build:phone-pack`.');
  }
  return { type: 'sourceFile', filePath: BUNDLED_PACK };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
