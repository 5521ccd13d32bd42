import type { Core } from '../../../src/application/core';
import {
  createPresetDraft,
  deletePreset,
  movePreset,
  savePreset,
} from '../../../src/application/presets/presets';
import { adjustSetup, getSetup } from '../../../src/application/presets/setups';
import { getModeMix, setModeMix } from '../../../src/application/sound/mixes';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { listPresets } from '../../../src/domain/presets/preset-order';
import { BUILT_IN_MIXES } from '../../../src/domain/sound/built-in-mixes';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const POMODORO = DEFAULT_PRESETS.focus;
const STUDY_RAIN = BUILT_IN_MIXES[0]!;
const UNSAVED_MIX = buildMix({ name: 'Unsaved', ambience: { kind: 'wind', vol: 10 } });

let core: Core;

beforeEach(async () => {
  core = await launchApplication(createFakeServices());
});

function listFocusNames() {
  return listPresets(core.storage.getRecords('presets'), 'focus').map(({ name }) => name);
}

describe('a new preset', () => {
  test('is listed last', async () => {
    await savePreset(core, buildFocusPreset({ name: 'Writing', order: 0 }));

    expect(listFocusNames()).toEqual(['Pomodoro', 'Long Focus', 'Deep Work', 'Writing']);
  });

  test('is selected', async () => {
    await savePreset(core, buildFocusPreset({ name: 'Writing' }));

    expect(getSetup(core, 'focus').preset.name).toBe('Writing');
  });

  test('is rejected with a value out of range', async () => {
    await expect(savePreset(core, buildFocusPreset({ workMin: 181 }))).rejects.toThrow('workMin');
  });

  test('starts as a custom copy of the setup', async () => {
    await adjustSetup(core, 'focus', { workMin: 40 });

    expect(createPresetDraft(core, 'focus')).toMatchObject({ workMin: 40, builtIn: false });
  });

  test('names the saved mix that is in the mixer', async () => {
    await setModeMix(core, 'focus', STUDY_RAIN);

    expect(createPresetDraft(core, 'focus').mixId).toBe(STUDY_RAIN.id);
  });
});

describe('editing a preset', () => {
  test('updates the setup when it is selected', async () => {
    await adjustSetup(core, 'focus', { workMin: 40 });

    await savePreset(core, { ...POMODORO, workMin: 30 });

    expect(getSetup(core, 'focus').preset).toMatchObject({ workMin: 30 });
  });

  test('keeps the setup when another one is selected', async () => {
    await savePreset(core, buildFocusPreset({ workMin: 45 }));

    await savePreset(core, { ...POMODORO, workMin: 30 });

    expect(getSetup(core, 'focus').preset).toMatchObject({ workMin: 45 });
  });

  test('sets updatedAt to the current time', async () => {
    await savePreset(core, POMODORO);

    const { updatedAt } = core.storage.getRecord('presets', POMODORO.id)!;
    expect(Date.parse(updatedAt)).toBe(core.services.clock.getNowMs());
  });

  test('plays the mix that it now names', async () => {
    await setModeMix(core, 'focus', UNSAVED_MIX);

    await savePreset(core, { ...POMODORO, mixId: STUDY_RAIN.id });

    expect(getModeMix(core, 'focus').name).toBe('Study Rain');
  });
});

test('deleting the selected preset selects the first one', async () => {
  const preset = buildFocusPreset();
  await savePreset(core, preset);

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
