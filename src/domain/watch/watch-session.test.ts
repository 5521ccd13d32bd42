import { buildWatchMessage } from '../../../test/builders/watch';
import sessionVectors from '../../../test/vectors/watch-sessions.json';
import { parseWatchSession } from './watch-session';

test.each(Object.entries(sessionVectors))(
  'accepts the %s session that Swift encodes',
  (_name, { json, record }) => {
    expect(parseWatchSession(json)).toEqual(record);
  },
);

test('ignores a field that a newer watch app adds', () => {
  const { json } = buildWatchMessage({ heartRate: 60 });

  expect(parseWatchSession(json)).not.toHaveProperty('heartRate');
});

test('rejects truncated JSON', () => {
  expect(() => parseWatchSession('{"id":')).toThrow('JSON');
});

test.each([
  { fields: { id: 'first' }, expected: 'Invalid GUID' },
  { fields: { mode: 'meditate' }, expected: 'mode' },
  { fields: { status: 'discarded' }, expected: 'status' },
  { fields: { utcOffsetMin: 2000 }, expected: 'utcOffsetMin' },
  { fields: { utcOffsetMin: 1080 }, expected: 'invalid-utc-offset' },
  { fields: { endedAtMs: Date.UTC(9999, 0) }, expected: 'unsupported-year' },
  { fields: { plannedSec: undefined }, expected: 'plannedSec' },
  { fields: { startedAtMs: -1 }, expected: 'startedAtMs' },
  { fields: { endedAtMs: 1e15 }, expected: 'unsupported-year' },
  { fields: { endedAtMs: 0 }, expected: 'exceeds the time from startedAtMs to endedAtMs' },
  { fields: { actualSec: 3001 }, expected: 'actualSec exceeds plannedSec' },
  { fields: { actualSec: 2699 }, expected: 'status does not follow' },
  { fields: { actualSec: 59, status: 'abandoned' }, expected: 'status does not follow' },
])('rejects a session with $fields', ({ fields, expected }) => {
  expect(() => parseWatchSession(buildWatchMessage(fields).json)).toThrow(expected);
});
