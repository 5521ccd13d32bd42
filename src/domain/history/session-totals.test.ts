import fc from 'fast-check';

import { reorderedHistoryArbitrary } from '../../../test/builders/history';
import { buildSession } from '../../../test/builders/records';
import { sumSessions, sumSessionsByMode } from './session-totals';

test('leaves an abandoned session out of the count and the time', () => {
  const sessions = [buildSession({ actualSec: 600 }), buildSession({ status: 'abandoned' })];

  expect(sumSessions(sessions)).toMatchObject({ completedCount: 1, completedSec: 600 });
});

test('averages the clarity shift of the sessions that have both check-ins', () => {
  const sessions = [
    buildSession({ preClarity: 3, postClarity: 7 }),
    buildSession({ preClarity: 6, postClarity: 5 }),
    buildSession({ postClarity: 10 }),
  ];

  expect(sumSessions(sessions).averageClarityShift).toBe(1.5);
});

test('has no average for a mode without check-ins', () => {
  const sessions = [buildSession({ mode: 'breathe', preClarity: 3, postClarity: 7 })];

  expect(sumSessionsByMode(sessions)).toMatchObject({
    focus: { averageClarityShift: undefined },
    breathe: { averageClarityShift: 4 },
  });
});

test('the order of the sessions changes no total', () => {
  fc.assert(
    fc.property(reorderedHistoryArbitrary, ([sessions, reorderedSessions]) => {
      expect(sumSessionsByMode(reorderedSessions)).toEqual(sumSessionsByMode(sessions));
    }),
    { seed: 1 },
  );
});
