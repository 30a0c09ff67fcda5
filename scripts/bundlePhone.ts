import { mkdirSync, rmSync, statSync } from 'node:fs';
import { runCommand, runExpo } from './expo';
import { inProject } from './project';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** What Gradle and Xcode pass, so that this bundle is theirs. android/app/build.gradle says why. */
export const PACKAGER_ARGS = ['--minify', 'true'];
export const HERMES_FLAGS = {
  android: ['-O', '-output-source-map', '-fstrip-function-names'],
  // Xcode's script takes no further flags.
  ios: ['-O', '-output-source-map'],
};

/** The release JavaScript of a phone as Hermes bytecode, with its assets and source map. */
export async function bundlePhone(platform: 'android' | 'ios'): Promise<void> {
  const folder = inProject('dist', platform);
  const bundle = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  await runExpo([
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.ts', '--dev', 'false', ...PACKAGER_ARGS],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
  ]);
  await runCommand(
    inProject('node_modules/hermes-compiler/hermesc', HERMESC[process.platform] ?? ''),
    ['-emit-binary', '-w', ...HERMES_FLAGS[platform], '-out', bytecode, bundle],
  );
  await runCommand(process.execPath, [
    inProject('node_modules/react-native/scripts/compose-source-maps.js'),
    ...[`${bundle}.map`, `${bytecode}.map`, '-o', `${bytecode}.map`],
  ]);
  rmSync(bundle);
  rmSync(`${bundle}.map`);
  console.log(`${platform}: ${statSync(bytecode).size} bytes of bytecode`);
}
