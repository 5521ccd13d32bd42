import { stepValue } from './value-range';

const RANGE = { min: 0, max: 300, step: 5 };

test.each([
  { value: 10, direction: 1, expected: 15 },
  { value: 10, direction: -1, expected: 5 },
  { value: 12, direction: 1, expected: 15 },
  { value: 12, direction: -1, expected: 10 },
  { value: 300, direction: 1, expected: 300 },
  { value: 999, direction: -1, expected: 300 },
  { value: NaN, direction: 1, expected: 0 },
] as const)(
  'steps $value in direction $direction to $expected',
  ({ value, direction, expected }) => {
    expect(stepValue(value, direction, RANGE)).toBe(expected);
  },
);
