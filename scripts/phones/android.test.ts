import { existsSync, globSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { name as moduleName } from '../../app.json';
import { REPOSITORY_ROOT } from '../../content/paths';
import packageJson from '../../package.json';
import { ORIGIN } from '../../src/screens/shared/origin';
import { STAGED_PACK } from './paths';

const SOURCES = join(REPOSITORY_ROOT, 'android/app/src');
const read = (path) => readFileSync(join(SOURCES, path), 'utf8');
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const xml = (path) => parser.parse(read(path), true);
const manifest = (sourceSet) => xml(`${sourceSet}/AndroidManifest.xml`).manifest;
const resources = (path) => xml(`main/res/${path}.xml`).resources;
const valueOf = (entries, name) => [entries].flat().find((entry) => entry.name === name)['#text'];

const { application } = manifest('main');
const gradle = read('../build.gradle');

const permissionsIn = (manifestXml) =>
  [parser.parse(manifestXml).manifest['uses-permission'] ?? []].flat();
const nameOf = (permission) => permission['android:name'].replace('android.permission.', '');
const declared = permissionsIn(read('main/AndroidManifest.xml'));
const ASKED = [
  'INTERNET',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'ACCESS_NETWORK_STATE',
];

describe('the Android project', () => {
  it("has the app's id, version, module and entry file", () => {
    expect(gradle).toContain('applicationId "org.civilcodereference.app"');
    expect(gradle).toContain(`versionName "${packageJson.version}"`);
    expect(gradle).toContain('entryFile = file("../../index.ts")');
    expect(read('main/java/org/civilcodereference/app/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${moduleName}"`,
    );
  });

  it.each([
    ['values', 'Civil Code'],
    ['values-zh', '民法典'],
    ['values-b+zh+Hant', '民法典'],
  ])('is named in %s as %s', (folder, name) => {
    expect(valueOf(resources(`${folder}/strings`).string, 'app_name')).toBe(name);
  });

  it('asks for exactly these permissions, in every kind of build', () => {
    expect(declared.filter((each) => each['tools:node'] !== 'remove').map(nameOf)).toEqual(ASKED);
    expect(globSync('*/AndroidManifest.xml', { cwd: SOURCES })).toHaveLength(1);
  });

  it('strips every other permission that a library asks for', () => {
    const wanted = Object.keys(packageJson.devDependencies)
      .flatMap((name) =>
        globSync(
          join(REPOSITORY_ROOT, 'node_modules', name, '{android,ReactAndroid}/src/main/*.xml'),
        ),
      )
      .flatMap((path) => permissionsIn(readFileSync(path, 'utf8')).map(nameOf));
    expect(wanted).not.toEqual([]);
    expect(declared.map(nameOf)).toEqual(expect.arrayContaining(wanted));
  });

  it('declares the service that keeps speech going, and passes on unplugged headphones', () => {
    const { application } = parser.parse(read('main/AndroidManifest.xml')).manifest;
    expect([application.service].flat()).toContainEqual(
      expect.objectContaining({
        'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
        'android:foregroundServiceType': 'mediaPlayback',
      }),
    );
    const [, event] = /emitDeviceEvent\("(\w+)"/.exec(
      read('main/java/org/civilcodereference/app/MainApplication.kt'),
    );
    expect(
      readFileSync(join(REPOSITORY_ROOT, 'src/store/player/device/output.ts'), 'utf8'),
    ).toContain(event);
  });

  it('never signs a release with the debug key', () => {
    expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  });

  it('turns every way without restarting, edge to edge', () => {
    const { activity } = application;
    expect(activity['android:screenOrientation']).toBeUndefined();
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'density',
        'fontScale',
        'locale',
        'orientation',
        'screenSize',
        'uiMode',
      ]),
    );
    expect(activity['intent-filter'][0]).toEqual({
      action: { 'android:name': 'android.intent.action.MAIN' },
      category: { 'android:name': 'android.intent.category.LAUNCHER' },
    });
    expect(read('../../gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  it('opens its own scheme alone, in the one task', () => {
    const [, links, ...others] = application.activity['intent-filter'];
    expect(others).toEqual([]);
    expect(links).toEqual({
      action: { 'android:name': 'android.intent.action.VIEW' },
      category: ['DEFAULT', 'BROWSABLE'].map((name) => ({
        'android:name': `android.intent.category.${name}`,
      })),
      data: { 'android:scheme': ORIGIN.replace('://', '') },
    });
    expect(application.activity['android:launchMode']).toBe('singleTask');
  });

  it.each(['DailyWidget', 'FavouriteWidget'])('has %s, which can be small or medium', (name) => {
    const receiver = application.receiver.find((each) => each['android:name'] === `.${name}`);
    expect(receiver['android:exported']).toBe('false');
    expect(read('main/java/org/civilcodereference/app/Widgets.kt')).toContain(`class ${name} :`);
    expect(read('../../../src/navigation/daily/widgets.tsx')).toContain(`${name}:`);
    const provider = xml(`main/res/${receiver['meta-data']['android:resource'].slice(1)}.xml`);
    expect(provider['appwidget-provider']).toMatchObject({
      'android:minResizeWidth': '110dp',
      'android:resizeMode': 'horizontal|vertical',
    });
  });

  it('has every resource that its files and the reminder name', () => {
    const files = globSync('main/**/*.{xml,png}', { cwd: SOURCES });
    const text = files
      .filter((file) => file.endsWith('.xml'))
      .map(read)
      .join('');
    const [, icon] = /smallIcon: '(\w+)'/.exec(
      read('../../../src/store/daily/reminder/notifications.ts'),
    );
    const named = `${text}@drawable/${icon}`.matchAll(
      /@(string|color|layout|xml|drawable)\/(?!abc_)(\w+)/g,
    );
    const missing = [...named].filter(
      ([, type, name]) =>
        !text.includes(`<${type} name="${name}"`) &&
        !files.includes(join('main/res', type, `${name}.xml`)),
    );
    expect(missing.map(([reference]) => reference)).toEqual([]);
  });

  it('gives the navigation bar the theme of each new configuration', () => {
    expect(read('main/java/org/civilcodereference/app/MainActivity.kt')).toMatch(
      /fun onConfigurationChanged[^}]+UI_MODE_NIGHT_MASK[^}]+isAppearanceLightNavigationBars/,
    );
  });

  it('sets the fragment factory of react-native-screens before restoring the activity', () => {
    expect(read('main/java/org/civilcodereference/app/MainActivity.kt')).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  it('backs up the folder of the user database and nothing else, in both rule formats', () => {
    const userDataAlone = { include: { domain: 'file', path: 'user-data/' } };
    expect(application).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(xml('main/res/xml/backup_rules.xml')['full-backup-content']).toEqual(userDataAlone);
    expect(xml('main/res/xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({
      'cloud-backup': userDataAlone,
      'device-transfer': userDataAlone,
    });
  });

  it('launches on paper, light and dark', () => {
    expect(valueOf(resources('values/styles').style.item, 'android:windowBackground')).toBe(
      '@color/paper',
    );
    expect(valueOf(resources('values/colors').color, 'paper')).toBe('#F7F3EA');
    expect(valueOf(resources('values-night/colors').color, 'paper')).toBe('#171513');
  });

  it('builds the pack and ships it', () => {
    expect(packageJson.scripts).toHaveProperty('build:phone-pack');
    expect(gradle).toContain('commandLine "node", "--run", "build:phone-pack"');
    expect(gradle).toContain('preBuild.dependsOn(buildContentPack)');
    expect(gradle).toContain(`"${relative(REPOSITORY_ROOT, STAGED_PACK).replaceAll('\\', '/')}"`);
    expect(gradle).toContain('assets.srcDirs += new File(stagedPack, "assets")');
  });

  it.each(['ic_launcher', 'ic_launcher_round'])(
    'has every layer of %s at every density',
    (name) => {
      const { foreground, monochrome } = xml(`main/res/mipmap-anydpi-v26/${name}.xml`)[
        'adaptive-icon'
      ];
      const layers = [foreground, monochrome].map(
        (layer) => layer['android:drawable'].split('/')[1],
      );
      const files = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].flatMap((density) =>
        [name, ...layers].map((icon) => `main/res/mipmap-${density}/${icon}.png`),
      );
      expect(files.filter((file) => !existsSync(join(SOURCES, file)))).toEqual([]);
    },
  );
});
