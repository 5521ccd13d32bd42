import { screen } from 'expo-router/testing-library';

import { adjustSetup } from '../../../src/application/presets/setups';
import { startSession } from '../../../src/application/session/start-session';
import { getUserData } from '../../../src/application/transfer/user-data';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { createBackupBytes, PASSWORD } from '../../harness/backup-bytes';
import type { FakeServices } from '../../harness/fake-services';
import { createSeededServices, type StoredData } from '../../harness/launch-with-data';
import { holdButton, pressControl, typeText } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';
import { pressAndWait } from './press-and-wait';

let services: FakeServices;

async function openScreen(url: string, data?: StoredData) {
  services = await createSeededServices(data);
  return renderApp(services, url);
}

async function submitBackupForm(password: string, confirmation = password, buttonName = 'Share') {
  await typeText('Password', password);
  await typeText('Confirm password', confirmation);
  await pressAndWait(services, buttonName);
}

async function unlockFile(bytes: Uint8Array, password = PASSWORD) {
  services.files.fileToPick = { name: 'backup.fbk', bytes };
  await pressAndWait(services, 'Choose a backup file');
  await typeText('Backup password', password);
  await pressAndWait(services, 'Unlock');
}

describe('Backup', () => {
  test('a restore after Delete all data recovers the five sessions of a backup', async () => {
    const sessions = Array.from({ length: 5 }, () => buildSession());
    const { storage } = await openScreen('/settings', { sessions });
    await pressButton('Back up');
    await submitBackupForm(PASSWORD);
    await pressButton('Back');
    await pressButton('Delete all data');
    await holdButton('Hold to delete');
    await pressButton('Done');
    expect(storage.getRecords('sessions')).toEqual([]);

    await pressButton('Restore a backup');
    await unlockFile(services.files.getLastSharedFile().bytes);
    await pressAndWait(services, 'Merge backup');

    expect(storage.getRecords('sessions')).toEqual(sessions);
  });

  test.each([
    ['1234567', '1234567', 'Use at least 8 characters'],
    ['12345678', '12345679', 'The passwords do not match'],
  ])('rejects the passwords %s and %s', async (password, confirmation, message) => {
    await openScreen('/backup');

    await submitBackupForm(password, confirmation);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });

  test.each([
    [false, 'Backup saved.'],
    [true, 'The backup was not saved.'],
  ])('with shouldCancelSaveDialog %s, says "%s"', async (shouldCancelSaveDialog, message) => {
    await openScreen('/backup');
    services.files.shouldCancelSaveDialog = shouldCancelSaveDialog;

    await submitBackupForm(PASSWORD, PASSWORD, 'Save to device');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('shows activity while the key is derived', async () => {
    await openScreen('/backup');
    services.cipher.deriveKey = () => new Promise(() => undefined);

    await submitBackupForm(PASSWORD);

    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  });
});

describe('Restore', () => {
  test('a wrong password shows the error and changes nothing', async () => {
    const { storage } = await openScreen('/restore', { sessions: [buildSession()] });
    const dataBefore = getUserData(storage);

    await unlockFile(await createBackupBytes({ sessions: [buildSession()] }), 'not the password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong password or damaged file');
    expect(getUserData(storage)).toEqual(dataBefore);
  });

  async function requestReplace() {
    const application = await openScreen('/restore', {
      sessions: [buildSession(), buildSession()],
    });
    await unlockFile(await createBackupBytes({ sessions: [buildSession()] }));
    await pressControl('radio', 'Replace');
    return application;
  }

  test('shows that Replace resets a mode screen that the backup lacks', async () => {
    const application = await requestReplace();

    await runAndFlush(() => adjustSetup(application, 'meditate', { durationMin: 35 }));

    expect(screen.getByText('Back to default')).toBeOnTheScreen();
  });

  test('shows what will change', async () => {
    await requestReplace();

    expect(screen.getByText('2 removed, 1 added')).toBeOnTheScreen();
  });

  test('counts a session that ends while the preview is open', async () => {
    const application = await requestReplace();
    const preset = buildFocusPreset({ workMin: 1, cycles: 1 });
    await runAndFlush(() => startSession(application, { preset }));

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('3 removed, 1 added')).toBeOnTheScreen();
  });

  test('cancelling the Replace warning keeps the sessions', async () => {
    const { storage } = await requestReplace();
    await pressAndWait(services, 'Replace with backup');

    await pressAndWait(services, 'Cancel');

    expect(storage.getRecords('sessions')).toHaveLength(2);
  });

  test('Replace continues after Back up first', async () => {
    const { storage } = await requestReplace();
    await pressAndWait(services, 'Replace with backup');
    await pressAndWait(services, 'Back up first');
    await pressAndWait(services, 'Back');
    await pressAndWait(services, 'Replace with backup');

    await holdButton('Hold to replace');
    await advanceTime(services, 0);

    expect(storage.getRecords('sessions')).toHaveLength(1);
  });

  async function previewChangedNote() {
    const session = buildSession({ note: 'Rewritten' });
    const backupCopy = { ...session, note: 'Original', updatedAt: '2026-06-16T00:00:00.000Z' };
    const application = await openScreen('/restore', { sessions: [session] });
    await unlockFile(await createBackupBytes({ sessions: [backupCopy] }));
    return application;
  }

  test('shows both copies of a session that Merge would change', async () => {
    await previewChangedNote();

    expect(screen.getByText('This phone: “Rewritten”')).toBeOnTheScreen();
    expect(screen.getByText('Backup: “Original”')).toBeOnTheScreen();
  });

  test('Merge keeps this phone’s copies on request', async () => {
    const { storage } = await previewChangedNote();
    await pressControl('switch', 'Keep this phone’s copies');

    await pressAndWait(services, 'Merge backup');

    expect(storage.getRecords('sessions')).toMatchObject([{ note: 'Rewritten' }]);
  });

  test('Merge uses the backup’s older settings on request', async () => {
    const settings = { haptics: 1, updatedAt: '2026-06-14T00:00:00.000Z' };
    const { storage } = await openScreen('/restore', { settings });
    await unlockFile(await createBackupBytes({ settings: { dayStartHour: 4 } }));
    await pressControl('switch', 'Use the backup’s settings');

    await pressAndWait(services, 'Merge backup');

    expect(storage.getValue('settings').dayStartHour).toBe(4);
  });

  test('counts the damaged records of a backup', async () => {
    await openScreen('/restore');
    const payload = { schemaVersion: 1, sessions: [{}, {}], presets: [], mixes: [{}] };
    services.cipher.decryptData = async () => new TextEncoder().encode(JSON.stringify(payload));

    await unlockFile(await createBackupBytes());

    expect(screen.getByText(/left out: 2 sessions, 1 mix, part of the settings/)).toBeOnTheScreen();
  });

  test('counts the sessions whose times are out of range', async () => {
    const sessions = [1080, -1080, 0].map((utcOffsetMin) => buildSession({ utcOffsetMin }));
    await openScreen('/restore');

    await unlockFile(await createBackupBytes({ sessions }));

    expect(screen.getByText(/^2 sessions have times out of range/)).toBeOnTheScreen();
  });

  test('does not mention times when all are in range', async () => {
    await requestReplace();

    expect(screen.queryByText(/out of range/)).toBeNull();
  });

  test('names only the photo that is picked after a backup', async () => {
    await openScreen('/restore');
    services.files.fileToPick = { name: 'backup.fbk', bytes: await createBackupBytes() };
    await pressAndWait(services, 'Choose a backup file');
    services.files.fileToPick = { name: 'photo.jpg', bytes: new Uint8Array([0xff, 0xd8]) };

    await pressAndWait(services, 'backup.fbk');

    expect(screen.getByRole('alert')).toHaveTextContent(/“photo.jpg” is not a Focus Timer backup/);
    expect(screen.queryByText('backup.fbk')).toBeNull();
  });
});

test('Merge into a corrupt database waits for the repair, and keeps the backup unlocked', async () => {
  const bytes = await createBackupBytes({ sessions: [buildSession()] });
  services = await createSeededServices();
  services.database.isCorrupt = true;
  const { storage } = await renderApp(services, '/restore');
  await unlockFile(bytes);
  expect(screen.getByRole('button', { name: 'Merge backup' })).toBeDisabled();

  await pressButton('Repair');
  await pressButton('Save a copy');
  await pressButton('Repair now');
  await pressButton('Done');
  await pressAndWait(services, 'Merge backup');

  expect(storage.getRecords('sessions')).toHaveLength(1);
});
