import fc from 'fast-check';

import {
  buildActiveSession,
  buildBreathePreset,
  buildFocusPreset,
} from '../../../test/builders/records';
import { buildWidgetSession, buildWidgetSnapshot } from './widget-snapshot';

test('names the preset instead of the round when there is one round', () => {
  const lastPreset = buildFocusPreset({ name: 'Sprint', cycles: 1 });

  expect(buildWidgetSnapshot({ lastPreset }).lastPlan?.phases[0]?.detail).toBe('Sprint');
});

test('does not count the final break for the streak', () => {
  const finalBreak = { ...buildActiveSession(buildFocusPreset()), kind: 'finalBreak' as const };

  expect(buildWidgetSession(finalBreak).plan.countsForStreak).toBe(false);
});

test('replaces an unpaired surrogate in a name', () => {
  const lastPreset = buildFocusPreset({ name: 'Tea \uD83C' });

  expect(buildWidgetSnapshot({ lastPreset }).lastPlan?.name).toBe('Tea \uFFFD');
});

test('keeps a surrogate pair in a name', () => {
  const lastPreset = buildFocusPreset({ name: '🍅' });

  expect(buildWidgetSnapshot({ lastPreset }).lastPlan?.name).toBe('🍅');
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
      const endMs = buildWidgetSnapshot({ lastPreset }).lastPlan?.phases[0]?.endMs;

      expect(Number.isInteger(endMs)).toBe(true);
    }),
    { seed: 7 },
  );
});
