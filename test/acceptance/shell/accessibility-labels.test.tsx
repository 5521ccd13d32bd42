import { render } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Pressable, Text, TextInput, View } from 'react-native';

import { startSetup } from '../../../src/application/session/start-session';
import { buildFocusPreset, buildMix, buildSession, buildUuid } from '../../builders/records';
import { createBackupBytes, PASSWORD } from '../../harness/backup-bytes';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication, seedDatabase } from '../../harness/launch-application';
import { listControls } from '../../harness/list-controls';
import { typeText } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp } from '../../harness/render-app';

// A session and a preset share this id, so that it suits every `[id]` route.
const RECORD_ID = buildUuid();

const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replace(/\/?(index)?\.tsx$/, '')}`);

const MIX = buildMix({
  name: 'Evening',
  beat: { kind: 'binaural', band: 'alpha', carrierHz: 200, vol: 25 },
  ambience: { kind: 'rain', vol: 60 },
  accent: { kind: 'chime', rate: 'sparse', vol: 40 },
});

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  const preset = buildFocusPreset({ id: RECORD_ID, mixId: MIX.id });
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('sessions', [
      buildSession({ id: RECORD_ID, startedAt: '2026-06-14T13:00:00.000Z' }),
      buildSession({ startedAt: '2023-03-01T07:00:00.000Z' }),
    ]);
    transaction.putRecords('presets', [preset, buildFocusPreset(), buildFocusPreset()]);
    transaction.putRecords('mixes', [MIX]);
    transaction.putRecords('setups', [{ id: 'focus', preset }]);
  });
});

async function openRoute(route: string) {
  // Without a session, this route goes back to the tabs.
  if (route === '/session') await startSetup(await launchApplication(services), 'focus');
  await renderApp(services, route.replace('[id]', RECORD_ID));
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
    await advanceTime(services, 0);
  }
}

function listUnlabelledControls() {
  const controls = listControls();
  // A screen that crashed would show the error boundary's controls instead of its own.
  expect(services.device.loggedErrors).toEqual([]);
  expect(controls).not.toEqual([]);
  return controls.filter(({ role, label }) => !role || !label);
}

test('listControls finds controls that have no role or label', () => {
  render(
    <View>
      <Pressable onPress={jest.fn()} />
      <Text onPress={jest.fn()} />
      <TextInput onChangeText={jest.fn()} />
    </View>,
  );

  expect(listControls()).toEqual([{}, {}, { role: 'textbox' }]);
});

describe('each control has a role and a label', () => {
  test.each(ROUTES)('on %s', async (route) => {
    await openRoute(route);

    expect(listUnlabelledControls()).toEqual([]);
  });

  test.each([
    ['the preset sheet', '/focus', ['Preset']],
    ['the purchase sheet', '/focus', ['Increase Work', 'Save as preset']],
    ['the bell sheet', '/meditate', ['Bells', 'Start bell']],
    ['the guidance sheet', '/breathe', ['Guidance']],
    ['the reordered presets', '/presets', ['Reorder']],
    ['the Delete preset dialog', '/presets/[id]', ['Delete preset']],
    ['the Discard dialog', '/sessions/[id]', ['Increase Before', 'Back']],
    ['the End dialog', '/session', ['End']],
    ['the tabs during a session', '/session', ['Back']],
    ['the Undo bar', '/sessions', [/^Focus, 25 min, 1:00/, 'Delete session']],
    ['the badge sheet', '/badges', [/^Dew/]],
    ['the mix sheet', '/mixer', ['Edit mixes']],
    ['the Save mix dialog', '/mixer', ['Save mix']],
    ['the Delete all data dialog', '/settings', ['Delete all data']],
    ['an ad', '/store', [/^Watch video/]],
    ['the report of an ad', '/store', [/^Watch video/, 'Report']],
  ])('in %s', async (_name, route, buttonNames) => {
    await openRoute(route);

    await pressButtons(buttonNames);

    expect(listUnlabelledControls()).toEqual([]);
  });

  test('in the import preview', async () => {
    services.files.setTextToPick('Started At,Duration,Activity\n07/24/2023 05:45:00,0:9:0,Yoga');
    await openRoute('/import');

    await pressButtons(['Choose a CSV file']);

    expect(listControls()).toContainEqual({ role: 'button', label: 'Import 1 session' });
    expect(listUnlabelledControls()).toEqual([]);
  });

  test('in the restore preview', async () => {
    services.files.fileToPick = { name: 'backup.fbk', bytes: await createBackupBytes() };
    await openRoute('/restore');

    await pressButtons(['Choose a backup file']);
    await typeText('Backup password', PASSWORD);
    await pressButtons(['Unlock']);

    expect(listControls()).toContainEqual({ role: 'button', label: 'Merge backup' });
    expect(listUnlabelledControls()).toEqual([]);
  });
});
