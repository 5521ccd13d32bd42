import fc from 'fast-check';

import { buildSessionAt } from '../../../../test/builders/history';
import { buildUuid } from '../../../../test/builders/records';
import {
  FOREST_HEADER,
  GOODTIME_HEADER,
  INSIGHT_TIMER_HEADER,
  noteArbitrary,
  OWN_HEADER,
  parseCsvLines,
} from '../../../../test/builders/transfer';
import { parseSessionCsv } from '../../../../test/harness/parse-session-csv';
import { describeThrownError } from '../../../../test/harness/transfer-text';
import { incomingSessionSchema } from '../../validation/incoming-session';
import { TransferError } from '../transfer-error';

function buildRow({ id = '', start = '2025-04-20 08:00:30', actualSec = 600, note = '' } = {}) {
  return `${id},focus,${start},,${actualSec},completed,,,${note}`;
}

describe('a file that was saved again', () => {
  const CLEAN_TEXT = `${GOODTIME_HEADER}\n2025-04-20T08:25,25,0,1,,false,false\n2025-04-21T09:50,50,0,,2,false,false\n`;

  test.each([
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['capital letters', CLEAN_TEXT.toUpperCase()],
    ['spaces around the delimiters', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['spaces before quoted fields', CLEAN_TEXT.replace(/[^,\n]+/g, ' "$&"')],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n  \n')],
    ['a title', `sep=,\n"My log; April\n\n${CLEAN_TEXT}`],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['reversed columns', CLEAN_TEXT.replace(/.+/g, (line) => line.split(',').reverse().join())],
    ['translated booleans', CLEAN_TEXT.replaceAll('false', 'FALSCH')],
  ])('gives the same result with %s', (_change, csvText) => {
    expect(parseSessionCsv(csvText)).toMatchObject({
      sessions: [
        { startedAt: '2025-04-20T12:00:00.000Z', actualSec: 1500, label: '1' },
        { startedAt: '2025-04-21T13:00:00.000Z', actualSec: 3000, note: '2' },
      ],
      skippedRows: [],
    });
  });
});

describe('duplicates', () => {
  test('skips a row that repeats an id in another letter case', () => {
    const id = 'abcdef00-0000-4000-8000-000000000001';

    const { skippedRows } = parseCsvLines(
      OWN_HEADER,
      buildRow({ id }),
      buildRow({ id: id.toUpperCase(), actualSec: 900 }),
    );

    expect(skippedRows).toEqual([{ line: 3, reason: 'duplicate-row' }]);
  });

  test('skips a row whose local minute and length are stored from another zone', () => {
    const storedSessions = [buildSessionAt('2025-04-20T08:00+09:00', { actualSec: 600 })];

    const { skippedRows } = parseSessionCsv(`${OWN_HEADER}\n${buildRow()}`, { storedSessions });

    expect(skippedRows).toEqual([{ line: 2, reason: 'already-stored' }]);
  });

  test('skips a row whose instant and length are stored from another zone', () => {
    const storedSessions = [buildSessionAt('2025-04-20T21:00+09:00', { actualSec: 600 })];

    const { skippedRows } = parseSessionCsv(`${OWN_HEADER}\n${buildRow()}`, { storedSessions });

    expect(skippedRows).toEqual([{ line: 2, reason: 'already-stored' }]);
  });

  test('keeps two rows that differ only in their ids', () => {
    const rows = [buildRow({ id: buildUuid() }), buildRow({ id: buildUuid() })];

    expect(parseCsvLines(OWN_HEADER, ...rows).sessions).toHaveLength(2);
  });

  describe('of a Focus row with the time of a stored session', () => {
    const DERIVED_ID = '00000001-0000-8000-8000-000000000258';

    test.each([
      ['keeps an own row beside an own session', buildUuid(), buildUuid(), 'focus', 1],
      ['skips an own row that was imported without its id', buildUuid(), DERIVED_ID, 'focus', 0],
      ['keeps a row without an id beside an own meditation', '', buildUuid(), 'meditate', 1],
      ['skips a row without an id beside an imported meditation', '', DERIVED_ID, 'meditate', 0],
    ] as const)('%s', (_case, rowId, id, mode, expectedCount) => {
      const storedSessions = [
        buildSessionAt('2025-04-20T08:00-04:00', { id, mode, actualSec: 600 }),
      ];
      const csvText = `${OWN_HEADER}\n${buildRow({ id: rowId })}`;

      expect(parseSessionCsv(csvText, { storedSessions }).sessions).toHaveLength(expectedCount);
    });
  });

  test('keeps two rows of one minute that differ in length', () => {
    expect(
      parseCsvLines(OWN_HEADER, buildRow(), buildRow({ actualSec: 601 })).sessions,
    ).toHaveLength(2);
  });
});

test('returns an id in lowercase, as a backup holds it', () => {
  const { sessions } = parseCsvLines(
    OWN_HEADER,
    buildRow({ id: 'ABCDEF00-0000-4000-8000-000000000001' }),
  );

  expect(sessions).toMatchObject([{ id: 'abcdef00-0000-4000-8000-000000000001' }]);
});

test.each([
  [660, []],
  [661, [{ line: 2, reason: 'exceeds-elapsed-time' }]],
])('checks an actualSec of %i against ten minutes from start to end', (actualSec, expected) => {
  const row = `,focus,2025-01-10 10:00,2025-01-10 10:10,${actualSec},completed,,,`;

  expect(parseCsvLines(OWN_HEADER, row).skippedRows).toEqual(expected);
});

test('skips a row that would end in the year 2200', () => {
  const row = buildRow({ id: buildUuid(), start: '2199-12-31 23:55' });

  expect(parseCsvLines(OWN_HEADER, row).skippedRows).toEqual([
    { line: 2, reason: 'unsupported-year' },
  ]);
});

test('skips an exported time of the year 1899 for its year', () => {
  const row = buildRow({ start: '1899-12-31T09:00:00.000+00:00' });

  expect(parseCsvLines(OWN_HEADER, row).skippedRows).toEqual([
    { line: 2, reason: 'unsupported-year' },
  ]);
});

test('reads a dash in endedAt as an empty cell', () => {
  const { sessions } = parseCsvLines(OWN_HEADER, ',focus,2025-04-20 08:00,-,600,completed,,,');

  expect(sessions).toMatchObject([{ endedAt: '2025-04-20T12:10:00.000Z' }]);
});

describe('a row in the future', () => {
  const nowMs = Date.parse('2025-04-20T12:00Z');

  test('is skipped, as when its year is of the Buddhist era', () => {
    const csvText = `${OWN_HEADER}\n${buildRow({ start: '13/3/67 21:10' })}`;

    expect(parseSessionCsv(csvText, { nowMs }).skippedRows).toEqual([
      { line: 2, reason: 'in-future' },
    ]);
  });

  test('is kept when this app logged it', () => {
    const csvText = `${OWN_HEADER}\n${buildRow({ id: buildUuid(1), start: '2026-03-13 21:10' })}`;

    expect(parseSessionCsv(csvText, { nowMs }).sessions).toHaveLength(1);
  });
});

test('counts a title, empty rows and line breaks in notes toward the line number', () => {
  const { skippedRows } = parseCsvLines(
    'My log',
    OWN_HEADER,
    buildRow({ note: '"a\r\nb"' }),
    '',
    'Total',
  );

  expect(skippedRows).toEqual([{ line: 6, reason: 'empty-cell', columnName: 'startedAt' }]);
});

test('reads the rows below a quote that is never closed', () => {
  const result = parseCsvLines(
    OWN_HEADER,
    buildRow({ note: '"open' }),
    buildRow({ actualSec: 700 }),
    buildRow({ actualSec: 800, note: '"a, b"' }),
  );

  expect(result).toMatchObject({
    sessions: [{ actualSec: 700 }, { actualSec: 800, note: 'a, b' }],
    skippedRows: [{ line: 2, reason: 'malformed-quotes' }],
  });
});

test('shortens a long note without splitting an emoji', () => {
  expect(parseCsvLines(OWN_HEADER, buildRow({ note: '🙂'.repeat(600) }))).toMatchObject({
    sessions: [{ note: `${'🙂'.repeat(249)}…` }],
    shortenedNoteCount: 1,
  });
});

test.each([
  ['This file is empty.', ' \n'],
  ['This file has an unknown format.', '2025-04-20,9000\n2025-04-21,600'],
  ['Forest, but its “Is Success” column is missing.', 'Start Time,End Time,Tag,Note,Tree Type'],
  ['The limit is 200,000 rows.', OWN_HEADER + '\nx,'.repeat(200_001)],
  ['The limit is 1,048,576 lines.', OWN_HEADER + '\n'.repeat(1_048_577)],
  ['Line 2 is too long.', `${OWN_HEADER}\n${','.repeat(100_001)}`],
  ['misplaced quotation mark', OWN_HEADER + '\n"a"b'.repeat(30)],
])('rejects a file with the message: %s', (message, csvText) => {
  expect(describeThrownError(() => parseSessionCsv(csvText))).toContain(message);
});

test('arbitrary text gives valid sessions or a named error', () => {
  const fileArbitrary = fc.constantFrom(
    '',
    `${OWN_HEADER}\n${buildUuid(1)},focus,2025-04-20T08:00:00+02:00,2025-04-20T08:10:00+02:00,600,completed,3,9,"a"`,
    `${INSIGHT_TIMER_HEADER}\n04/20/2025 08:00:00,0:10:0,,Yoga`,
    `${FOREST_HEADER}\nSun Apr 20 08:00:00 GMT+02:00 2025,Sun Apr 20 09:00:00 GMT+02:00 2025,a,b,c,True`,
    `${GOODTIME_HEADER}\n45767.35,25,0,a,b,false,false`,
    'date,project,minutes,start,end\n20250420,a,25,23:50,00:20',
    'date,minutes,project\n2025-04-20,25,a',
    'end,duration\n1745136000,1h 5m',
  );
  const insertionArbitrary = fc.oneof(noteArbitrary, fc.stringMatching(/^[\de:./+-]{1,4}$/));

  function tryParseSessions(csvText: string) {
    try {
      return parseSessionCsv(csvText).sessions;
    } catch (error) {
      if (error instanceof TransferError) return [];
      throw error;
    }
  }

  const property = fc.property(
    fileArbitrary,
    fc.nat(190),
    fc.nat(3),
    insertionArbitrary,
    (text, offset, removedCount, insertion) => {
      const sessions = tryParseSessions(
        text.slice(0, offset) + insertion + text.slice(offset + removedCount),
      );

      expect(incomingSessionSchema.array().safeParse(sessions).error).toBeUndefined();
    },
  );
  fc.assert(property, { seed: 503, numRuns: 1500 });
});
