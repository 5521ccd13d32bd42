import { parseCsvLines } from '../../../../test/builders/transfer';
import { parseSessionCsv } from '../../../../test/harness/parse-session-csv';

const HEADER = 'Timestamp,Date,Minutes';

function parseStarts(...lines: string[]): string[] {
  return parseCsvLines(...lines).sessions.map(({ startedAt }) => startedAt);
}

test.each(['', '-'])('a late entry keeps its date when most dates are "%s"', (emptyDate) => {
  const rows = [
    '4/19/2025 9:00,4/17/2025,30',
    `4/20/2025 9:00,${emptyDate},30`,
    `4/21/2025 9:00,${emptyDate},30`,
  ];

  expect(parseStarts(HEADER, ...rows)).toEqual([
    '2025-04-17T16:00:00.000Z',
    '2025-04-20T13:00:00.000Z',
    '2025-04-21T13:00:00.000Z',
  ]);
});

test.each(['', '4/20/2025'])(
  'a late entry outside the sampled rows keeps its date when the others are "%s"',
  (date) => {
    const rows = Array<string>(51).fill(`4/20/2025 9:00,${date},30`);

    const starts = parseStarts(HEADER, ...rows, '4/21/2025 9:00,4/17/2025,30');

    expect(starts.at(-1)).toBe('2025-04-17T16:00:00.000Z');
  },
);

test('a date with a time replaces the timestamp', () => {
  expect(parseStarts(HEADER, '4/20/2025 18:00,4/20/2025 9:00,30')).toEqual([
    '2025-04-20T13:00:00.000Z',
  ]);
});

test.each([
  [`${HEADER},Start time`, '9:00'],
  [`${HEADER},End time`, '9:30'],
  ['Submitted at,Date,Minutes,Start time', '9:00'],
])('under %s, a row with a time but no date is on the day of its entry', (header, time) => {
  const rows = [`4/19/2025 18:00,4/17/2025,30,${time}`, `4/20/2025 18:00,,30,${time}`];

  expect(parseStarts(header, ...rows)).toEqual([
    '2025-04-17T13:00:00.000Z',
    '2025-04-20T13:00:00.000Z',
  ]);
});

test('equal rows that were entered together are separate sessions', () => {
  const rows = ['9:00:10', '9:00:40', '9:01:10'].map((time) => `4/20/2025 ${time},4/20/2025,25`);

  expect(parseStarts(HEADER, ...rows)).toEqual([
    '2025-04-20T13:00:10.000Z',
    '2025-04-20T13:01:40.000Z',
    '2025-04-20T13:02:10.000Z',
  ]);
});

test('a late entry does not repeat the rows of an earlier import', () => {
  const csvText = `${HEADER}\n4/20/2025 9:00,4/20/2025,30`;
  const storedSessions = parseSessionCsv(csvText).sessions;

  const { sessions } = parseSessionCsv(`${csvText}\n4/22/2025 9:00,4/21/2025,30`, {
    storedSessions,
  });

  expect(sessions).toMatchObject([{ startedAt: '2025-04-21T16:00:00.000Z' }]);
});

test.each(['2025-04-20', '2025-04-21', '2025-04-21 01:00'])(
  'a Unix timestamp is the start beside its local or UTC date %s',
  (date) => {
    expect(parseStarts(HEADER, `1745197200,${date},30`)).toEqual(['2025-04-21T01:00:00.000Z']);
  },
);

test('an optional date that follows the entry is not the date of the session', () => {
  const rows = ['4/19/2025 9:00,5/17/2025,30', '4/20/2025 9:00,,30', '4/21/2025 9:00,,30'];

  expect(parseStarts('Timestamp,Exam date,Minutes', ...rows)[0]).toBe('2025-04-19T13:00:00.000Z');
});

test.each([
  ['Next review date', ['4/25/2025', '4/26/2025', '4/27/2025']],
  ['Course date', ['3/25/2025', '3/25/2025', '3/25/2025']],
  ['Date joined', ['3/25/2025']],
  ['Date of birth', ['3/25/1990', '', '']],
])('%s is not the date of the session', (columnName, dates) => {
  const rows = dates.map((date, index) => `4/2${index}/2025 9:00,${date},30`);

  expect(parseStarts(`Timestamp,${columnName},Minutes`, ...rows)[0]).toBe(
    '2025-04-20T13:00:00.000Z',
  );
});

test('a date can be a day ahead of the time zone of its form', () => {
  expect(parseStarts(HEADER, '4/20/2025 23:00,4/21/2025,30')).toEqual(['2025-04-21T16:00:00.000Z']);
});

test('outside a form, an empty date repeats the one above beside a time of logging', () => {
  const rows = ['4/20/2025,9:00,30,4/22/2025 18:00', ',10:00,30,4/22/2025 18:01'];

  expect(parseStarts('Date,Start,Minutes,Logged at', ...rows)[1]).toBe('2025-04-20T14:00:00.000Z');
});

test('a timestamp that precedes the end is the start, also across midnight', () => {
  const rows = ['2025-04-20 09:00,2025-04-20,09:40,30', '2025-04-20 23:45,2025-04-20,00:15,30'];

  expect(parseStarts('timestamp,date,end,minutes', ...rows)).toEqual([
    '2025-04-20T13:00:00.000Z',
    '2025-04-21T03:45:00.000Z',
  ]);
});

test('the time of a later upload does not replace the timestamp', () => {
  expect(parseStarts('Timestamp,Upload date,Minutes', '4/20/2025 9:00,4/20/2025 18:00,30')).toEqual(
    ['2025-04-20T13:00:00.000Z'],
  );
});

test('a timestamp is the start in a file with only an end', () => {
  const { sessions } = parseCsvLines('timestamp,date,end', '2025-04-20 09:00,2025-04-20,09:30');

  expect(sessions).toMatchObject([{ actualSec: 1800 }]);
});
