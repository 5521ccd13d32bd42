import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles } from './list-files';
import { PROJECT_DIRECTORY, runCommand } from './run-command';

const PACKAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'targets/rules');

// The prebuild tests copy `targets` at the same time, so the build must not write there.
const buildDirectory = mkdtempSync(path.join(tmpdir(), 'focus-timer-swift-'));
afterAll(() => rmSync(buildDirectory, { recursive: true }));

test('the SDK-free package passes its tests', () => {
  const options = ['--package-path', PACKAGE_DIRECTORY, '--scratch-path', buildDirectory];

  const output = runCommand('swift', ['test', ...options]);

  expect(output).toMatch(/Test run with [1-9]\d* tests .*passed/);
});

const SDK_FILES = ['modules', 'targets']
  .flatMap((directory) => listFiles(path.join(PROJECT_DIRECTORY, directory), '.swift'))
  .filter((file) => !file.startsWith(PACKAGE_DIRECTORY))
  .map((file) => path.relative(PROJECT_DIRECTORY, file));

// Parsing needs no SDK, and so does not find a wrong name or type.
test.each(SDK_FILES)('%s has valid syntax', (file) => {
  expect(runCommand('swiftc', ['-parse', file])).toBe('');
});
