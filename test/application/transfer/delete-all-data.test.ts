import { updateSetup } from '../../../src/application/presets/setups';
import { startSession } from '../../../src/application/session/start-session';
import { exportSessions } from '../../../src/application/transfer/export/export-sessions';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { BUILT_IN_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { HOUR_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMix, buildSession } from '../../builders/records';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { launchWithData } from '../../harness/launch-with-data';

test('leaves no copy of the user’s text in the database', async () => {
  const preset = buildFocusPreset({ name: 'Private', cycles: 1 });
  const mix = buildMix({ name: 'Private' });
  const application = await launchWithData({
    sessions: [buildSession({ note: 'Private' })],
    presets: [preset],
    mixes: [mix],
  });
  await updateSetup(application, 'focus', () => ({
    id: 'focus',
    preset,
    sound: { type: 'mix', mixId: mix.id },
  }));
  await startSession(application, { preset, mix });
  await application.services.clock.advanceTime(HOUR_MS);

  await deleteAllData(application);

  const rows = [...application.services.database.tables.values()].flatMap((table) => [
    ...table.values(),
  ]);
  expect(rows.filter((json) => json.includes('Private'))).toEqual([]);
});

test('keeps the built-in presets', async () => {
  const application = await launchWithData({ presets: [buildFocusPreset()] });

  await deleteAllData(application);

  expect(application.storage.getRecords('presets')).toEqual(BUILT_IN_PRESETS);
});

test('resets every setting but an analytics opt-out', async () => {
  const application = await launchWithData({ settings: { analyticsOn: false, theme: 'dark' } });

  await deleteAllData(application);

  expect(application.storage.getValue('settings')).toEqual({
    ...DEFAULT_SETTINGS,
    analyticsOn: false,
  });
});

test('lets a later Merge restore the settings', async () => {
  const application = await launchWithData({ settings: { theme: 'dark' } });
  await deleteAllData(application);

  await restoreBytes(
    application,
    await createBackupBytes({ settings: { theme: 'dark' } }),
    'merge',
  );

  expect(application.storage.getValue('settings').theme).toBe('dark');
});

describe('during a session', () => {
  async function deleteDuringSession() {
    const application = await launchWithData();
    await startSession(application, { preset: buildFocusPreset({ workMin: 90, cycles: 1 }) });
    await application.services.clock.advanceTime(HOUR_MS);
    await deleteAllData(application);
    await application.outputs.waitUntilIdle();
    return application;
  }

  test('does not log the session', async () => {
    const { services, storage } = await deleteDuringSession();

    await services.clock.advanceTime(HOUR_MS);

    expect(storage.getRecords('sessions')).toEqual([]);
  });

  test('cancels its notifications', async () => {
    const { services } = await deleteDuringSession();

    expect(services.notifications.pending).toEqual([]);
  });
});

test('dismisses the Undo of a deleted session', async () => {
  const session = buildSession();
  const application = await launchWithData({ sessions: [session] });
  await application.sessionDeletion.deleteSession(session.id);

  await deleteAllData(application);

  expect(application.sessionDeletion.lastDeletedSession.get()).toBeUndefined();
});

test('deletes the last exported file', async () => {
  const application = await launchWithData({ sessions: [buildSession()] });
  await exportSessions(application, { format: 'csv' });

  await deleteAllData(application);

  expect(application.services.files.hasTemporaryFiles).toBe(false);
});
