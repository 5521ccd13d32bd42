import { formatTotalDuration } from './format-total-duration';

test.each([
  [0, '0 min'],
  [119, '1 min'],
  [359_999, '99 h 59 min'],
  [3_603_540, '1,000 h'],
])('%i seconds read "%s"', (totalSec, expected) => {
  expect(formatTotalDuration(totalSec)).toBe(expected);
});
