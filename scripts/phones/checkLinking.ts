import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../../content/paths';
import { codegenConfig } from '../../package.json';
import { CHECK_OUTPUT } from './paths';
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

/** It has no iOS half, and only Gradle runs its codegen. */
const ANDROID_WIDGET = 'react-native-android-widget';

/** Without these the app cannot start. Any other library with native code is checked too. */
const ESSENTIAL = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  'react-native-safe-area-context',
  'react-native-screens',
  ICON_FONT,
  ANDROID_WIDGET,
];

/** The app's own iOS modules are registered, and have each method that codegen declares for them. */
function checkOwnModules(readGenerated: (file: string) => string): void {
  const tidy = (code: string): string => code.replace(/\s+/g, ' ');
  const source = tidy(
    readFileSync(join(REPOSITORY_ROOT, 'ios/CivilCode/NativeModules.mm'), 'utf8'),
  );
  const header = tidy(readGenerated(`${codegenConfig.name}.h`));
  const providers = readGenerated('RCTModuleProviders.mm');

  for (const [name, { className }] of Object.entries(codegenConfig.ios.modules)) {
    const spec = `Native${name}Spec`;
    assert(providers.includes(`@"${name}": @"${className}"`), `${name} is not registered.`);
    const methods = new RegExp(`@protocol ${spec} (.+?)@end`).exec(header)?.[1]?.match(/- [^;]+/g);
    assert(methods, `Codegen declared no method of ${spec}.`);
    const needed = [`@interface ${className} : ${spec}Base <${spec}>`, `<${spec}JSI>`, ...methods];
    for (const code of needed) assert(source.includes(code), `NativeModules.mm lacks ${code}`);
  }
  for (const emitter of source.match(/emitOn\w+/g) ?? []) {
    assert(header.includes(`- (void)${emitter};`), `Codegen declared no ${emitter}.`);
  }
}

/** Runs autolinking and codegen as the native builds do, and returns a line for the report. */
export function checkLinking(): string {
  const { project, dependencies } = JSON.parse(reactNative('config')) as Config;
  assert(project.ios && project.android, 'React Native does not find both phone projects.');
  for (const name of ESSENTIAL) assert(dependencies[name], `${name} is not autolinked.`);

  const output = join(CHECK_OUTPUT, 'codegen');
  reactNative('codegen', `--path=${REPOSITORY_ROOT}`, `--outputPath=${output}`);
  const generated = readdirSync(output, { recursive: true, encoding: 'utf8' });

  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.android, `${name} is not autolinked on Android.`);
    if (name === ANDROID_WIDGET) continue;
    assert(platforms.ios, `${name} is not autolinked on iOS.`);
    if (name === ICON_FONT) continue;
    for (const extension of ['mm', 'cpp']) {
      const file = `${platforms.android.libraryName}-generated.${extension}`;
      assert(
        generated.some((path) => path.endsWith(file)),
        `Codegen wrote no ${file} for ${name}.`,
      );
    }
  }

  checkOwnModules((file) => {
    const path = generated.find((each) => each.endsWith(file) && each.includes('ios'));
    assert(path, `Codegen wrote no ${file}.`);
    return readFileSync(join(output, path), 'utf8');
  });
  return `autolinking and codegen: ${Object.keys(dependencies).length} libraries`;
}
