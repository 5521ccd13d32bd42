import { parseCsvLines } from '../../../../test/builders/transfer';
import { parseSessionCsv } from '../../../../test/harness/parse-session-csv';
import { describeThrownError } from '../../../../test/harness/transfer-text';
import { describeSkipReason } from '../../../text/transfer/describe-skip-reason';

const HEADER = 'date,start,end,minutes';

test('a given mapping replaces the suggestion', () => {
  const { sessions } = parseSessionCsv('a,b,c,minutes\n2025-04-20 09:00,2,Piano,30', {
    mapping: {
      columns: { start: 'a', length: 'b', note: 'c' },
      lengthUnit: 'hours',
      mode: 'breathe',
    },
  });

  expect(sessions).toMatchObject([{ mode: 'breathe', actualSec: 7200, note: 'Piano' }]);
});

test('the second of two columns with one name can be mapped', () => {
  const { sessions } = parseSessionCsv('date,time,time\n2025-04-20,09:00,09:10', {
    mapping: { columns: { start: 'date', startTime: 'time', end: 'time #3' }, mode: 'focus' },
  });

  expect(sessions).toMatchObject([{ actualSec: 600 }]);
});

test('a length wins over the time from start to end', () => {
  expect(parseCsvLines(HEADER, '2025-04-20,09:00,09:40,25').sessions).toMatchObject([
    { actualSec: 1500, endedAt: '2025-04-20T13:40:00.000Z' },
  ]);
});

test('a row without a length takes the time from start to end', () => {
  const { sessions } = parseCsvLines(HEADER, '2025-04-20,09:00,09:40,', '2025-04-21,09:00,,25');

  expect(sessions).toMatchObject([{ actualSec: 2400 }, { actualSec: 1500 }]);
});

test.each([
  ['completed', 'false', 'abandoned'],
  ['isCompleted', '0', 'abandoned'],
  ['Status', 'Cancelled', 'abandoned'],
  ['completed', 'N', 'abandoned'],
  ['Abgeschlossen', 'Nein', 'abandoned'],
  ['完了', 'いいえ', 'abandoned'],
  ['Status', 'Abgebrochen', 'abandoned'],
  ['Estado', 'Cancelada', 'abandoned'],
  ['状態', '中断', 'abandoned'],
  ['completed', 'true', 'completed'],
  ['completed', '', 'completed'],
  ['tasks completed', '0', 'completed'],
  ['Status', 'Done', 'completed'],
])('a row whose %s is "%s" is %s', (columnName, value, status) => {
  const { sessions } = parseCsvLines(`date,minutes,${columnName}`, `2025-04-20,25,${value}`);

  expect(sessions).toMatchObject([{ status }]);
});

test('asks for the order of an ambiguous date without a time', () => {
  expect(describeThrownError(() => parseCsvLines('date,minutes', '3/4/2025,25'))).toContain(
    'could have the day first',
  );
});

test.each([
  ['A break', '2025-04-21,09:00,09:05,Short Break'],
  ['A total of other rows', 'Total,,,'],
  ['“date” is not a date', 'April,,,'],
  ['“start” is not a time of day', '2025-04-21,morning,09:05,Work'],
  ['No start time or no end time', '2025-04-21,09:00,,Work'],
  ['Shorter than 1 minute', '2025-04-21,09:00,09:00,Work'],
  ['Duplicate of an earlier row', '2025-04-20,09:00,09:25,Work'],
])('skips a mapped row with the reason: %s', (reason, row) => {
  const { skippedRows } = parseCsvLines('date,start,end,type', '2025-04-20,09:00,09:25,Work', row);

  expect(skippedRows.map(describeSkipReason)).toEqual([reason]);
});

test.each([
  ['break-row', 'isBreak', 'true'],
  ['break-row', 'Activity type', 'Break'],
  ['break-row', 'Session', 'LONG_BREAK'],
  ['break-row', 'Tätigkeit', 'Pause'],
  ['break-row', 'Asignatura', 'Descanso'],
  ['break-row', '科目', '休憩'],
  ['total-row', 'Task', 'Daily total'],
  ['total-row', 'Fach', 'Summe'],
])('skips a %s whose %s is %s', (reason, columnName, value) => {
  const { skippedRows } = parseCsvLines(`date,minutes,${columnName}`, `2025-04-20,25,${value}`);

  expect(skippedRows).toEqual([{ line: 2, reason }]);
});

test.each([
  ['Task', 'Break down the plan'],
  ['Notes', 'Rest'],
  ['isBreak', 'false'],
])('imports a row whose %s is %s', (columnName, value) => {
  const { sessions } = parseCsvLines(`date,minutes,${columnName}`, `2025-04-20,25,${value}`);

  expect(sessions).toHaveLength(1);
});

test('skips a length that is over an hour longer than the time from start to end', () => {
  const { skippedRows } = parseCsvLines('date,start,end,length', '2025-04-20,9:00,9:20,1:21:30');

  expect(skippedRows).toEqual([{ line: 2, reason: 'exceeds-elapsed-time' }]);
});

test('a dash is no label', () => {
  const [session] = parseCsvLines('date,minutes,project', '2025-04-20,25,-').sessions;

  expect(session).not.toHaveProperty('label');
});

describe('two rows with one date and length but no time', () => {
  const CSV_TEXT = 'date,minutes\n2025-04-20,25\n2025-04-20,25';

  test('are two sessions, a minute apart', () => {
    expect(parseSessionCsv(CSV_TEXT).sessions).toMatchObject([
      { startedAt: '2025-04-20T16:00:00.000Z' },
      { startedAt: '2025-04-20T16:01:00.000Z' },
    ]);
  });

  test('are both duplicates in a second import', () => {
    const storedSessions = parseSessionCsv(CSV_TEXT).sessions;

    expect(parseSessionCsv(CSV_TEXT, { storedSessions }).sessions).toEqual([]);
  });
});

describe('after the import of a log without times', () => {
  const LOG = 'date,minutes,subject\n2025-04-20,25,Piano\n2025-04-20,25,Latin';

  test.each([
    ['another label', 'date,minutes,subject\n2025-04-20,25,Algebra'],
    ['no label', 'date,minutes\n2025-04-20,25'],
    ['another mode', 'date,meditation minutes,subject\n2025-04-20,25,Piano'],
  ])('a row with the same date and length but %s is new', (_case, csvText) => {
    const storedSessions = parseSessionCsv(LOG).sessions;

    expect(parseSessionCsv(csvText, { storedSessions }).sessions).toHaveLength(1);
  });

  test('its rows are duplicates in another order and letter case', () => {
    const storedSessions = parseSessionCsv(LOG).sessions;
    const csvText = 'date,minutes,subject\n2025-04-20,25,LATIN\n2025-04-20,25,piano';

    expect(parseSessionCsv(csvText, { storedSessions }).sessions).toEqual([]);
  });

  test('its rows are duplicates of their relabelled sessions', () => {
    const storedSessions = parseSessionCsv(LOG).sessions.map((session) => ({
      ...session,
      label: 'School',
    }));

    expect(parseSessionCsv(LOG, { storedSessions }).sessions).toEqual([]);
  });
});

test('a row with a start time and no date takes the date above it', () => {
  const { sessions } = parseCsvLines(HEADER, '2025-04-20,09:00,09:25,25', ',10:00,10:25,25');

  expect(sessions[1]?.startedAt).toBe('2025-04-20T14:00:00.000Z');
});

test('a sum without a date or a time is skipped', () => {
  const { skippedRows } = parseCsvLines(HEADER, '2025-04-20,09:00,09:25,25', ',,,25');

  expect(skippedRows).toEqual([{ line: 3, reason: 'empty-cell', columnName: 'date' }]);
});
