/** Returns a uniform number in [0, 1), like `Math.random`. */
export type Random = () => number;

export type Range = readonly [start: number, end: number];

export function interpolateLinear(range: Range, fraction: number): number {
  return range[0] + (range[1] - range[0]) * fraction;
}

/** Equal steps of `fraction` give equal ratios, which suits frequencies and amplitudes. */
export function interpolateExponential(range: Range, fraction: number): number {
  return range[0] * (range[1] / range[0]) ** fraction;
}

/** Rises from 0 to 1 as `fraction` does, with zero slope at both ends. */
export function getSmoothStep(fraction: number): number {
  if (fraction <= 0) return 0;
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}

/**
 * Returns a signal in [0, 1] that glides to a new random value about every `meanStepSec`.
 * Call it with increasing times.
 */
export function createSmoothNoise(
  random: Random,
  meanStepSec: number,
): (elapsedSec: number) => number {
  let startValue = 0;
  let endValue = random();
  let startSec = 0;
  let endSec = 0;
  return (elapsedSec) => {
    while (elapsedSec >= endSec) {
      startValue = endValue;
      endValue = random();
      startSec = endSec;
      endSec += meanStepSec * (0.5 + random());
    }
    const fraction = getSmoothStep((elapsedSec - startSec) / (endSec - startSec));
    return startValue + (endValue - startValue) * fraction;
  };
}
