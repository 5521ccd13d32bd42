import fc from 'fast-check';

import { sessionArbitrary } from '../../../test/builders/history';
import { buildSession, buildUuid } from '../../../test/builders/records';
import { noteArbitrary } from '../../../test/builders/transfer';
import { parseSessionCsv } from '../../../test/harness/parse-session-csv';
import { formatSessionCsv } from './format-session-csv';

function formatNoteField(note: string) {
  return formatSessionCsv([buildSession({ note })])
    .split('completed,,,')[1]
    ?.slice(0, -2);
}

test('writes the nine columns with CRLF line ends', () => {
  const session = buildSession({ id: buildUuid(7), preClarity: 4, postClarity: 8, note: 'Calm' });

  expect(formatSessionCsv([session])).toBe(
    'id,mode,startedAt,endedAt,actualSec,status,preClarity,postClarity,note\r\n' +
      '00000000-0000-4000-8000-000000000007,focus,2026-06-15T13:00:00.000+00:00,' +
      '2026-06-15T13:25:00.000+00:00,1500,completed,4,8,Calm\r\n',
  );
});

test.each([
  [345, '2026-06-15T18:45:00.000+05:45'],
  [-150, '2026-06-15T10:30:00.000-02:30'],
])('writes times at the offset %i of the session', (utcOffsetMin, expected) => {
  expect(formatSessionCsv([buildSession({ utcOffsetMin })])).toContain(expected);
});

test.each([
  ['Slow, "deep"', '"Slow, ""deep"""'],
  ['one\ntwo', '"one\ntwo"'],
  ['tab\t', '"tab\t"'],
])('quotes the note %j', (note, expected) => {
  expect(formatNoteField(note)).toBe(expected);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', ' =1', "'=1"])(
  'prefixes the formula %j with an apostrophe',
  (note) => {
    expect(formatNoteField(note)).toBe(`'${note}`);
  },
);

test('adds no prefix to a note that only starts with an apostrophe', () => {
  expect(formatNoteField("'tis calm")).toBe("'tis calm");
});

test('any notes survive export and import', () => {
  const property = fc.property(noteArbitrary, noteArbitrary, (...notes) => {
    const sessions = notes.map((note, index) => buildSession({ note, actualSec: 60 + index }));

    const imported = parseSessionCsv(formatSessionCsv(sessions));

    expect(imported.sessions.map(({ note }) => note)).toEqual(notes);
  });
  fc.assert(property, { seed: 501, numRuns: 1000 });
});

test('every column of any session survives export and import', () => {
  const property = fc.property(sessionArbitrary, (session) => {
    const { sessions } = parseSessionCsv(formatSessionCsv([session]));

    expect(sessions).toEqual([{ ...session, updatedAt: undefined }]);
  });
  fc.assert(property, { seed: 502 });
});
