import { buildFocusPreset, buildMeditatePreset } from '../../../test/builders/records';
import type { FocusPreset } from '../../domain/presets/preset';
import { describePlan } from './describe-plan';

const NINE_O_CLOCK = {
  nowMs: Date.parse('2026-06-15T09:00Z'),
  timeZone: { getUtcOffsetMin: () => 0 },
  uses24HourClock: true,
};

test.each<[Partial<FocusPreset>, string]>([
  [{ cycles: 4 }, '4 rounds · ends 10:55'],
  [{ cycles: 4, waitsBetweenPhases: true }, '4 rounds · ends ≈ 10:55'],
  [{ cycles: 1, waitsBetweenPhases: true }, '1 round · ends 09:25'],
])('describes 25 and 5 minutes with %j as "%s"', (fields, expected) => {
  const preset = buildFocusPreset({ workMin: 25, breakMin: 5, ...fields });

  expect(describePlan(preset, NINE_O_CLOCK)).toBe(expected);
});

test('includes the settle-in in the end time', () => {
  const preset = buildMeditatePreset({ durationMin: 10, settleSec: 120 });

  expect(describePlan(preset, NINE_O_CLOCK)).toBe('Ends 09:12');
});

test.each([buildFocusPreset({ isOpenEnded: true }), buildMeditatePreset({ kind: 'open' })])(
  'has no end time for open-ended $mode',
  (preset) => {
    expect(describePlan(preset, NINE_O_CLOCK)).toBe('Ends when you are ready');
  },
);

test('uses the UTC offset at the end of the session', () => {
  const getUtcOffsetMin = (timestampMs: number) => (timestampMs > NINE_O_CLOCK.nowMs ? 60 : 0);
  const preset = buildMeditatePreset({ durationMin: 10, settleSec: 0 });

  expect(describePlan(preset, { ...NINE_O_CLOCK, timeZone: { getUtcOffsetMin } })).toBe(
    'Ends 10:10',
  );
});
