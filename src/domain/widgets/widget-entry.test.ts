import fc from 'fast-check';

import { buildActiveSession, buildFocusPreset } from '../../../test/builders/records';
import { getCurrentStreak } from '../history/streak';
import { applyCommand } from '../session/apply-command';
import { getProgress } from '../session/progress';
import { PHASE_LABELS } from '../session/timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { listWidgetEntries, type WidgetEntry } from './widget-entry';
import { buildWidgetSnapshot } from './widget-snapshot';

const preset = buildFocusPreset({ workMin: 25, breakMin: 10, longBreakMin: 20, cycles: 12 });

/** The rule by which Kotlin chooses an entry. */
function findEntry(entries: WidgetEntry[], nowMs: number) {
  return entries.find(({ expiresAtMs = Infinity }) => expiresAtMs > nowMs);
}

test('shows the phase and the time left that the app shows, at any time after any commands', () => {
  const step = fc.record({
    type: fc.constantFrom('pause', 'resume', 'skipBreak', 'extend'),
    delayMs: fc.nat(20 * MINUTE_MS),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), fc.nat(2 * HOUR_MS), (steps, laterMs) => {
      let session = buildActiveSession(preset);
      let timestampMs = 0;
      for (const { type, delayMs } of [...steps, { type: 'resume', delayMs: 0 } as const]) {
        timestampMs += delayMs;
        session = applyCommand(session, { type, timestampMs })!;
      }
      const snapshot = buildWidgetSnapshot({ activeSession: session });
      const nowMs = timestampMs + laterMs;
      const { phase, remainingMs } = getProgress(session, nowMs);

      expect(findEntry(listWidgetEntries(snapshot, timestampMs, 0), nowMs)).toMatchObject({
        title: PHASE_LABELS[phase.kind],
        clockEndsAtMs: nowMs + remainingMs,
      });
    }),
    { seed: 7 },
  );
});

test('shows the streak that the app shows, on any later day', () => {
  const practiceDays = fc.subarray([3, 4, 5, 6, 7, 8, 9, 10, 11]);

  fc.assert(
    fc.property(practiceDays, fc.integer({ min: 10, max: 14 }), (days, today) => {
      const dailySeconds = new Map(days.map((day) => [day, 60]));
      const history = { dailySeconds, dayStartHour: 0 };
      const snapshot = buildWidgetSnapshot({ lastPreset: preset, history });
      const entry = findEntry(listWidgetEntries(snapshot, 10 * DAY_MS, 0), today * DAY_MS);
      const dayCount = getCurrentStreak(dailySeconds, today);

      expect(entry?.detail).toBe(dayCount > 0 ? `${dayCount}-day streak` : 'Ready');
    }),
    { seed: 7 },
  );
});

test('lets a streak lapse at local midnight', () => {
  const history = { dailySeconds: new Map([[9, 60]]), dayStartHour: 0 };
  const snapshot = buildWidgetSnapshot({ lastPreset: preset, history });

  expect(listWidgetEntries(snapshot, 10 * DAY_MS + 12 * HOUR_MS, -240)).toMatchObject([
    { detail: '1-day streak', expiresAtMs: 11 * DAY_MS + 4 * HOUR_MS },
    { detail: 'Ready' },
  ]);
});
