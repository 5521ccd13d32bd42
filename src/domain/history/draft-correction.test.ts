import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { FakeClock, START_MS } from '../../../test/fakes/fake-clock';
import type { Session } from '../session/session';
import { convertToDraft, getDraftCorrection } from './draft-correction';
import type { SessionDraft } from './manual-session';

const SESSION = buildSessionAt('2026-06-15T07:00-04:00', { actualSec: 1537 });

function editInNewYork(session: Session, changes: Partial<SessionDraft>) {
  const clock = new FakeClock();
  clock.setTimeZone('America/New_York');
  return getDraftCorrection(session, { ...convertToDraft(session), ...changes }, START_MS, clock);
}

test('a new mode leaves the start and the length alone', () => {
  expect(editInNewYork(SESSION, { mode: 'breathe' }).correction).toEqual({ mode: 'breathe' });
});

test('a date in winter takes the winter offset', () => {
  expect(editInNewYork(SESSION, { day: parseDay('2026-01-15') }).correction).toEqual({
    startedAt: '2026-01-15T12:00:00.000Z',
    utcOffsetMin: -300,
  });
});

test('a session from Tokyo is edited in Tokyo time', () => {
  const session = buildSessionAt('2026-06-10T07:00+09:00');

  expect(editInNewYork(session, { minuteOfDay: 10 * 60 }).correction).toEqual({
    startedAt: '2026-06-10T01:00:00.000Z',
    utcOffsetMin: 540,
  });
});

test('a length that ends in the future is an error', () => {
  expect(editInNewYork(SESSION, { durationMin: 121 }).errors.minuteOfDay).toBe('endsInFuture');
});

test('an empty length corrects nothing', () => {
  expect(editInNewYork(SESSION, { durationMin: NaN }).correction).toEqual({});
});

test('a session of over 12 hours can be moved', () => {
  const session = buildSessionAt('2026-06-10T07:00-04:00', { actualSec: 50_000 });

  expect(editInNewYork(session, { minuteOfDay: 0 }).errors).toEqual({});
});

test('a session in the future can take a note', () => {
  const session = buildSessionAt('2026-06-20T07:00-04:00');

  expect(editInNewYork(session, { note: 'Calm' }).errors).toEqual({});
});
