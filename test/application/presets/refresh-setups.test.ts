import { adjustSetup, getSetup, selectPreset } from '../../../src/application/presets/setups';
import { startSetup } from '../../../src/application/session/start-session';
import {
  editMix,
  getCurrentSound,
  selectSound,
} from '../../../src/application/sound/current-sound';
import { saveMix } from '../../../src/application/sound/mixes';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const WRITING = buildFocusPreset({ name: 'Writing', workMin: 40 });
const RAIN = buildMix({ name: 'Rain', ambience: { kind: 'rain', vol: 60 } });
const LOUDER_RAIN = buildMix({ ...RAIN, ambience: { kind: 'rain', vol: 90 } });

let application: FakeApplication;

beforeEach(async () => {
  application = await launchWithData({ presets: [WRITING], mixes: [RAIN] });
  await selectPreset(application, WRITING);
  await selectSound(application, { mode: 'focus' }, { type: 'mix', mixId: RAIN.id });
});

describe('a merge of newer records', () => {
  async function mergeNewerRecords() {
    const updatedAt = '2026-06-15T12:00:00.000Z';
    const bytes = await createBackupBytes({
      presets: [{ ...WRITING, workMin: 45, updatedAt }],
      mixes: [{ ...LOUDER_RAIN, updatedAt }],
    });
    await restoreBytes(application, bytes, 'merge');
  }

  test('updates the selected preset', async () => {
    await mergeNewerRecords();

    expect(getSetup(application, 'focus').preset).toMatchObject({ workMin: 45 });
  });

  test('updates the selected mix', async () => {
    await mergeNewerRecords();

    expect(getCurrentSound(application, { mode: 'focus' }).mix?.ambience.vol).toBe(90);
  });

  test('updates the preset that a widget starts', async () => {
    await startSetup(application, 'focus');

    await mergeNewerRecords();

    expect(application.storage.getValue('lastPreset')).toMatchObject({ workMin: 45 });
  });

  test('keeps an unsaved change to the preset', async () => {
    await adjustSetup(application, 'focus', { workMin: 30 });

    await mergeNewerRecords();

    expect(getSetup(application, 'focus').preset).toMatchObject({ workMin: 30 });
  });

  test('keeps an unsaved change to the mix', async () => {
    await editMix(application, { mode: 'focus' }, { ...RAIN, ambience: { kind: 'rain', vol: 10 } });

    await mergeNewerRecords();

    expect(getCurrentSound(application, { mode: 'focus' }).mix?.ambience.vol).toBe(10);
  });
});

test('saving over a recipe updates another mode that has it selected', async () => {
  await editMix(application, { mode: 'meditate' }, LOUDER_RAIN);

  await saveMix(application, { mode: 'meditate' }, 'Rain');

  expect(getCurrentSound(application, { mode: 'focus' }).mix?.ambience.vol).toBe(90);
});
