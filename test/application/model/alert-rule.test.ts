import * as fc from 'fast-check';

import { runStep } from './run-step';
import { Simulation } from './simulation';
import { stepArbitrary, type Step } from './steps';

// Steps in random order seldom reach a phase end with both a sound setting and the volume changed.
const STEP_TYPES = [
  'openApp',
  'changeSoundSettings',
  'setPhoneVolume',
  'start',
  'lockPhone',
  'advanceTime',
  'beginInterruption',
  'advanceTime',
  'endInterruption',
  'advanceTime',
] as const;

/** Generates the steps of one `type` during which the app is not killed. */
function createStepArbitrary(type: Step['type']) {
  return stepArbitrary.filter(
    (step) => step.type === type && step.callCountBeforeKill === Infinity,
  );
}

async function runSteps(steps: Step[]) {
  const simulation = new Simulation();
  for (const step of steps) await runStep(simulation, step);
}

test('a locked phone gives one alert at each phase end, with any sound settings and volume', async () => {
  const result = fc.assert(
    fc.asyncProperty(fc.tuple(...STEP_TYPES.map(createStepArbitrary)), runSteps),
    { seed: 9, numRuns: 200, unbiased: true, includeErrorInReport: true },
  );

  await expect(result).resolves.toBeUndefined();
}, 60_000);

test('a kill, an interruption or a volume change in the seconds around a bell loses no alert', async () => {
  const createWaitArbitrary = (min: number, max: number) =>
    fc.record({
      type: fc.constant('advanceTime'),
      durationSec: fc.integer({ min, max }),
      callCountBeforeKill: fc.oneof(fc.constant(Infinity), fc.nat(20)),
    });
  const faultArbitrary = fc.oneof(
    ...(['killApp', 'beginInterruption', 'setPhoneVolume', 'lockPhone'] as const).map(
      createStepArbitrary,
    ),
    fc.constant<Step>({ type: 'openApp', clockJumpSec: 0, callCountBeforeKill: Infinity }),
  );
  const stepsArbitrary = fc.tuple(
    createStepArbitrary('openApp'),
    createStepArbitrary('changeSoundSettings'),
    // The first phase of both plans lasts 60 seconds, and that of `finalBreak` is also its last.
    fc.record({
      type: fc.constant('start'),
      planName: fc.constantFrom('twoRounds', 'finalBreak'),
      hasSoundscape: fc.boolean(),
      clockJumpSec: fc.constant(0),
      callCountBeforeKill: fc.constant(Infinity),
    }),
    createWaitArbitrary(47, 60),
    faultArbitrary,
    createWaitArbitrary(0, 6),
    faultArbitrary,
    createWaitArbitrary(20, 30),
  );

  const result = fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: 9,
    numRuns: 200,
    unbiased: true,
    includeErrorInReport: true,
  });

  await expect(result).resolves.toBeUndefined();
}, 60_000);
