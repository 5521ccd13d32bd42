import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { formatDay } from '../../text/time/format-day';
import { buildSessionList, dateSessions, type SessionListItem } from './session-list';

function formatItems(items: SessionListItem[]) {
  return items.map((item) =>
    item.type === 'day' ? formatDay(item.day, 'iso') : item.session.note,
  );
}

test('lists the sessions newest first, under their days', () => {
  const sessions = [
    buildSessionAt('2026-06-15T07:00Z', { note: 'second' }),
    buildSessionAt('2026-06-12T07:00Z', { note: 'first' }),
    buildSessionAt('2026-06-15T19:00Z', { note: 'third' }),
  ];

  const items = buildSessionList(dateSessions(sessions, 0));

  expect(formatItems(items)).toEqual(['2026-06-15', 'third', 'second', '2026-06-12', 'first']);
});

test('lists a day once when travel returns to it', () => {
  const sessions = [
    buildSessionAt('2026-06-14T09:00+12:00', { note: 'Auckland' }),
    buildSessionAt('2026-06-15T06:00+12:00', { note: 'airport' }),
    buildSessionAt('2026-06-14T21:00-10:00', { note: 'Honolulu' }),
  ];

  const items = buildSessionList(dateSessions(sessions, 0));

  expect(formatItems(items)).toEqual([
    '2026-06-15',
    'airport',
    '2026-06-14',
    'Honolulu',
    'Auckland',
  ]);
});

test("a day's heading sums only its completed sessions", () => {
  const sessions = [
    buildSessionAt('2026-06-15T07:00Z', { actualSec: 600 }),
    buildSessionAt('2026-06-15T19:00Z', { status: 'abandoned' }),
  ];

  expect(buildSessionList(dateSessions(sessions, 0))[0]).toMatchObject({ completedSec: 600 });
});

test("a list that ends within a day has that day's whole total", () => {
  const sessions = [
    buildSessionAt('2026-06-14T07:00Z'),
    buildSessionAt('2026-06-15T07:00Z', { actualSec: 600 }),
    buildSessionAt('2026-06-15T19:00Z', { actualSec: 60 }),
  ];

  expect(buildSessionList(dateSessions(sessions, 0), 1)).toEqual([
    { type: 'day', day: parseDay('2026-06-15'), completedSec: 660 },
    { type: 'session', session: sessions[2] },
  ]);
});
