import { buildSessionAt } from '../../../test/builders/history';
import { buildUuid } from '../../../test/builders/records';
import type { Session } from '../session/session';
import { buildClarityReport } from './clarity-report';
import { dateSessions } from './session-list';

const PRESET_ID = buildUuid();
const MIX_ID = buildUuid();

/** Builds one session for each of `shifts`, at 08:00 in Tokyo. */
function buildSessions(shifts: number[], fields: Partial<Session> = {}) {
  const sessions = shifts.map((shift) =>
    buildSessionAt('2026-06-15T08:00+09:00', { preClarity: 5, postClarity: 5 + shift, ...fields }),
  );
  return dateSessions(sessions, 0);
}

test('averages five sessions by mode, preset, mix and local time of day', () => {
  const sessions = buildSessions([3, 2, 2, 0, -1], { presetId: PRESET_ID, mixId: MIX_ID });
  const average = { sessionCount: 5, averageShift: 1.2 };

  expect(buildClarityReport(sessions)).toEqual({
    byMode: [{ key: 'focus', ...average }],
    byPresetId: [{ key: PRESET_ID, ...average }],
    byMixId: [{ key: MIX_ID, ...average }],
    byDayPeriod: [{ key: 'morning', ...average }],
  });
});

test('has no average when the fifth session lacks a check-in', () => {
  const sessions = [
    ...buildSessions([1, 1, 1, 1]),
    ...buildSessions([1], { preClarity: undefined }),
  ];

  expect(buildClarityReport(sessions).byMode).toEqual([]);
});

test('lists the largest average first', () => {
  const sessions = [
    ...buildSessions([1, 1, 1, 1, 1]),
    ...buildSessions([2, 2, 2, 2, 2], { mode: 'breathe' }),
  ];

  expect(buildClarityReport(sessions).byMode.map(({ key }) => key)).toEqual(['breathe', 'focus']);
});

test('a session without a mix counts as silence only if it has a preset', () => {
  const sessions = [
    ...buildSessions([1, 1, 1, 1, 1], { presetId: PRESET_ID }),
    ...buildSessions([4]),
  ];

  expect(buildClarityReport(sessions).byMixId).toEqual([
    { key: undefined, sessionCount: 5, averageShift: 1 },
  ]);
});
