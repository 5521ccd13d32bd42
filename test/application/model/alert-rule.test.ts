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

test('a locked phone gives one alert at each phase end, with any sound settings and volume', async () => {
  const result = fc.assert(
    fc.asyncProperty(fc.tuple(...STEP_TYPES.map(createStepArbitrary)), async (steps) => {
      const simulation = new Simulation();
      for (const step of steps) await runStep(simulation, step);
    }),
    { seed: 9, numRuns: 200, unbiased: true, includeErrorInReport: true },
  );

  await expect(result).resolves.toBeUndefined();
}, 60_000);
