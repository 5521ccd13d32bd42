import { buildSession, buildUuid } from '../../../test/builders/records';
import type { Session } from '../../domain/session/session';
import { listSessionDifferences, sortSessionChanges } from './session-differences';

function buildChange(fields: Partial<Session>, startedAt = '2026-06-15T13:00:00.000Z') {
  const before = buildSession({ startedAt });
  return { before, after: { ...before, ...fields } };
}

test.each<[Partial<Session>, string, string, string]>([
  [{ note: 'Calm' }, 'Note', 'None', '“Calm”'],
  [{ status: 'abandoned' }, 'Status', 'Completed', 'Abandoned'],
  [{ postClarity: 8 }, 'Clarity after', 'None', '8'],
  [{ startedAt: '2026-06-14T13:00:00Z' }, 'Start', 'Jun 15, 2026, 13:00', 'Jun 14, 2026, 13:00'],
])('describes the change %j', (fields, label, before, after) => {
  expect(listSessionDifferences(buildChange(fields), true)).toEqual([{ label, before, after }]);
});

test('sorts a changed note first, then the newest sessions', () => {
  const oldChange = buildChange({ presetId: buildUuid() }, '2025-01-01T09:00:00Z');
  const newChange = buildChange({ presetId: buildUuid() }, '2026-01-01T09:00:00Z');
  const noteChange = buildChange({ note: 'Calm' }, '2024-01-01T09:00:00Z');

  expect(sortSessionChanges([oldChange, newChange, noteChange])).toEqual([
    noteChange,
    newChange,
    oldChange,
  ]);
});
