import { describeGoalProgress } from './describe-totals';

test.each([
  [0, '0 min of 4 h today'],
  [6059, '1 h 40 min of 4 h today'],
  [18_000, '5 h of 4 h today'],
  [undefined, 'Goal of 4 h today'],
])('describes %s completed seconds as "%s"', (completedSec, expected) => {
  expect(describeGoalProgress(240, completedSec)).toBe(expected);
});
