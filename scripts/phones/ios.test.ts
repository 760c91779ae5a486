import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { name as moduleName } from '../../app.json';
import { PACK_FILE, REPOSITORY_ROOT } from '../../content/paths';
import { version } from '../../package.json';
import { ORIGIN } from '../../src/screens/shared/origin';
import { DARK, LIGHT } from '../../src/theme/colors';
import * as words from '../../src/theme/strings/daily';
import snapshot from '../../test/fixtures/widget-snapshot.json';
import { iCloudSettings } from '../buildSettings';
import { stagePack } from './stagePack';

const IOS = join(REPOSITORY_ROOT, 'ios');
const read = (path) => fs.readFileSync(join(IOS, path), 'utf8');

const info = plist.parse(read('CivilCode/Info.plist'));
const projectText = read('CivilCode.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseProject(projectText);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const phases = target.buildPhases.map((id) => objects[id]);
const phaseIndex = (name) => phases.findIndex((phase) => phase.name === name);
const extension = objects[project.targets[1]];
const settingsOf = (owner) =>
  objects[owner.buildConfigurationList].buildConfigurations.map((id) => objects[id].buildSettings);
const filesOf = (isa, owner = target) =>
  owner.buildPhases
    .map((id) => objects[id])
    .find((phase) => phase.isa === isa)
    .files.map((id) => objects[objects[id].fileRef])
    .flatMap((file) => file.children?.map((id) => objects[id]) ?? file)
    .map((file) => file.path);

describe('the iOS project', () => {
  it('refers only to objects and files that exist', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g)!;
    expect(ids.filter((id) => !objects[id])).toEqual([]);
    const files = [target, extension].flatMap((owner) => [
      ...filesOf('PBXSourcesBuildPhase', owner),
      ...filesOf('PBXResourcesBuildPhase', owner),
    ]);
    expect(files.filter((file) => !fs.existsSync(join(IOS, file)))).toEqual([]);
  });

  it("has the app's id, version and module, for phones and tablets", () => {
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'org.civilcodereference.app',
      MARKETING_VERSION: version,
      TARGETED_DEVICE_FAMILY: '1,2',
    };
    expect(settingsOf(target)).toMatchObject([expected, expected]);
    expect(read('CivilCode/SceneDelegate.swift')).toContain(`withModuleName: "${moduleName}"`);
    expect(read('Podfile')).toContain(`target '${target.name}'`);
  });

  // iOS gives an app the device's language only if the app declares it.
  it.each([
    ['en', 'Civil Code'],
    ['zh-Hans', '民法典'],
    ['zh-Hant', '民法典'],
  ])('declares %s, and is named %s there', (language, name) => {
    const strings = `CivilCode/${language}.lproj/InfoPlist.strings`;
    expect(info.CFBundleLocalizations).toContain(language);
    expect(project.knownRegions).toContain(language);
    expect(filesOf('PBXResourcesBuildPhase')).toContain(strings);
    expect(read(strings)).toBe(`"CFBundleDisplayName" = "${name}";\n`);
  });

  it('turns every way on every device', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    expect(Object.keys(info).filter((key) => key.includes('~'))).toEqual([]);
  });

  it('needs no purpose string', () => {
    const unwanted = /UsageDescription/;
    expect(Object.keys(info).filter((key) => unwanted.test(key))).toEqual([]);
  });

  it('keeps no HTTP cache, where a WebDAV password would be stored', () => {
    expect(read('CivilCode/AppDelegate.swift')).toMatch(
      /URLCache\.shared = URLCache\(.*diskCapacity: 0\b/,
    );
  });

  it('opens its own scheme alone, also while it runs', () => {
    const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes.map((scheme) => `${scheme}://`)).toEqual([ORIGIN]);
    expect(read('CivilCode/SceneDelegate.swift')).toContain(
      'RCTLinkingManager.scene(scene, openURL',
    );
  });

  it.each([
    ['CivilCode', target],
    ['Widgets', extension],
  ])('compiles every source file of %s', (folder, owner) => {
    const sources = fs.globSync(`{${folder},Shared}/*.{swift,mm}`, { cwd: IOS });
    expect(filesOf('PBXSourcesBuildPhase', owner).sort()).toEqual(sources.sort());
  });

  it('declares in Objective-C++ just the classes and selectors that its Swift exports', () => {
    const swift = read('CivilCode/ICloudAccount.swift') + read('CivilCode/WidgetUpdater.swift');
    const exported = [...swift.matchAll(/@objc\((.+?)\)/g)].map(([, name]) => name);
    const declared = [
      ...read('CivilCode/NativeModules.mm').matchAll(/@interface (\w+) : NSObject([^@]+)/g),
    ].flatMap(([, name, body]) => [
      name,
      ...body.match(/[^;]+;/g).map((method) => method.match(/\w+:/g).join('')),
    ]);
    expect(declared).toEqual(exported);
  });

  it('is entitled to one iCloud container, and stops a build that names another', () => {
    const [{ CODE_SIGN_ENTITLEMENTS: file }, release] = settingsOf(target);
    expect(release.CODE_SIGN_ENTITLEMENTS).toBe(file);
    expect(plist.parse(read(file))).toEqual({
      'com.apple.developer.icloud-container-identifiers': ['$(ENTITLED_ICLOUD_CONTAINER)'],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.security.application-groups': ['$(WIDGET_APP_GROUP)'],
    });
    for (const { ENTITLED_ICLOUD_CONTAINER: container } of settingsOf(project)) {
      const xcode = { ENTITLED_ICLOUD_CONTAINER: container, ICLOUD_API_TOKEN: 'token' };
      expect(iCloudSettings({ ...xcode, ICLOUD_CONTAINER: container })).toMatchObject({
        container,
      });
      expect(() => iCloudSettings({ ...xcode, ICLOUD_CONTAINER: 'iCloud.other' })).toThrow(
        container,
      );
    }
  });

  it('runs in the background for audio alone', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('launches on paper, light and dark', () => {
    expect(info.UILaunchScreen).toEqual({ UIColorName: 'Paper' });
    const { colors } = JSON.parse(read('CivilCode/Images.xcassets/Paper.colorset/Contents.json'));
    expect(colors).toMatchObject([
      { color: { components: { red: '0xF7', green: '0xF3', blue: '0xEA' } } },
      {
        appearances: [{ value: 'dark' }],
        color: { components: { red: '0x17', green: '0x15', blue: '0x13' } },
      },
    ]);
  });

  it('registers the font that the Ionicons pod copies', () => {
    const fonts = join(REPOSITORY_ROOT, 'node_modules/@react-native-vector-icons/ionicons/fonts');
    expect(info.UIAppFonts).toEqual(fs.readdirSync(fonts));
  });

  it('has an icon of 1024 pixels with no alpha channel', () => {
    const folder = 'CivilCode/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(read(`${folder}/Contents.json`)).images;
    const png = fs.readFileSync(join(IOS, folder, filename));
    const RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
  });

  it('bundles index.ts once the pack is built', () => {
    const bundling = phaseIndex('Bundle React Native code and images');
    expect(phases[bundling].shellScript).toContain('export ENTRY_FILE=index.ts');
    expect(phaseIndex('Build the content pack')).toBe(bundling - 1);
  });
});

describe('the widget extension', () => {
  const widgetInfo = plist.parse(read('Widgets/Info.plist'));

  it('is built for the app, in its version, and embedded before any script runs', () => {
    const [app] = settingsOf(target);
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: `${app.PRODUCT_BUNDLE_IDENTIFIER}.widgets`,
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: app.CURRENT_PROJECT_VERSION,
      IPHONEOS_DEPLOYMENT_TARGET: app.IPHONEOS_DEPLOYMENT_TARGET,
      INFOPLIST_FILE: 'Widgets/Info.plist',
      CODE_SIGN_ENTITLEMENTS: 'Widgets/Widgets.entitlements',
    };
    expect(settingsOf(extension)).toMatchObject([expected, expected]);
    expect(extension.productType).toBe('com.apple.product-type.app-extension');
    expect(widgetInfo.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
    expect(target.dependencies.map((id) => objects[objects[id].target])).toEqual([extension]);
    expect(filesOf('PBXCopyFilesBuildPhase')).toEqual([objects[extension.productReference].path]);
    // Any later, and Xcode finds a cycle through React Native's scripts.
    const embedding = phaseIndex('Embed Foundation Extensions');
    expect(embedding).toBeLessThan(phaseIndex('Build the content pack'));
    const PLUG_INS = 13;
    expect(phases[embedding].dstSubfolderSpec).toBe(PLUG_INS);
  });

  it('shares one App Group with the app, which moves no database', () => {
    const group = { WIDGET_APP_GROUP: expect.stringMatching(/^group\./) };
    expect(settingsOf(project)).toMatchObject([group, group]);
    expect(plist.parse(read('Widgets/Widgets.entitlements'))).toEqual({
      'com.apple.security.application-groups': ['$(WIDGET_APP_GROUP)'],
    });
    for (const each of [info, widgetInfo]) expect(each.WidgetAppGroup).toBe('$(WIDGET_APP_GROUP)');
    // With this key, op-sqlite gives the group's folder as the app's own.
    expect(info).not.toHaveProperty('OPSQLite_AppGroup');
  });

  it('decodes the fields of the snapshot', () => {
    const swift = read('Widgets/Snapshot.swift');
    const fieldsOf = (name) =>
      new RegExp(`struct ${name}: Decodable {([^}]+)`).exec(swift)[1].match(/(?<=let ).+/g);
    const typed = (value, type) => Object.keys(value).map((field) => `${field}: ${type}`);
    const [day] = Object.values(snapshot.days);
    expect(fieldsOf('Snapshot').map((field) => field.split(':')[0])).toEqual(Object.keys(snapshot));
    expect(fieldsOf('Day')).toEqual(typed(day, 'Card'));
    expect(fieldsOf('Card')).toEqual(typed(day.daily, 'String'));
    expect(swift).toContain(`"${snapshot.invitation.url}"`);
  });

  it.each(Object.entries({ light: LIGHT, dark: DARK }))('has the %s colours', (name, colors) => {
    const values = ['paper', 'ink', 'muted', 'accent'].map(
      (token) => `${token}: ${colors[token].replace('#', '0x')}`,
    );
    expect(read('Widgets/CardView.swift')).toContain(`${name} = Palette(${values.join(', ')})`);
  });

  it.each([
    ['en', words.en],
    ['zh-Hans', words.zh],
    ['zh-Hant', words.zh],
  ])('has the app’s own words in %s', (language, { daily }) => {
    const strings = read(`Widgets/${language}.lproj/Localizable.strings`);
    expect(strings).toContain(`"daily" = "${daily.title}";`);
    expect(strings).toContain(`"favourite" = "${daily.favourite}";`);
    expect(strings).toContain(`"invitation" = "${daily.invitation}";`);
  });
});

describe("Xcode's pack phase, run by a shell on a small project", () => {
  let folder;
  const resources = () => join(folder, 'build/CivilCode.app');

  function runPhase(packBuild) {
    const scripts = { 'build:phone-pack': packBuild };
    fs.writeFileSync(join(folder, 'package.json'), JSON.stringify({ scripts }));
    return spawnSync('bash', ['-c', phases[phaseIndex('Build the content pack')].shellScript], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        SRCROOT: join(folder, 'ios'),
        PODFILE_DIR: IOS,
        REACT_NATIVE_PATH: join(REPOSITORY_ROOT, 'node_modules/react-native'),
        TARGET_BUILD_DIR: join(folder, 'build'),
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'CivilCode.app',
      },
    });
  }

  beforeEach(() => {
    folder = fs.mkdtempSync(join(tmpdir(), 'with space '));
    fs.mkdirSync(join(folder, 'ios'));
    fs.mkdirSync(resources(), { recursive: true });
  });
  afterEach(() => fs.rmSync(folder, { recursive: true }));

  it("replaces an earlier build's pack", () => {
    fs.writeFileSync(join(resources(), 'pack-0000.sqlite'), 'earlier');
    const name = stagePack(PACK_FILE, join(folder, '.cache/phone-pack'), {});
    expect(runPhase('exit 0').status).toBe(0);
    expect(fs.readdirSync(resources())).toEqual([name]);
  });

  it('stops the build when the pack is not built', () => {
    expect(runPhase('exit 1')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('error: The content pack was not built.'),
    });
  });
});

it('gives a reason for each restricted API that its libraries call, and collects nothing', () => {
  const privacy = plist.parse(read('CivilCode/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType)).toEqual(
    ['DiskSpace', 'FileTimestamp', 'UserDefaults', 'SystemBootTime'].map(
      (category) => `NSPrivacyAccessedAPICategory${category}`,
    ),
  );
  expect(privacy).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
});

it('asks for a source map, as the check of the bytecode’s size assumes', () => {
  expect(read('.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});
