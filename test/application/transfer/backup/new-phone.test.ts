import { savePreset } from '../../../../src/application/presets/presets';
import {
  adjustSetup,
  getSetup,
  getSetupMix,
  updateSetup,
} from '../../../../src/application/presets/setups';
import { createBackup } from '../../../../src/application/transfer/backup/backup';
import { getDefaultReminder } from '../../../../src/domain/notifications/reminder';
import { buildFocusPreset, buildMix } from '../../../builders/records';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../../harness/backup-bytes';
import { launchWithData } from '../../../harness/launch-with-data';

/** Backs up a phone whose Meditate screen is set to 35 minutes, the mix "Evening" and the label "Metta". */
async function createBackupWithSetup() {
  const mix = buildMix({ name: 'Evening' });
  const application = await launchWithData({ mixes: [mix] });
  await adjustSetup(application, 'meditate', { durationMin: 35 });
  await updateSetup(application, 'meditate', (setup) => ({
    ...setup,
    sound: { type: 'mix', mixId: mix.id },
  }));
  await application.storage.saveValue('selectedLabels', { meditate: 'Metta' });
  await createBackup(application, PASSWORD);
  return application.services.files.getLastSharedFile().bytes;
}

describe.each(['merge', 'replace'] as const)('%s on a new phone', (mode) => {
  test('restores the unsaved values of a mode screen', async () => {
    const application = await launchWithData();

    await restoreBytes(application, await createBackupWithSetup(), mode);

    expect(getSetup(application, 'meditate').preset).toMatchObject({ durationMin: 35 });
  });

  test('restores the sound of a mode screen', async () => {
    const application = await launchWithData();

    await restoreBytes(application, await createBackupWithSetup(), mode);

    expect(getSetupMix(application, getSetup(application, 'meditate'))?.name).toBe('Evening');
  });

  test('restores the label of a mode screen', async () => {
    const application = await launchWithData();

    await restoreBytes(application, await createBackupWithSetup(), mode);

    expect(application.storage.getValue('selectedLabels')).toEqual({ meditate: 'Metta' });
  });
});

test('Merge keeps a mode screen that was changed on this phone', async () => {
  const application = await launchWithData();
  await adjustSetup(application, 'meditate', { durationMin: 15 });

  await restoreBytes(application, await createBackupWithSetup(), 'merge');

  expect(getSetup(application, 'meditate').preset).toMatchObject({ durationMin: 15 });
});

test('Merge restores a mode screen after a preset of another mode was saved', async () => {
  const application = await launchWithData();
  await savePreset(application, buildFocusPreset());

  await restoreBytes(application, await createBackupWithSetup(), 'merge');

  expect(getSetup(application, 'meditate').preset).toMatchObject({ durationMin: 35 });
});

test('a restored reminder shows the notification prompt', async () => {
  const reminders = { meditate: { ...getDefaultReminder('meditate'), isOn: true } };
  const application = await launchWithData();
  application.services.notifications.access = 'unrequested';

  await restoreBytes(application, await createBackupBytes({ settings: { reminders } }), 'merge');

  expect(application.services.notifications.promptCount).toBe(1);
});

test('a restore without a reminder shows no notification prompt', async () => {
  const application = await launchWithData();
  application.services.notifications.access = 'unrequested';

  await restoreBytes(application, await createBackupBytes(), 'merge');

  expect(application.services.notifications.promptCount).toBe(0);
});
