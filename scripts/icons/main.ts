import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { inProject, runScript } from '../project';
import { EMERALD, mark, SHORTCUT_DRAWINGS } from './drawings';
import { asAndroidVector, asSvg } from './formats';

function write(file: string, data: string | Buffer): void {
  mkdirSync(path.dirname(inProject(file)), { recursive: true });
  writeFileSync(inProject(file), data);
}

const drawable = (name: string, ...picture: Parameters<typeof asAndroidVector>) =>
  write(`android/app/src/main/res/${name}.xml`, asAndroidVector(...picture));

function iosImage(set: string, filename: string, data: string | Buffer, details = {}): void {
  const contents = {
    images: [{ filename, idiom: 'universal', ...details }],
    info: { author: 'xcode', version: 1 },
  };
  write(`ios/Munis/Images.xcassets/${set}/${filename}`, data);
  write(`ios/Munis/Images.xcassets/${set}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

/** The App Store refuses an icon that has an alpha channel. */
const appIcon = (size: number) =>
  sharp(Buffer.from(asSvg(mark(), { size, share: 0.74, background: EMERALD })))
    .removeAlpha()
    .png()
    .toBuffer();

runScript(async () => {
  drawable('mipmap-anydpi/ic_launcher', mark(), { size: 48, share: 0.74, background: EMERALD });
  drawable('drawable/ic_launcher_foreground', mark(), { size: 108, share: 0.52 });
  drawable('drawable/splash_mark', mark(), { size: 288, share: 0.45 });
  drawable('drawable/ic_notification', mark('#ffffff', '#ffffff'), { size: 24, share: 1 });

  iosImage('AppIcon.appiconset', 'icon.png', await appIcon(1024), {
    platform: 'ios',
    size: '1024x1024',
  });
  iosImage('SplashMark.imageset', 'mark.svg', asSvg(mark(), { size: 128, share: 1 }));

  for (const [name, drawing] of Object.entries(SHORTCUT_DRAWINGS)) {
    drawable(`drawable/shortcut_${name}`, drawing, { size: 48, share: 0.75 });
    iosImage(`shortcut_${name}.imageset`, `${name}.svg`, asSvg(drawing, { size: 35, share: 0.8 }));
  }
  for (const size of [192, 512]) write(`public/icon-${size}.png`, await appIcon(size));
});
