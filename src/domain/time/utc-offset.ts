/** Returns a zone's offset from UTC at `timestampMs`. East is positive. */
export type GetUtcOffsetMin = (timestampMs: number) => number;

export function getSystemUtcOffsetMin(timestampMs: number): number {
  // Subtraction gives 0 in UTC, where negation would give -0.
  return 0 - Math.round(new Date(timestampMs).getTimezoneOffset());
}
