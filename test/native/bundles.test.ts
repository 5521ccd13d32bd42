import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles } from './list-files';
import { runExpo } from './run-command';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'focus-timer-export-'));

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // The Hermes compiler has no build for Linux on Arm. Each further worker warms up its own Babel.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--max-workers', '1'];
  runExpo(['export', ...platforms, ...options, '--output-dir', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'] as const)('the %s bundle', (platform) => {
  let sourcePaths: string[];
  let assetPaths: Set<string>;

  beforeAll(() => {
    const { fileMetadata } = readJson(
      path.join(outputDirectory, 'metadata.json'),
    ) as ExportMetadata;
    const { bundle, assets } = fileMetadata[platform];
    sourcePaths = listFiles(path.join(outputDirectory, path.dirname(bundle)), '.map').flatMap(
      (file) => (readJson(file) as { sources: string[] }).sources,
    );
    assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
  });

  test('contains the phone services', () => {
    expect(sourcePaths).toContain('/src/platform/create-phone-services.ts');
  });

  test('has under 0.55 MB of assets', () => {
    const sizes = [...assetPaths].map((assetPath) => statSync(assetPath).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(550_000);
  });

  test('contains no development, test or server file', () => {
    const pattern = /^\/(bench|dev|server|test)\/|\.test\.tsx?$/;

    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });
});
