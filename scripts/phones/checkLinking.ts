import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { CHECK_OUTPUT, ROOT } from './paths';
import { reactNative } from './run';

interface Config {
  project: { ios?: object; android?: object };
  dependencies: Record<
    string,
    { platforms: { ios: object | null; android: { libraryName?: string } | null } }
  >;
}

/** A font and no code: its own Gradle script generates the empty module that Android links. */
const ICON_FONT = '@react-native-vector-icons/ionicons';

/** Without these the app cannot start. Any other library with native code is checked too. */
const ESSENTIAL = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  'react-native-safe-area-context',
  'react-native-screens',
  ICON_FONT,
];

/** Runs autolinking and codegen as the native builds do, and returns a line for the report. */
export function checkLinking(): string {
  const { project, dependencies } = JSON.parse(reactNative('config')) as Config;
  assert(project.ios && project.android, 'React Native does not find both phone projects.');
  for (const name of ESSENTIAL) assert(dependencies[name], `${name} is not autolinked.`);

  const output = join(CHECK_OUTPUT, 'codegen');
  reactNative('codegen', `--path=${ROOT}`, `--outputPath=${output}`);
  const generated = readdirSync(output, { recursive: true, encoding: 'utf8' });

  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.ios && platforms.android, `${name} is not autolinked on both platforms.`);
    if (name === ICON_FONT) continue;
    for (const extension of ['mm', 'cpp']) {
      const file = `${platforms.android.libraryName}-generated.${extension}`;
      assert(
        generated.some((path) => path.endsWith(file)),
        `Codegen wrote no ${file} for ${name}.`,
      );
    }
  }
  return `autolinking and codegen: ${Object.keys(dependencies).length} libraries`;
}
