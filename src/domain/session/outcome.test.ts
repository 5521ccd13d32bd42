import { getOutcome } from './outcome';

test.each([
  [59, 60, 'discarded'],
  [60, 60, 'completed'],
  [60, 1500, 'abandoned'],
  [1349, 1500, 'abandoned'],
  [1350, 1500, 'completed'],
  [59, undefined, 'discarded'],
  [60, undefined, 'completed'],
])('%i s of a plan of %s s is %s', (actualSec, plannedSec, expectedOutcome) => {
  expect(getOutcome(actualSec, plannedSec)).toBe(expectedOutcome);
});
