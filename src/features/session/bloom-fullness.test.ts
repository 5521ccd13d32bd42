import { buildBreathLoop } from '../../domain/breath/breath-steps';
import { getBloomFullness, getStepFraction } from './bloom-fullness';

test.each([
  [0, 0],
  [2000, 0.5],
  [4000, 1],
  [8000, 1],
  [10_000, 0.5],
  [12_000, 0],
  [16_000, 0],
  [18_000, 0.5],
])('after %i ms of box breathing the fullness is %d', (elapsedMs, expectedFullness) => {
  const loop = buildBreathLoop({ inhale: 4, hold1: 4, exhale: 4, hold2: 4 });

  expect(getBloomFullness(loop, elapsedMs)).toBeCloseTo(expectedFullness);
});

test('leaves room for the second inhale of a sigh', () => {
  const loop = buildBreathLoop({ inhale: 2, secondInhale: 1, hold1: 0, exhale: 6, hold2: 0 });

  expect(getBloomFullness(loop, 2000)).toBe(0.75);
});

test.each([
  [4000, 0],
  [7500, 0.5],
  [13_000, 0.25],
])('after %i ms of 4-7-8 the elapsed part of the step is %d', (elapsedMs, expectedFraction) => {
  const loop = buildBreathLoop({ inhale: 4, hold1: 7, exhale: 8, hold2: 0 });

  expect(getStepFraction(loop, elapsedMs)).toBe(expectedFraction);
});
