import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import xcode from 'xcode';
import { dependencies, version } from '../../../package.json';
import { SHORTCUTS } from '../../../src/features/shortcuts';
import { FONTS } from '../../../src/theme/fonts';

const read = file => readFileSync(file, 'utf8');
const readXml = file =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(
    read(file),
  );
const filesIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => path.extname(name))
    .map(name => path.join(folder, name));

const FONT_FILES = Object.values(FONTS)
  .map(name => `${name}.ttf`)
  .sort();
const SOUNDS = ['adhan', 'tone'];
const SHORTCUT_ICONS = SHORTCUTS.map(name => `shortcut_${name}`);

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const gradle = read('android/app/build.gradle');
  const generated = kind => new RegExp(`${kind}.srcDir "\\$projectRoot/(.+)"`).exec(gradle)[1];
  const { manifest } = readXml(MANIFEST);

  test('every resource that the XML or the code names exists', () => {
    const files = ['android/app/src/main/res', generated('res')].flatMap(filesIn);
    const texts = [MANIFEST, ...files.filter(file => file.endsWith('.xml'))].map(read);
    expect(
      texts.map(text => XMLValidator.validate(text)).filter(result => result !== true),
    ).toEqual([]);

    const found = pattern =>
      [...texts.join().matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);
    const defined = [
      ...files.map(
        file => `${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`,
      ),
      ...found(/<(color|string|style) name="([\w.]+)"/g),
    ];
    const named = [
      ...found(/["'>]@(\w+)\/(?!abc_)(\w+)/g),
      ...SOUNDS.map(name => `raw/${name}`),
      ...[...SHORTCUT_ICONS, 'ic_notification'].map(name => `drawable/${name}`),
    ];
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
    expect(readdirSync(`${generated('assets')}/fonts`).sort()).toEqual(FONT_FILES);
  });

  test('the manifest names real classes, takes our links and allows no backup', () => {
    const { application } = manifest;
    for (const { name } of [application, application.activity]) {
      expect(read(`android/app/src/main/java/app/munis/${name.slice(1)}.kt`)).toContain(
        `class ${name.slice(1)}`,
      );
    }
    expect(application.activity['intent-filter'][1].data).toEqual({ scheme: 'munis' });
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(gradle).toContain(`versionName "${version}"`);
  });

  test('it asks for no permission to read files, draw over apps or find an exact place', () => {
    const asked = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name)
      .join();
    expect(asked).toMatch(/ACCESS_COARSE_LOCATION.*POST_NOTIFICATIONS.*SCHEDULE_EXACT_ALARM/);
    expect(asked).not.toMatch(/READ_|SYSTEM_ALERT|FINE_LOCATION|USE_EXACT_ALARM/);
  });

  test('a release allows plain HTTP for Radiojar alone', () => {
    const { application } = readXml('android/app/src/release/AndroidManifest.xml').manifest;
    const file = `android/app/src/release/res/${application.networkSecurityConfig.slice(1)}.xml`;
    expect(readXml(file)['network-security-config']).toEqual({
      'domain-config': {
        cleartextTrafficPermitted: 'true',
        domain: { '#text': 'radiojar.com', includeSubdomains: 'true' },
      },
    });
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/Munis/Info.plist'));
  const { objects } = xcode.project('ios/Munis.xcodeproj/project.pbxproj').parseSync().hash.project;
  const all = section => Object.values(objects[section]).filter(entry => entry.isa);
  const pathOf = reference => `ios/${reference.path.replaceAll('"', '')}`;
  const resources = all('PBXResourcesBuildPhase')[0].files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    return (
      objects.PBXVariantGroup[fileRef]?.name ??
      path.basename(pathOf(objects.PBXFileReference[fileRef]))
    );
  });

  test('every file of the Xcode project exists', () => {
    const files = all('PBXFileReference')
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(pathOf);
    expect(files.length).toBeGreaterThan(15);
    expect(files.filter(file => !existsSync(file))).toEqual([]);
  });

  test('the fonts, sounds, splash and privacy manifest are copied into the app', () => {
    expect([...info.UIAppFonts].sort()).toEqual(FONT_FILES);
    const wanted = [
      ...FONT_FILES,
      ...SOUNDS.map(name => `${name}.wav`),
      `${info.UILaunchStoryboardName}.storyboard`,
      'PrivacyInfo.xcprivacy',
      'InfoPlist.strings',
    ];
    expect(resources).toEqual(expect.arrayContaining(wanted));
  });

  test('every image that is named has its picture', () => {
    const splash = /image="(\w+)"/.exec(read('ios/Munis/SplashScreen.storyboard'))[1];
    for (const set of [
      'AppIcon.appiconset',
      ...[splash, ...SHORTCUT_ICONS].map(name => `${name}.imageset`),
    ]) {
      const folder = `ios/Munis/Images.xcassets/${set}`;
      expect(readdirSync(folder)).toContain(
        JSON.parse(read(`${folder}/Contents.json`)).images[0].filename,
      );
    }
  });

  test('it allows plain HTTP for Radiojar alone', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        'radiojar.com': { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
      },
    });
  });

  test('it has scenes, background audio, our links, and each reason in Arabic', () => {
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
    expect(info).toMatchObject({
      UIBackgroundModes: ['audio'],
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['munis'] }],
      CFBundleShortVersionString: version,
    });
    const reasons = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    expect(reasons).toHaveLength(4);
    for (const key of reasons)
      expect(read('ios/Munis/ar.lproj/InfoPlist.strings')).toMatch(new RegExp(`"${key}" = "[ء-ي]`));
  });
});

test.each(['android', 'ios'])('autolinking lists every native module on %s', platform => {
  const ask = command =>
    JSON.parse(
      execFileSync(process.execPath, [
        'node_modules/expo/bin/autolinking',
        command,
        '--json',
        '--platform',
        platform,
      ]),
    );
  const linked = [
    ...Object.keys(ask('react-native-config').dependencies),
    ...ask('resolve').modules.map(({ packageName }) => packageName),
  ];
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  expect(native.length).toBeGreaterThan(20);
  expect(native.filter(name => !linked.includes(name))).toEqual([]);
});
