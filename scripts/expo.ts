import { spawn } from 'node:child_process';
import { inProject, ROOT } from './project';

export function runCommand(command: string, args: string[], env = {}): Promise<void> {
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd: ROOT,
      stdio: 'inherit',
      env: { ...process.env, ...env },
    });
    const stop = () => child.kill();
    process.once('SIGTERM', stop);
    child.once('error', reject).once('exit', code => {
      process.off('SIGTERM', stop);
      if (code === 0) resolve();
      else reject(new Error(`Failed: ${[command, ...args].join(' ')}`));
    });
  });
}

/** Runs Expo's bundler commands with their use of the network switched off. */
export const runExpo = (args: string[], env = {}) =>
  runCommand(process.execPath, [inProject('node_modules/expo/bin/cli'), ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...env,
  });

/** A production browser build of the entry in `project`. */
export const exportWeb = (project: string, output: string) =>
  runExpo(['export', '--platform', 'web', '--output-dir', inProject(output), project]);
