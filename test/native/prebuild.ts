import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-command';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'release.json',
  'src/i18n',
  'targets',
];

/**
 * Runs `expo prebuild` before the calling file's tests, in a temporary copy of the project, so that
 * a developer's own `ios` and `android` directories stay as they are. Returns the copy's directory.
 */
export function setUpPrebuild(platform: 'ios' | 'android') {
  const directory = mkdtempSync(path.join(tmpdir(), 'focus-timer-prebuild-'));

  beforeAll(() => {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runExpo(['prebuild', '--no-install', '--platform', platform], directory);
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  return directory;
}
