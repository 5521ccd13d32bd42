import fc from 'fast-check';

import { breathePresetArbitrary } from '../../../test/builders/arbitraries';
import { BUILT_IN_PRESETS } from '../presets/built-in-presets';
import { buildBreathLoop, getBreatheDurationMs, getBreathStep } from './breath-steps';

function findPattern(name: string) {
  return BUILT_IN_PRESETS.filter((preset) => preset.mode === 'breathe').find(
    (preset) => preset.name === name,
  )!;
}

test.each([
  ['Box', 'inhale 4, hold 4, exhale 4, hold 4'],
  ['4-7-8 Relax', 'inhale 4, hold 7, exhale 8'],
  ['Physiological Sigh', 'inhale 2, secondInhale 1, exhale 6'],
  ['Coherent Resonance', 'inhale 5.5, exhale 5.5'],
])('%s is %s', (name, expectedSteps) => {
  const { steps } = buildBreathLoop(findPattern(name));

  expect(
    steps.map(({ kind, startMs, endMs }) => `${kind} ${(endMs - startMs) / 1000}`).join(', '),
  ).toBe(expectedSteps);
});

test.each([
  ['Box', '0 to 1, 1 to 1, 1 to 0, 0 to 0'],
  ['Physiological Sigh', '0 to 0.75, 0.75 to 1, 1 to 0'],
])('the steps of %s take the fullness from %s', (name, expectedRanges) => {
  const { steps } = buildBreathLoop(findPattern(name));

  expect(
    steps.map(({ startFullness, endFullness }) => `${startFullness} to ${endFullness}`).join(', '),
  ).toBe(expectedRanges);
});

test.each([
  [0, 0, 2000],
  [10, 30_000, 1700],
  [20, 55_500, 1400],
  [30, 76_500, 2000],
])(
  'cyclic alertness starts breath %i at %i ms with an inhale of %i ms',
  (breathIndex, startMs, inhaleMs) => {
    const step = getBreathStep(buildBreathLoop(findPattern('Cyclic Alertness')), startMs);

    expect(step).toMatchObject({ kind: 'inhale', breathIndex, startMs, endMs: startMs + inhaleMs });
  },
);

test('rounds one minute of box breathing up to four breaths', () => {
  expect(getBreatheDurationMs({ ...findPattern('Box'), durationMin: 1 })).toBe(64_000);
});

test('adds up cycles that end in the middle of an accelerating pattern', () => {
  expect(getBreatheDurationMs({ ...findPattern('Cyclic Alertness'), cycles: 11 })).toBe(32_550);
});

test('ends any pattern with the breath that reaches the chosen minutes', () => {
  fc.assert(
    fc.property(breathePresetArbitrary, (preset) => {
      const loop = buildBreathLoop(preset);
      const durationMs = getBreatheDurationMs(preset);
      const lastBreathIndex = getBreathStep(loop, preset.durationMin! * 60_000 - 1).breathIndex;

      expect(getBreathStep(loop, durationMs)).toMatchObject({
        kind: 'inhale',
        startMs: durationMs,
        breathIndex: lastBreathIndex + 1,
      });
    }),
    { seed: 3 },
  );
});
