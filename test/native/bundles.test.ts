import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles } from './list-files';
import { runExpo } from './run-command';

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'focus-timer-export-'));
  let sourcePaths: string[];

  beforeAll(() => {
    // The Hermes compiler has no build for Linux on Arm.
    const options = [
      '--no-bytecode',
      '--no-minify',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ];
    runExpo(['export', '--platform', platform, ...options]);
    sourcePaths = listFiles(outputDirectory, '.map').flatMap(
      (file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources,
    );
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('contains the phone services', () => {
    expect(sourcePaths).toContain('/src/platform/create-phone-services.ts');
  });

  test('has under 0.55 MB of assets', () => {
    const assetDirectory = path.join(outputDirectory, 'assets');
    const sizes = readdirSync(assetDirectory).map(
      (name) => statSync(path.join(assetDirectory, name)).size,
    );

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(550_000);
  });

  test('contains no development, test or server file', () => {
    const pattern = /^\/(bench|dev|server|test)\/|\.test\.tsx?$/;

    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });
});
