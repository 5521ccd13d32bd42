import {
  buildActiveSession,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import type { ActiveSession } from '../session/active-session';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { planSound, type PlannerInput, type PlannerState } from './sound-planner';

const MEDITATION = buildActiveSession(buildMeditatePreset({ durationMin: 1 }));
const SILENT_FOCUS = buildActiveSession(buildFocusPreset({ workMin: 1, cycles: 2 }));
const DEFAULTS = { settings: DEFAULT_SETTINGS, nowMs: 0, isForeground: false, isDeviceHeld: false };

/** Plans once for each of `inputs`, and returns the bell times of the last plan. */
function planBellTimesMs(session: ActiveSession, ...inputs: Partial<PlannerInput>[]) {
  let state: PlannerState = {};
  let timesMs: number[] = [];
  for (const input of inputs) {
    const sound = planSound(state, { ...DEFAULTS, session, ...input });
    state = sound.state;
    timesMs = sound.plan.bellCues.map(({ startMs }) => startMs);
  }
  return timesMs;
}

test('delays the start bell until a recent start is first planned', () => {
  expect(planBellTimesMs(MEDITATION, { nowMs: 4000 })).toEqual([4000, 60_000]);
});

test('keeps the time of the start bell while the device is held', () => {
  const timesMs = planBellTimesMs(MEDITATION, { nowMs: 4000 }, { nowMs: 5000, isDeviceHeld: true });

  expect(timesMs).toEqual([4000, 60_000]);
});

test('starts no sound in the background ten seconds after a command', () => {
  expect(planBellTimesMs(MEDITATION, { nowMs: 10_000 })).toEqual([]);
});

test('skips past bells when it opens the device again', () => {
  expect(planBellTimesMs(MEDITATION, {}, { nowMs: 1000, isForeground: true })).toEqual([60_000]);
});

test.each([
  [47_999, []],
  [48_000, [60_000]],
  [57_000, [60_000]],
  [57_001, []],
])(
  'silent focus that enters the foreground at %i ms has the bells %j',
  (nowMs, expectedTimesMs) => {
    expect(planBellTimesMs(SILENT_FOCUS, { nowMs, isForeground: true })).toEqual(expectedTimesMs);
  },
);

test.each([
  [57_000, []],
  [57_001, [60_000]],
])(
  'silent focus that enters the background at %i ms has the bells %j',
  (nowMs, expectedTimesMs) => {
    const timesMs = planBellTimesMs(
      SILENT_FOCUS,
      { nowMs: 50_000, isForeground: true },
      { nowMs, isDeviceHeld: true },
    );

    expect(timesMs).toEqual(expectedTimesMs);
  },
);
