import { mkdirSync, rmSync, statSync } from 'node:fs';
import { runCommand, runExpo } from './expo';
import { inProject } from './project';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** A phone's release bytecode, assets and source map, made with the options that Gradle uses. */
export async function bundlePhone(platform: 'android' | 'ios'): Promise<void> {
  const folder = inProject('dist', platform);
  const bundle = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  await runExpo([
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.ts', '--dev', 'false', '--minify', 'true'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', folder],
  ]);
  await runCommand(
    inProject('node_modules/hermes-compiler/hermesc', HERMESC[process.platform] ?? ''),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle],
  );
  await runCommand(process.execPath, [
    inProject('node_modules/react-native/scripts/compose-source-maps.js'),
    ...[`${bundle}.map`, `${bytecode}.map`, '-o', `${bytecode}.map`],
  ]);
  rmSync(bundle);
  rmSync(`${bundle}.map`);
  console.log(`${platform}: ${statSync(bytecode).size} bytes of bytecode`);
}
