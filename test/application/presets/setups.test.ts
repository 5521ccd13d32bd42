import type { Core } from '../../../src/application/core';
import { adjustSetup, getSetup, selectPreset } from '../../../src/application/presets/setups';
import { startSetup } from '../../../src/application/session/start-session';
import { getModeMix, setModeMix } from '../../../src/application/sound/mixes';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { BUILT_IN_MIXES } from '../../../src/domain/sound/built-in-mixes';
import { buildBreathePreset, buildFocusPreset, buildMix } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const POMODORO = DEFAULT_PRESETS.focus;
const STUDY_RAIN = BUILT_IN_MIXES[0]!;
const UNSAVED_MIX = buildMix({ name: 'Unsaved', ambience: { kind: 'wind', vol: 10 } });

let core: Core;

beforeEach(async () => {
  core = await launchApplication(createFakeServices());
});

describe('selecting a preset', () => {
  test('plays the mix that it names', async () => {
    await setModeMix(core, 'focus', UNSAVED_MIX);

    await selectPreset(core, buildFocusPreset({ mixId: STUDY_RAIN.id }));

    expect(getModeMix(core, 'focus').name).toBe('Study Rain');
  });

  test('keeps the mix in the mixer when it names none', async () => {
    await setModeMix(core, 'focus', UNSAVED_MIX);

    await selectPreset(core, buildFocusPreset());

    expect(getModeMix(core, 'focus').name).toBe('Unsaved');
  });
});

test.each([
  ['built-in', DEFAULT_PRESETS.breathe, 'haptic'],
  ['custom', buildBreathePreset({ builtIn: false, guidance: 'visual' }), 'visual'],
])('selecting a %s pattern in haptic mode sets the guidance', async (_kind, preset, guidance) => {
  await adjustSetup(core, 'breathe', { guidance: 'haptic' });

  await selectPreset(core, preset);

  expect(getSetup(core, 'breathe').preset).toMatchObject({ guidance });
});

test.each([
  ['meditate', {}, 'Short Sit'],
  ['meditate', { durationMin: 60 }, 'Custom'],
  ['breathe', { exhale: 8 }, 'Custom'],
  ['breathe', { guidance: 'haptic' }, 'Box'],
  ['breathe', { durationMin: undefined, cycles: 8 }, 'Box'],
] as const)('a %s session with the changes %j is named %s', async (mode, changes, expectedName) => {
  await adjustSetup(core, mode, changes);

  await startSetup(core, mode);

  expect(core.storage.getValue('activeSession')?.preset.name).toBe(expectedName);
});

test('two concurrent adjustments both apply', async () => {
  await Promise.all([
    adjustSetup(core, 'focus', { workMin: 40 }),
    adjustSetup(core, 'focus', { cycles: 2 }),
  ]);

  expect(getSetup(core, 'focus').preset).toMatchObject({ workMin: 40, cycles: 2 });
});

test('adjusting the setup keeps the stored preset', async () => {
  await adjustSetup(core, 'focus', { workMin: 40 });

  expect(core.storage.getRecord('presets', POMODORO.id)).toMatchObject({ workMin: 25 });
});
