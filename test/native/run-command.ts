import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

/** Returns the command's output, and throws it when the exit status is not 0. */
export function runCommand(command: string, args: string[], cwd = PROJECT_DIRECTORY) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    // Jest sets NODE_ENV to "test", which would change how Babel compiles the bundles.
    env: { ...process.env, NODE_ENV: 'production' },
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  return stdout + stderr;
}

export function runExpo(args: string[], cwd?: string) {
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...args], cwd);
}

export function runAutolinking(command: string, platform: 'android' | 'apple'): unknown {
  const args = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(runCommand(process.execPath, args));
}
