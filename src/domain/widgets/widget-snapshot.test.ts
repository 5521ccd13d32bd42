import fc from 'fast-check';

import {
  buildActiveSession,
  buildBreathePreset,
  buildFocusPreset,
} from '../../../test/builders/records';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { buildRecentStreaks, getCurrentStreak } from '../history/streak';
import { DAY_MS, HOUR_MS } from '../time/units';
import { findCurrentEntry } from './widget-entry';
import { buildWidgetSnapshot, listWidgetEntries } from './widget-snapshot';

test('names the preset instead of the round when there is one round', () => {
  const lastPreset = buildFocusPreset({ name: 'Sprint', cycles: 1 });

  expect(buildWidgetSnapshot({ lastPreset }, WIDGET_TEXT).lastPlan?.phases[0]?.detail).toBe(
    'Sprint',
  );
});

test('does not count the final break for the streak', () => {
  const finalBreak = { ...buildActiveSession(buildFocusPreset()), kind: 'finalBreak' as const };

  const { session } = buildWidgetSnapshot({ activeSession: finalBreak }, WIDGET_TEXT);

  expect(session?.plan.countsForStreak).toBe(false);
});

test('replaces an unpaired surrogate in a name', () => {
  const lastPreset = buildFocusPreset({ name: 'Tea \uD83C' });

  expect(buildWidgetSnapshot({ lastPreset }, WIDGET_TEXT).lastPlan?.name).toBe('Tea \uFFFD');
});

test('keeps a surrogate pair in a name', () => {
  const lastPreset = buildFocusPreset({ name: '🍅' });

  expect(buildWidgetSnapshot({ lastPreset }, WIDGET_TEXT).lastPlan?.name).toBe('🍅');
});

test('gives every breath pattern a length in whole milliseconds, which Swift decodes as Int64', () => {
  const breathSec = fc.integer({ min: 1, max: 40 }).map((halfSeconds) => halfSeconds / 2);
  const fields = fc.record({
    inhale: breathSec,
    exhale: breathSec,
    durationMin: fc.integer({ min: 1, max: 60 }),
  });

  fc.assert(
    fc.property(fields, (pattern) => {
      const lastPreset = buildBreathePreset({ ...pattern, accelerates: true });
      const endMs = buildWidgetSnapshot({ lastPreset }, WIDGET_TEXT).lastPlan?.phases[0]?.endMs;

      expect(Number.isInteger(endMs)).toBe(true);
    }),
    { seed: 7 },
  );
});

test('shows the streak that the app shows, on any later day', () => {
  const practiceDays = fc.subarray([3, 4, 5, 6, 7, 8, 9, 10, 11]);

  fc.assert(
    fc.property(practiceDays, fc.integer({ min: 10, max: 14 }), (days, today) => {
      const dailySeconds = new Map(days.map((day) => [day, 60]));
      const streakHistory = buildRecentStreaks(dailySeconds, 0);
      const snapshot = buildWidgetSnapshot(
        { lastPreset: buildFocusPreset(), streakHistory },
        WIDGET_TEXT,
      );
      const entry = findCurrentEntry(
        listWidgetEntries(snapshot, 10 * DAY_MS, 0, WIDGET_TEXT),
        today * DAY_MS,
      );
      const dayCount = getCurrentStreak(dailySeconds, today);

      expect(entry?.detail).toBe(dayCount > 0 ? `${dayCount}-day streak` : 'Ready');
    }),
    { seed: 7 },
  );
});

test('lets a streak lapse at local midnight', () => {
  const streakHistory = buildRecentStreaks(new Map([[9, 60]]), 0);
  const snapshot = buildWidgetSnapshot(
    { lastPreset: buildFocusPreset(), streakHistory },
    WIDGET_TEXT,
  );

  expect(listWidgetEntries(snapshot, 10 * DAY_MS + 12 * HOUR_MS, -240, WIDGET_TEXT)).toMatchObject([
    { detail: '1-day streak', expiresAtMs: 11 * DAY_MS + 4 * HOUR_MS },
    { detail: 'Ready' },
  ]);
});
