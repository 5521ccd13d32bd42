import { getSmoothStep, interpolateLinear, type Range } from './interpolation';

/** Returns a uniform number in [0, 1), like `Math.random`. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. `seed` is a positive whole number. */
export function createSeededRandom(seed: number): Random {
  let state = (seed * MULTIPLIER ** 2) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/**
 * Returns a signal that glides to a new random value in `range` about every `meanStepSec`.
 * Call it with increasing times.
 */
export function createSmoothNoise(
  range: Range,
  meanStepSec: number,
  random: Random,
): (elapsedSec: number) => number {
  let startValue = 0;
  let endValue = interpolateLinear(range, random());
  let startSec = 0;
  let endSec = 0;
  return (elapsedSec) => {
    while (elapsedSec >= endSec) {
      startValue = endValue;
      endValue = interpolateLinear(range, random());
      startSec = endSec;
      endSec += meanStepSec * (0.5 + random());
    }
    const fraction = getSmoothStep((elapsedSec - startSec) / (endSec - startSec));
    return startValue + (endValue - startValue) * fraction;
  };
}
