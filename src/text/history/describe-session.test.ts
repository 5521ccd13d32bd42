import { formatClarityShift } from './describe-session';

test.each([
  [2, '+2'],
  [1.666, '+1.7'],
  [-1.5, '−1.5'],
  [-0.04, '0'],
])('a shift of %d reads "%s"', (clarityShift, expected) => {
  expect(formatClarityShift(clarityShift)).toBe(expected);
});
