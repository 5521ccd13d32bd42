import { buildFocusPreset, buildMeditatePreset } from '../../../test/builders/records';
import { MINUTE_MS } from '../time/units';
import { buildFinalBreakTimeline, buildTimeline } from './timeline';

test('ends a focus session with its last work block', () => {
  const timeline = buildTimeline(buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 }));

  expect(timeline.map(({ kind, endMs }) => [kind, endMs / MINUTE_MS])).toEqual([
    ['work', 25],
    ['break', 30],
    ['work', 55],
  ]);
});

test('replaces every fourth break with the long break', () => {
  const timeline = buildTimeline(buildFocusPreset({ cycles: 9, longBreakMin: 20 }));

  expect(timeline.filter(({ kind }) => kind === 'longBreak')).toMatchObject([
    { round: 4, durationMs: 20 * MINUTE_MS },
    { round: 8, durationMs: 20 * MINUTE_MS },
  ]);
});

test('makes the final break long after a fourth round', () => {
  const timeline = buildFinalBreakTimeline(buildFocusPreset({ cycles: 4, longBreakMin: 20 }), {});

  expect(timeline).toMatchObject([{ kind: 'longBreak', endMs: 20 * MINUTE_MS }]);
});

test('makes the final break short after open-ended focus', () => {
  const preset = buildFocusPreset({ isOpenEnded: true, cycles: 4, longBreakMin: 20 });

  expect(buildFinalBreakTimeline(preset, {})).toMatchObject([{ kind: 'break' }]);
});

test('puts the settle-in before the meditation', () => {
  const timeline = buildTimeline(buildMeditatePreset({ settleSec: 30, durationMin: 10 }));

  expect(timeline).toMatchObject([
    { kind: 'settle', endMs: 30_000 },
    { kind: 'meditate', endMs: 630_000 },
  ]);
});

test('gives an open-ended meditation no end', () => {
  expect(buildTimeline(buildMeditatePreset({ kind: 'open' }))).toMatchObject([{ endMs: Infinity }]);
});
