import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { buildSession } from '../../../test/builders/records';
import type { Session } from '../session/session';
import { searchSessions, type SessionSearch } from './search-sessions';

function findSessions(sessions: Session[], search: Partial<SessionSearch>) {
  const results = searchSessions(sessions, { mode: 'all', query: '', ...search }, 0);
  return results.map(({ session }) => session);
}

test.each([
  ['seance', { note: 'Une Séance calme' }],
  ['SÉANCE', { note: 'seance' }],
  ['strasse', { note: 'Straße' }],
  ['lodz', { note: 'Łódź' }],
  ['isik', { note: 'Işık' }],
  ['ΟΔΟΣ', { note: 'οδόστρωμα' }],
  ["didn't", { note: 'Didn’t sleep' }],
  ['静か', { note: '静かな朝' }],
  ['c++ (', { note: 'C++ (templates)' }],
  ['resume', { label: 'Résumé' }],
  [' draft  thesis ', { label: 'Thesis', note: 'Second\ndraft' }],
])('"%s" finds only %j', (query, fields) => {
  const session = buildSession(fields);

  expect(findSessions([buildSession({ note: 'A draft' }), session], { query })).toEqual([session]);
});

test('a blank query finds a session without text', () => {
  expect(findSessions([buildSession()], { query: ' ' })).toHaveLength(1);
});

test('the mode filter limits the matches', () => {
  const sessions = [
    buildSession({ note: 'calm' }),
    buildSession({ note: 'calm', mode: 'breathe' }),
  ];

  expect(findSessions(sessions, { query: 'calm', mode: 'breathe' })).toEqual([sessions[1]]);
});

test('lastDay keeps its own day and the earlier ones', () => {
  const sessions = ['2026-06-13T07:00Z', '2026-06-14T23:59Z', '2026-06-15T00:00Z'].map((start) =>
    buildSessionAt(start),
  );

  expect(findSessions(sessions, { lastDay: parseDay('2026-06-14') })).toEqual(sessions.slice(0, 2));
});
