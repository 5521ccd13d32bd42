import {
  createPresetDraft,
  deletePreset,
  movePreset,
  saveAndSelectPreset,
  savePreset,
} from '../../../src/application/presets/presets';
import { adjustSetup, getSetup, selectPreset } from '../../../src/application/presets/setups';
import { BUILT_IN_PRESETS, DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { listPresets } from '../../../src/domain/presets/preset-order';
import { RAIN_MIX } from '../../../src/domain/sound/built-in-mixes';
import { buildFocusPreset } from '../../builders/records';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

const POMODORO = DEFAULT_PRESETS.focus;

let core: FakeApplication;

beforeEach(async () => {
  core = await launchWithData();
});

function listFocusNames() {
  return listPresets(core.storage.getRecords('presets'), 'focus').map(({ name }) => name);
}

describe('a new preset', () => {
  test('is listed last', async () => {
    await savePreset(core, buildFocusPreset({ name: 'Writing', order: 0 }));

    expect(listFocusNames()).toEqual(['Pomodoro', 'Long Focus', 'Deep Work', 'Writing']);
  });

  test.each(['Deep Work', ' deep work '])('is rejected with the taken name %j', async (name) => {
    await expect(savePreset(core, buildFocusPreset({ name }))).rejects.toThrow('must be unique');
  });

  test("can have the name of another mode's preset", async () => {
    await savePreset(core, buildFocusPreset({ name: 'Box' }));

    expect(listFocusNames()).toContain('Box');
  });

  test('is not selected when it is made in Settings', async () => {
    await savePreset(core, buildFocusPreset({ name: 'Writing' }));

    expect(getSetup(core, 'focus').preset.name).toBe('Pomodoro');
  });

  test("is selected when it is made on its mode's screen", async () => {
    await saveAndSelectPreset(core, buildFocusPreset({ name: 'Writing' }));

    expect(getSetup(core, 'focus').preset.name).toBe('Writing');
  });

  test('is rejected with a value out of range', async () => {
    await expect(savePreset(core, buildFocusPreset({ workMin: 181 }))).rejects.toThrow('workMin');
  });

  test('starts as a custom copy of the setup', async () => {
    await adjustSetup(core, 'focus', { workMin: 40 });

    expect(createPresetDraft(core, 'focus')).toMatchObject({ workMin: 40, builtIn: false });
  });
});

describe('editing a preset', () => {
  test('keeps the values that were changed on its screen', async () => {
    await adjustSetup(core, 'focus', { workMin: 40 });

    await savePreset(core, { ...POMODORO, name: 'Tomato', workMin: 30 });

    expect(getSetup(core, 'focus').preset).toMatchObject({ name: 'Tomato', workMin: 40 });
  });

  test('keeps haptic guidance on its screen', async () => {
    await adjustSetup(core, 'breathe', { guidance: 'haptic' });

    await savePreset(core, { ...DEFAULT_PRESETS.breathe, inhale: 5 });

    expect(getSetup(core, 'breathe').preset).toMatchObject({ inhale: 5, guidance: 'haptic' });
  });

  test('accepts a name that version 1 stored twice', async () => {
    const duplicate = buildFocusPreset({ name: 'Pomodoro' });
    await core.storage.runTransaction(({ putRecords }) => putRecords('presets', [duplicate]));

    await savePreset(core, { ...duplicate, workMin: 30 });

    expect(core.storage.getRecord('presets', duplicate.id)).toMatchObject({ workMin: 30 });
  });

  test('updates a screen that shows it unchanged', async () => {
    await savePreset(core, { ...POMODORO, workMin: 30 });

    expect(getSetup(core, 'focus').preset).toMatchObject({ workMin: 30 });
  });

  test('keeps the setup when another one is selected', async () => {
    await saveAndSelectPreset(core, buildFocusPreset({ workMin: 45 }));

    await savePreset(core, { ...POMODORO, workMin: 30 });

    expect(getSetup(core, 'focus').preset).toMatchObject({ workMin: 45 });
  });

  test('sets updatedAt to the current time', async () => {
    await savePreset(core, POMODORO);

    const { updatedAt } = core.storage.getRecord('presets', POMODORO.id)!;
    expect(Date.parse(updatedAt)).toBe(core.services.clock.getNowMs());
  });
});

test('deleting the selected preset selects the first one', async () => {
  const preset = buildFocusPreset();
  await saveAndSelectPreset(core, preset);

  await deletePreset(core, preset.id);

  expect(getSetup(core, 'focus').preset.name).toBe('Pomodoro');
});

test('deleting a built-in preset is rejected', async () => {
  await expect(deletePreset(core, POMODORO.id)).rejects.toThrow('is built in');
});

test('two concurrent moves both apply', async () => {
  await Promise.all([movePreset(core, POMODORO.id, 1), movePreset(core, POMODORO.id, 1)]);

  expect(listFocusNames()).toEqual(['Long Focus', 'Deep Work', 'Pomodoro']);
});

test('deleting the selected preset keeps the values that were changed on its screen', async () => {
  const writing = buildFocusPreset({ name: 'Writing', workMin: 40, breakMin: 8 });
  await saveAndSelectPreset(core, writing);
  await adjustSetup(core, 'focus', { workMin: 45 });

  await deletePreset(core, writing.id);

  expect(getSetup(core, 'focus').preset).toMatchObject({
    id: POMODORO.id,
    workMin: 45,
    breakMin: 8,
  });
});

describe('Drift Off without a sound', () => {
  const driftOff = {
    ...BUILT_IN_PRESETS.find(({ name }) => name === 'Drift Off')!,
    mixId: undefined,
  };

  async function selectAfterRelaunch() {
    const application = await launchApplication(core.services);
    await selectPreset(application, application.storage.getRecord('presets', driftOff.id)!);
    return getSetup(application, 'meditate').sound;
  }

  test('has rain when version 1 stored it', async () => {
    await core.storage.runTransaction((transaction) =>
      transaction.putRecords('presets', [driftOff]),
    );

    expect(await selectAfterRelaunch()).toEqual({ type: 'mix', mixId: RAIN_MIX.id });
  });

  test('leaves the sound alone when the user chose that', async () => {
    await savePreset(core, driftOff, true);

    expect(await selectAfterRelaunch()).toEqual({ type: 'default' });
  });
});
