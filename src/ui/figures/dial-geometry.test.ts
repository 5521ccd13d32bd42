import { getLastTurnFraction, getTurnsBetween, isOnRing } from './dial-geometry';

const DIAL_SIZE = 200;
const TOP = { x: 100, y: 20 };
const RIGHT = { x: 180, y: 100 };

test.each([
  { point: TOP, expected: true },
  { point: { x: 100, y: 44 }, expected: true },
  { point: { x: 100, y: 100 }, expected: false },
  { point: { x: 0, y: 0 }, expected: false },
])('isOnRing returns $expected for $point', ({ point, expected }) => {
  expect(isOnRing(point, DIAL_SIZE)).toBe(expected);
});

test('measures a clockwise rotation as positive', () => {
  expect(getTurnsBetween(TOP, RIGHT, DIAL_SIZE)).toBeCloseTo(0.25);
});

test('measures a counterclockwise rotation as negative', () => {
  expect(getTurnsBetween(RIGHT, TOP, DIAL_SIZE)).toBeCloseTo(-0.25);
});

test('takes the shorter rotation where the angle wraps around', () => {
  expect(getTurnsBetween({ x: 0, y: 200 }, { x: 0, y: 0 }, DIAL_SIZE)).toBeCloseTo(0.25);
});

test.each([
  [0.25, 0.25],
  [1, 1],
  [1.5, 0.5],
  [3, 1],
])('fills the ring for %d turns to %d', (turns, expected) => {
  expect(getLastTurnFraction(turns)).toBe(expected);
});
