import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { arePresetsEqual, convertBreatheLength, limitInterval } from './preset-changes';

describe('limitInterval', () => {
  test('shortens the interval to the length of a countdown', () => {
    const preset = buildMeditatePreset({ durationMin: 3, intervalMin: 5 });

    expect(limitInterval(preset)).toMatchObject({ intervalMin: 3 });
  });

  test('keeps the interval of an open-ended meditation', () => {
    const preset = buildMeditatePreset({ kind: 'open', durationMin: 3, intervalMin: 5 });

    expect(limitInterval(preset)).toMatchObject({ intervalMin: 5 });
  });
});

describe('convertBreatheLength', () => {
  test('converts 5 minutes of 16-second breaths to 19 cycles', () => {
    const preset = buildBreathePreset({ durationMin: 5 });

    expect(convertBreatheLength(preset, 'cycles')).toStrictEqual({
      cycles: 19,
      durationMin: undefined,
    });
  });

  test('converts 19 cycles of 16 seconds back to 5 minutes', () => {
    const preset = buildBreathePreset({ durationMin: undefined, cycles: 19 });

    expect(convertBreatheLength(preset, 'minutes')).toStrictEqual({
      cycles: undefined,
      durationMin: 5,
    });
  });

  test('returns at least 1 minute', () => {
    const preset = buildBreathePreset({ durationMin: undefined, cycles: 1 });

    expect(convertBreatheLength(preset, 'minutes').durationMin).toBe(1);
  });

  test('returns at most 180 cycles', () => {
    const preset = buildBreathePreset({ durationMin: 60 });

    expect(convertBreatheLength(preset, 'cycles').cycles).toBe(180);
  });
});

test.each([
  { changes: { order: 3, updatedAt: '2026-02-01T00:00:00.000Z' }, expected: true },
  { changes: { longBreakMin: undefined }, expected: true },
  { changes: { longBreakMin: 15 }, expected: false },
  { changes: { workMin: 26 }, expected: false },
])('arePresetsEqual returns $expected after $changes', ({ changes, expected }) => {
  const preset = buildFocusPreset();

  expect(arePresetsEqual(preset, { ...preset, ...changes })).toBe(expected);
});
