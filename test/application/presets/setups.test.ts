import type { Core } from '../../../src/application/core';
import { adjustSetup, getSetup, selectPreset } from '../../../src/application/presets/setups';
import { startSetup } from '../../../src/application/session/start-session';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { getPresetLabel } from '../../../src/text/presets/preset-names';
import { buildBreathePreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const POMODORO = DEFAULT_PRESETS.focus;

let core: Core;

beforeEach(async () => {
  core = await launchApplication(createFakeServices());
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
  ['meditate', { durationMin: 60 }, 'Short Sit (edited)'],
  ['breathe', { exhale: 8 }, 'Box (edited)'],
  ['breathe', { guidance: 'haptic' }, 'Box'],
  ['breathe', { durationMin: undefined, cycles: 8 }, 'Box (edited)'],
] as const)('a %s session with the changes %j is named %s', async (mode, changes, expectedName) => {
  await adjustSetup(core, mode, changes);

  await startSetup(core, mode);

  expect(getPresetLabel(core.storage.getValue('activeSession')!.preset)).toBe(expectedName);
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
