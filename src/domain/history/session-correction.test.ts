import fc from 'fast-check';

import { buildSessionAt, sessionArbitrary } from '../../../test/builders/history';
import { incomingSessionSchema } from '../validation/incoming-session';
import { applyCorrection } from './session-correction';

const NOW_MS = Date.parse('2026-06-15T12:00Z');
// 25 minutes of practice and a pause of 5.
const SESSION = buildSessionAt('2026-06-15T09:00Z', {
  endedAt: '2026-06-15T09:30:00.000Z',
  actualSec: 1500,
  plannedSec: 1500,
});
const ABANDONED_SESSION = { ...SESSION, status: 'abandoned', plannedSec: 3000 } as const;

test('a longer length moves the end and keeps the pause', () => {
  expect(applyCorrection(SESSION, { actualSec: 2400 }, NOW_MS)).toMatchObject({
    startedAt: '2026-06-15T09:00:00.000Z',
    endedAt: '2026-06-15T09:45:00.000Z',
  });
});

test('a length that would end in the future moves the start back', () => {
  const nowMs = Date.parse('2026-06-15T09:31Z');

  expect(applyCorrection(SESSION, { actualSec: 2400 }, nowMs)).toMatchObject({
    startedAt: '2026-06-15T08:51:00.000Z',
    endedAt: '2026-06-15T09:31:00.000Z',
  });
});

test('a new start moves the end with it', () => {
  const { endedAt } = applyCorrection(SESSION, { startedAt: '2026-06-14T07:00:00.000Z' }, NOW_MS);

  expect(endedAt).toBe('2026-06-14T07:30:00.000Z');
});

test('a shortened session stays completed, with a shortened plan', () => {
  expect(applyCorrection(SESSION, { actualSec: 600 }, NOW_MS)).toMatchObject({
    status: 'completed',
    plannedSec: 600,
  });
});

test.each([
  [2640, 'abandoned'],
  [2700, 'completed'],
])('an abandoned session corrected to %i of 3000 s is %s', (actualSec, expectedStatus) => {
  expect(applyCorrection(ABANDONED_SESSION, { actualSec }, NOW_MS).status).toBe(expectedStatus);
});

test('keeping an abandoned session changes only its status and its plan', () => {
  expect(applyCorrection(ABANDONED_SESSION, { isKept: true }, NOW_MS)).toEqual(SESSION);
});

test('a new mode removes the preset', () => {
  const session = { ...SESSION, presetId: SESSION.id };

  expect(applyCorrection(session, { mode: 'meditate' }, NOW_MS).presetId).toBeUndefined();
});

test('a second correction keeps the original values', () => {
  const correctedSession = applyCorrection(SESSION, { actualSec: 600 }, NOW_MS);

  const { original } = applyCorrection(correctedSession, { mode: 'breathe' }, NOW_MS);

  expect(original).toMatchObject({ mode: 'focus', actualSec: 1500 });
});

test('any corrected length gives an importable session that has ended', () => {
  fc.assert(
    fc.property(
      sessionArbitrary,
      fc.integer({ min: 60, max: 43_200 }),
      fc.nat(7_200_000),
      (session, actualSec, delayMs) => {
        const nowMs = Date.parse(session.endedAt) + delayMs;

        const { endedAt } = incomingSessionSchema.parse(
          applyCorrection(session, { actualSec }, nowMs),
        );

        expect(Date.parse(endedAt)).toBeLessThanOrEqual(nowMs);
      },
    ),
  );
});
