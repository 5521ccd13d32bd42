import fc from 'fast-check';

import {
  actionArbitrary,
  delayMsArbitrary,
  presetArbitrary,
} from '../../../test/builders/arbitraries';
import {
  buildActiveSession,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { MINUTE_MS } from '../time/units';
import type { ActiveSession } from './active-session';
import { applyCommand } from './command';
import { getProgress } from './progress';
import { buildSchedule, findScheduledPhase } from './schedule';

const TWO_ROUNDS = buildActiveSession(buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 }));

function listPhaseMinutes(session: ActiveSession) {
  return buildSchedule(session).map(({ kind, startAtMs, endAtMs }) => [
    kind,
    startAtMs / MINUTE_MS,
    endAtMs / MINUTE_MS,
  ]);
}

test('lists every phase of a new session on the wall clock', () => {
  expect(listPhaseMinutes(buildActiveSession(TWO_ROUNDS.preset, 100 * MINUTE_MS))).toEqual([
    ['work', 100, 125],
    ['break', 125, 130],
    ['work', 130, 155],
  ]);
});

test.each(['pause', 'beginInterruption', 'end'] as const)('is empty after %s', (type) => {
  expect(buildSchedule(applyCommand(TWO_ROUNDS, { type, timestampMs: MINUTE_MS })!)).toEqual([]);
});

test('moves the remaining phases by the length of a pause', () => {
  const pausedSession = applyCommand(TWO_ROUNDS, { type: 'pause', timestampMs: 26 * MINUTE_MS });

  const session = applyCommand(pausedSession, { type: 'resume', timestampMs: 36 * MINUTE_MS })!;

  expect(listPhaseMinutes(session)).toEqual([
    ['break', 35, 40],
    ['work', 40, 65],
  ]);
});

test('omits a skipped break', () => {
  const session = applyCommand(TWO_ROUNDS, { type: 'skipBreak', timestampMs: 26 * MINUTE_MS })!;

  expect(listPhaseMinutes(session)).toEqual([['work', 26, 51]]);
});

test('has one phase for the final break', () => {
  expect(listPhaseMinutes({ ...TWO_ROUNDS, kind: 'finalBreak' })).toEqual([['break', 0, 5]]);
});

test('states how each phase ends', () => {
  const session = buildActiveSession(buildMeditatePreset({ kind: 'open', settleSec: 30 }));

  expect(buildSchedule(session)).toMatchObject([
    { end: 'timed', endAtMs: 30_000 },
    { end: 'open', endAtMs: Infinity },
  ]);
});

const runningSessionArbitrary = fc
  .tuple(presetArbitrary, fc.array(fc.tuple(actionArbitrary, delayMsArbitrary)))
  .map(([preset, steps]) => {
    let session = buildActiveSession(preset);
    let timestampMs = 0;
    for (const [action, delayMs] of steps) {
      timestampMs += delayMs;
      session = applyCommand(session, { ...action, timestampMs })!;
    }
    return session;
  })
  .filter(({ status }) => status === 'running');

test('ends the current phase when the displayed time runs out, after any commands', () => {
  const property = fc.property(runningSessionArbitrary, delayMsArbitrary, (session, delayMs) => {
    const nowMs = session.anchorAtMs + delayMs;
    const { isOver, isWaiting, remainingMs } = getProgress(session, nowMs);

    const phase = findScheduledPhase(buildSchedule(session), nowMs);

    expect(phase?.endAtMs).toBe(isOver || isWaiting ? undefined : nowMs + remainingMs);
  });

  fc.assert(property, { seed: 3, numRuns: 500 });
});
