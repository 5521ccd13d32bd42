export type Range = readonly [start: number, end: number];

export function interpolateLinear(range: Range, fraction: number): number {
  return range[0] + (range[1] - range[0]) * fraction;
}

/** Equal steps of `fraction` give equal ratios, which suits frequencies and amplitudes. */
export function interpolateExponential(range: Range, fraction: number): number {
  return range[0] * (range[1] / range[0]) ** fraction;
}

/** The values of `contour` are evenly spaced over `fraction` from 0 to 1. */
export function interpolateContour(contour: number[], fraction: number): number {
  const position = fraction * (contour.length - 1);
  const index = Math.floor(position);
  return interpolateLinear([contour[index] ?? 0, contour[index + 1] ?? 0], position - index);
}

/** Rises from 0 to 1 as `fraction` does, with zero slope at both ends, and then stays at 1. */
export function getSmoothStep(fraction: number): number {
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}
