import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { listPlaceholderKeys } from '../../app.config';
import eas from '../../eas.json';

const REAL_VALUES = {
  bundleId: 'app.counterexample.timer',
  appleTeamId: 'X1B2C3D4EX',
  backendUrl: 'https://api.counterexample.app',
  privacyPolicyUrl: 'https://counterexample.app/privacy',
  supportEmail: 'help@counterexample.app',
};

/** Runs `expo config` on a copy of the configuration whose release.json holds `values`. */
function evaluateProductionConfig(values: typeof REAL_VALUES) {
  const directory = mkdtempSync(join(tmpdir(), 'release-config-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'src/i18n']) {
      cpSync(name, join(directory, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    writeFileSync(join(directory, 'release.json'), JSON.stringify(values));
    const env = { ...process.env, ...eas.build.production.env, EXPO_OFFLINE: '1' };
    return spawnSync('npx', ['expo', 'config'], { cwd: directory, env, encoding: 'utf8' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test.each([
  ['bundleId', 'com.example.focustimer'],
  ['appleTeamId', 'XXXXXXXXXX'],
  ['backendUrl', 'https://focus-timer.example'],
  ['privacyPolicyUrl', 'https://focus-timer.example/privacy'],
  ['supportEmail', 'support@focus-timer.example'],
  ['supportEmail', ''],
])('%s %j is a placeholder', (key, value) => {
  expect(listPlaceholderKeys({ ...REAL_VALUES, [key]: value })).toEqual([key]);
});

test('a production build fails and names the placeholder', () => {
  const { status, stderr } = evaluateProductionConfig({
    ...REAL_VALUES,
    appleTeamId: 'XXXXXXXXXX',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('requires real values in release.json for: appleTeamId');
});
