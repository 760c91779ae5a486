/** Redraws the committed icon files of all three hosts: `npx tsx scripts/icons/build.ts`. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_ROOT } from '../../content/paths';
import { sealIcon, sealStencil } from './artwork';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A mask may cut all but a central circle: 80% wide on the web, and 66 dp of 108 on Android.
const MASKABLE_SHARE = 0.58;
const ADAPTIVE_SHARE = 0.43;

const freestanding = sealIcon('rounded', 0.78);
const roundedBySystem = sealIcon('square', 0.7);

async function write(path: string, contents: string | Buffer): Promise<void> {
  const file = resolve(REPOSITORY_ROOT, path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, contents);
}

const png = (svg: string, pixels: number): Promise<Buffer> =>
  sharp(Buffer.from(svg)).resize(pixels).png({ palette: true, colours: 16, dither: 0 }).toBuffer();

/** The App Store refuses an icon that has an alpha channel. */
const opaquePng = (svg: string): Promise<Buffer> =>
  sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 9 }).toBuffer();

async function buildIcons(): Promise<void> {
  await write('web/public/icon.svg', freestanding);
  await write('web/public/icon-192.png', await png(freestanding, 192));
  await write('web/public/icon-512.png', await png(freestanding, 512));
  await write(
    'web/public/icon-maskable-512.png',
    await png(sealIcon('square', MASKABLE_SHARE), 512),
  );
  await write('web/public/apple-touch-icon.png', await png(roundedBySystem, 180));

  await write(
    'ios/CivilCode/Images.xcassets/AppIcon.appiconset/icon.png',
    await opaquePng(roundedBySystem),
  );

  const androidIcons = [
    { name: 'ic_launcher', dp: 48, svg: freestanding },
    { name: 'ic_launcher_round', dp: 48, svg: sealIcon('circle', 0.64) },
    { name: 'ic_launcher_foreground', dp: 108, svg: sealIcon('none', ADAPTIVE_SHARE) },
    { name: 'ic_launcher_monochrome', dp: 108, svg: sealStencil(ADAPTIVE_SHARE) },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { name, dp, svg } of androidIcons) {
      const path = `android/app/src/main/res/mipmap-${density}/${name}.png`;
      await write(path, await png(svg, dp * scale));
    }
  }
}

void buildIcons();
