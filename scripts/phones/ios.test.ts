import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { name as moduleName } from '../../app.json';
import { PACK_FILE } from '../../content/paths';
import { version } from '../../package.json';
import { ROOT } from './paths';
import { stagePack } from './stagePack';

const IOS = join(ROOT, 'ios');
const read = (path) => fs.readFileSync(join(IOS, path), 'utf8');

const info = plist.parse(read('CivilCode/Info.plist'));
const projectText = read('CivilCode.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseProject(projectText);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const phases = target.buildPhases.map((id) => objects[id]);
const phaseIndex = (name) => phases.findIndex((phase) => phase.name === name);
const filesOf = (isa) =>
  phases
    .find((phase) => phase.isa === isa)
    .files.map((id) => objects[objects[id].fileRef])
    .flatMap((file) => file.children?.map((id) => objects[id]) ?? file)
    .map((file) => file.path);

describe('the iOS project', () => {
  it('refers only to objects and files that exist', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g)!;
    expect(ids.filter((id) => !objects[id])).toEqual([]);
    const files = [...filesOf('PBXSourcesBuildPhase'), ...filesOf('PBXResourcesBuildPhase')];
    expect(files.filter((file) => !fs.existsSync(join(IOS, file)))).toEqual([]);
  });

  it("has the app's id, version and module, for phones and tablets", () => {
    const settings = objects[target.buildConfigurationList].buildConfigurations.map(
      (id) => objects[id].buildSettings,
    );
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'org.civilcodereference.app',
      MARKETING_VERSION: version,
      TARGETED_DEVICE_FAMILY: '1,2',
    };
    expect(settings).toMatchObject([expected, expected]);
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

  it('asks for no permission and opens no URL', () => {
    const unwanted = /UsageDescription|CFBundleURLTypes/;
    expect(Object.keys(info).filter((key) => unwanted.test(key))).toEqual([]);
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
    const fonts = join(ROOT, 'node_modules/@react-native-vector-icons/ionicons/fonts');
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
        REACT_NATIVE_PATH: join(ROOT, 'node_modules/react-native'),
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
