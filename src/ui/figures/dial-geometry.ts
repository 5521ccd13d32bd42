import { TYPOGRAPHY } from '../theme/tokens';

/** The distance from the edge of a dial to the center line of its ring. */
export const RING_INSET = 20;
const RING_TOUCH_WIDTH = 48;

/** Relative to the top left corner of the dial. */
interface Point {
  x: number;
  y: number;
}

/** Returns the font size of the number in a dial. `ringRatio` is its share of the ring's diameter. */
export function getDialFontSize(dialSize: number, ringRatio: number): number {
  return Math.min((dialSize - 2 * RING_INSET) * ringRatio, TYPOGRAPHY.timer.fontSize);
}

export function isOnRing({ x, y }: Point, dialSize: number): boolean {
  'worklet';
  const center = dialSize / 2;
  const distanceFromRing = Math.hypot(x - center, y - center) - (center - RING_INSET);
  return Math.abs(distanceFromRing) <= RING_TOUCH_WIDTH / 2;
}

/** Returns the shorter rotation from `start` to `end`, from -0.5 to 0.5. Clockwise is positive. */
export function getTurnsBetween(start: Point, end: Point, dialSize: number): number {
  'worklet';
  const center = dialSize / 2;
  const startAngle = Math.atan2(start.y - center, start.x - center);
  const endAngle = Math.atan2(end.y - center, end.x - center);
  const turns = (endAngle - startAngle) / (2 * Math.PI);
  return turns - Math.round(turns);
}

/** Returns the filled part of the ring. A whole number of turns fills it. */
export function getLastTurnFraction(turns: number): number {
  'worklet';
  return turns - Math.ceil(turns) + 1;
}
