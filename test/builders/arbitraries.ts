import * as fc from 'fast-check';

import type { Preset } from '../../src/domain/presets/preset';
import type { SessionAction } from '../../src/domain/session/command';
import { buildBreathePreset, buildFocusPreset, buildMeditatePreset } from './records';

function generateHalfSeconds(minSec: number) {
  return fc.integer({ min: minSec * 2, max: 40 }).map((halfSecondCount) => halfSecondCount / 2);
}

const focusPresetArbitrary = fc
  .record({
    workMin: fc.integer({ min: 1, max: 8 }),
    breakMin: fc.integer({ min: 1, max: 4 }),
    longBreakMin: fc.option(fc.integer({ min: 1, max: 9 }), { nil: undefined }),
    cycles: fc.integer({ min: 1, max: 12 }),
    waitsBetweenPhases: fc.constantFrom(undefined, true),
    isOpenEnded: fc.constantFrom(undefined, undefined, undefined, true),
  })
  .map(buildFocusPreset);

const meditatePresetArbitrary = fc
  .record({
    kind: fc.constantFrom('countdown', 'open'),
    durationMin: fc.integer({ min: 1, max: 20 }),
    settleSec: fc.integer({ min: 0, max: 300 }),
    fadeSec: fc.constantFrom(0, 300),
  })
  .map(buildMeditatePreset);

export const breathePresetArbitrary = fc
  .record({
    inhale: generateHalfSeconds(0.5),
    secondInhale: fc.constantFrom(undefined, 1),
    hold1: generateHalfSeconds(0),
    exhale: generateHalfSeconds(0.5),
    hold2: generateHalfSeconds(0),
    accelerates: fc.boolean(),
    durationMin: fc.integer({ min: 1, max: 10 }),
  })
  .map(buildBreathePreset);

export const presetArbitrary: fc.Arbitrary<Preset> = fc.oneof(
  focusPresetArbitrary,
  meditatePresetArbitrary,
  breathePresetArbitrary,
);

/** Ending is rare, so that most sequences run for a while. */
export const actionArbitrary: fc.Arbitrary<SessionAction> = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.record({
      type: fc.constantFrom('pause', 'resume', 'skipBreak', 'extend', 'keepWorking', 'takeBreak'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('end', 'endAndKeep', 'discard') }) },
);

/** Whole minutes land exactly on phase ends. */
export const delayMsArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 300_000 }),
  fc.integer({ min: 0, max: 8 }).map((minuteCount) => minuteCount * 60_000),
);
