import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { formatDay } from './format-day';
import { buildSessionList, type SessionListItem } from './session-list';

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

  const items = buildSessionList(sessions, { mode: 'all' }, 0);

  expect(formatItems(items)).toEqual(['2026-06-15', 'third', 'second', '2026-06-12', 'first']);
});

test('a mode filter also removes the days without that mode', () => {
  const sessions = [
    buildSessionAt('2026-06-15T07:00Z', { mode: 'focus' }),
    buildSessionAt('2026-06-12T07:00Z', { mode: 'breathe', note: 'box' }),
  ];

  expect(formatItems(buildSessionList(sessions, { mode: 'breathe' }, 0))).toEqual([
    '2026-06-12',
    'box',
  ]);
});

test('lists a day once when travel returns to it', () => {
  const sessions = [
    buildSessionAt('2026-06-14T09:00+12:00', { note: 'Auckland' }),
    buildSessionAt('2026-06-15T06:00+12:00', { note: 'airport' }),
    buildSessionAt('2026-06-14T21:00-10:00', { note: 'Honolulu' }),
  ];

  const items = buildSessionList(sessions, { mode: 'all' }, 0);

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

  expect(buildSessionList(sessions, { mode: 'all' }, 0)[0]).toMatchObject({ completedSec: 600 });
});

test('a date filter keeps its own day and the earlier ones', () => {
  const sessions = [
    buildSessionAt('2026-06-13T07:00Z', { note: 'before' }),
    buildSessionAt('2026-06-14T23:59Z', { note: 'on' }),
    buildSessionAt('2026-06-15T00:00Z', { note: 'after' }),
  ];

  const items = buildSessionList(sessions, { mode: 'all', lastDay: parseDay('2026-06-14') }, 0);

  expect(formatItems(items)).toEqual(['2026-06-14', 'on', '2026-06-13', 'before']);
});
