import * as fc from 'fast-check';

import { TIMER_ACTIONS } from './action-model';
import { PLANS, type PlanName } from './plans';

// The constants make a step land exactly on a phase end, the 60-second limit or the 90% limit.
const durationSec = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(30, 59, 60, 120, 180, 300) },
  { weight: 4, arbitrary: fc.integer({ min: 2, max: 200 }) },
  { weight: 1, arbitrary: fc.integer({ min: 200, max: 10_000 }) },
);

/** The wall clock jumps by this much just before the step. A jump forward is also a sleep. */
const clockJumpSec = fc.oneof(
  { weight: 6, arbitrary: fc.constant(0) },
  { weight: 6, arbitrary: durationSec },
  { weight: 2, arbitrary: durationSec.map((sec) => -sec) },
  // The limit of a long stop, and a night.
  { weight: 1, arbitrary: fc.constantFrom(21_600, 21_601, 50_000) },
);

const planName = fc.constantFrom(...(Object.keys(PLANS) as PlanName[]));
const sessionIndex = fc.nat(5);

/** The offsets in June, when every sequence takes place. */
export const UTC_OFFSETS_MIN = {
  'America/New_York': -240,
  'America/Los_Angeles': -420,
  'Asia/Kolkata': 330,
  'Pacific/Auckland': 720,
};
const timeZone = fc.constantFrom(
  ...(Object.keys(UTC_OFFSETS_MIN) as (keyof typeof UTC_OFFSETS_MIN)[]),
);

const soundSettings = fc.record({
  phaseBell: fc.constantFrom('bowl', 'tingsha', 'woodblock', 'none'),
  bellVolume: fc.constantFrom(80, 50, 20, 0),
  ringsWhenSilenced: fc.boolean(),
  breathTonesOn: fc.boolean(),
});

function defineStep<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  // A launch makes the most service calls.
  const callCountBeforeKill = fc.oneof(
    { weight: 6, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(type === 'openApp' ? 24 : 7) },
  );
  const arbitrary = fc
    .tuple(fc.record<Fields>(fields), callCountBeforeKill)
    .map(([values, callCount]) => ({ type, ...values, callCountBeforeKill: callCount }));
  return { weight, arbitrary };
}

const phoneVolumeStep = defineStep(4, 'setPhoneVolume', {
  isSilenced: fc.boolean(),
  isMediaMuted: fc.constantFrom(false, false, true),
});
const soundSettingsStep = defineStep(3, 'changeSoundSettings', { changes: soundSettings });

/** Each sequence starts with these, so that few of its phase ends have the default sound. */
export const firstStepsArbitrary = fc.tuple(phoneVolumeStep.arbitrary, soundSettingsStep.arbitrary);

export const stepArbitrary = fc.oneof(
  defineStep(8, 'start', { planName, hasSoundscape: fc.boolean(), clockJumpSec }),
  defineStep(20, 'pressControl', { action: fc.constantFrom(...TIMER_ACTIONS), clockJumpSec }),
  defineStep(12, 'pressWidget', {
    action: fc.constantFrom('start', 'pause', 'resume'),
    clockJumpSec,
  }),
  defineStep(2, 'repeatWidgetCommands', {}),
  defineStep(20, 'advanceTime', { durationSec }),
  defineStep(8, 'openApp', { clockJumpSec }),
  defineStep(4, 'killApp', {}),
  defineStep(10, 'lockPhone', {}),
  defineStep(6, 'beginInterruption', { blocksAudio: fc.boolean() }),
  defineStep(10, 'endInterruption', { isReported: fc.constantFrom(true, true, false) }),
  defineStep(2, 'disconnectHeadphones', {}),
  phoneVolumeStep,
  soundSettingsStep,
  defineStep(2, 'changeTimeZone', { timeZone }),
  defineStep(2, 'failWrites', {}),
  defineStep(2, 'failLoad', { tableName: fc.constantFrom('values', 'mixes', 'sessions') }),
  defineStep(12, 'repairStorage', { trigger: fc.constantFrom('foreground', 'write') }),
  defineStep(4, 'sendWatchSession', { sessionIndex }),
  defineStep(4, 'editSession', { sessionIndex, note: fc.constantFrom('calm', 'tired', '') }),
  defineStep(3, 'deleteSession', { sessionIndex }),
  defineStep(2, 'undoDeletion', {}),
  defineStep(2, 'importCsv', { sessionIndex }),
  defineStep(3, 'createBackup', {}),
  defineStep(4, 'restoreBackup', { mode: fc.constantFrom('merge', 'replace') }),
  defineStep(1, 'deleteAllData', {}),
);

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type StepOf<Type extends Step['type']> = Extract<Step, { type: Type }>;
