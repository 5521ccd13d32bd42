import * as fc from 'fast-check';

import { runStep } from './run-step';
import { Simulation } from './simulation';
import { firstStepsArbitrary, stepArbitrary, type Step } from './steps';

// A long run: MODEL_SEQUENCE_COUNT=10000 npx jest --selectProjects unit --testPathPattern model.test
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 9);
const MAX_SEQUENCE_MS = 1000;

const WITHOUT_KILL = { callCountBeforeKill: Infinity };
const OPEN_APP: Step = { type: 'openApp', clockJumpSec: 0, ...WITHOUT_KILL };

/** A last launch shows that what was on screen was also in the database. */
const FINAL_STEPS: Step[] = [
  { type: 'killApp', ...WITHOUT_KILL },
  { type: 'repairStorage', trigger: 'foreground', ...WITHOUT_KILL },
  OPEN_APP,
];

test(
  'the timer, the history, the notifications and the alerts match the model after every step',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

    const result = fc.assert(
      fc.asyncProperty(firstStepsArbitrary, stepsArbitrary, async (firstSteps, steps) => {
        const simulation = new Simulation();
        for (const step of [OPEN_APP, ...firstSteps, ...steps, ...FINAL_STEPS])
          await runStep(simulation, step);
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true, includeErrorInReport: true },
    );

    await expect(result).resolves.toBeUndefined();
  },
  SEQUENCE_COUNT * MAX_SEQUENCE_MS,
);
