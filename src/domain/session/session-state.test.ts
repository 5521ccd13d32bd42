import fc from 'fast-check';

import { actionArbitrary, presetArbitrary } from '../../../test/builders/arbitraries';
import {
  buildActiveSession,
  buildFocusPreset,
  SESSION_CONTEXT,
} from '../../../test/builders/records';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getProgress } from './progress';
import { advanceState, runCommand, type SessionState } from './session-state';

/** The result of a session that starts at 0, and whose commands have timestamps in any order. */
const generateResult = (actions: typeof actionArbitrary) =>
  fc
    .tuple(
      presetArbitrary,
      fc.array(fc.tuple(actions, fc.integer({ min: -HOUR_MS, max: HOUR_MS }))),
    )
    .map(([preset, steps]) => {
      let state: SessionState = { activeSession: buildActiveSession(preset), events: [] };
      for (const [action, timestampMs] of steps)
        state = runCommand(state, { ...action, timestampMs }, SESSION_CONTEXT);
      const { events } = runCommand(state, { type: 'end', timestampMs: 0 }, SESSION_CONTEXT);
      return events.find((event) => event.type === 'finished')!.result;
    });

test('keeps the actualSec of an unextended session within its plan however the wall clock moves', () => {
  const actions = actionArbitrary.filter(({ type }) => type !== 'extend' && type !== 'keepWorking');

  fc.assert(
    fc.property(generateResult(actions), ({ actualSec, plannedSec = Infinity }) => {
      expect(actualSec).toBeGreaterThanOrEqual(0);
      expect(actualSec).toBeLessThanOrEqual(plannedSec);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ends at least actualSec after the start however the wall clock moves', () => {
  fc.assert(
    fc.property(generateResult(actionArbitrary), ({ actualSec, endedAtMs }) => {
      expect(endedAtMs).toBeGreaterThanOrEqual(actualSec * 1000);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('keeps counting down after the wall clock is set back', () => {
  const state = {
    activeSession: buildActiveSession(buildFocusPreset({ workMin: 25 })),
    events: [],
  };

  const { activeSession } = advanceState(state, -HOUR_MS);

  expect(getProgress(activeSession!, -HOUR_MS + MINUTE_MS).remainingMs).toBe(24 * MINUTE_MS);
});
