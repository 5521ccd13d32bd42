import fc from 'fast-check';

import { historyArbitrary, sessionArbitrary } from '../../../../test/builders/history';
import { buildSession, buildUuid } from '../../../../test/builders/records';
import { noteArbitrary } from '../../../../test/builders/transfer';
import { parseSessionCsv } from '../../../../test/harness/parse-session-csv';
import type { Session } from '../../session/session';
import { DAY_MS } from '../../time/units';
import { clampSessionTimes, incomingSessionSchema } from '../../validation/incoming-session';
import { formatSessionCsv } from '../../../../test/harness/format-session-csv';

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

test('any notes round-trip through export and import', () => {
  const property = fc.property(noteArbitrary, noteArbitrary, (...notes) => {
    const sessions = notes.map((note, index) => buildSession({ note, actualSec: 60 + index }));

    const parsedCsv = parseSessionCsv(formatSessionCsv(sessions));

    expect(parsedCsv.sessions.map(({ note }) => note)).toEqual(notes);
  });
  fc.assert(property, { seed: 501, numRuns: 1000 });
});

function exportAndImport(sessions: Session[]) {
  return parseSessionCsv(formatSessionCsv(sessions)).sessions.map(removeUpdatedAt);
}

function removeUpdatedAt(session: Session) {
  return { ...session, updatedAt: undefined };
}

test('any history round-trips through export and import, also with sessions of equal start and length', () => {
  const property = fc.property(historyArbitrary, (sessions) => {
    expect(exportAndImport(sessions)).toEqual(sessions.map(removeUpdatedAt));
  });
  fc.assert(property, { seed: 502 });
});

test('an exported session with an uppercase id is not imported beside itself', () => {
  const storedSessions = [buildSession({ id: 'ABCDEF00-0000-4000-8000-000000000000' })];

  const { skippedRows } = parseSessionCsv(formatSessionCsv(storedSessions), { storedSessions });

  expect(skippedRows).toEqual([{ line: 2, reason: 'already-stored' }]);
});

describe('every column round-trips through export and import', () => {
  const boundariesMs = ['0001', '1900', '1970', '2026', '2200', '9998'].map(Date.parse);
  const clarityArbitrary = fc.option(fc.integer({ min: 1, max: 10 }), { nil: undefined });
  const storedSessionArbitrary = fc
    .record({
      session: sessionArbitrary,
      boundaryMs: fc.constantFrom(...boundariesMs),
      shiftMs: fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
      pausedMs: fc.nat(DAY_MS),
      actualSec: fc.nat(200_000),
      utcOffsetMin: fc.integer({ min: -1080, max: 1080 }),
      preClarity: clarityArbitrary,
      postClarity: clarityArbitrary,
      note: noteArbitrary,
    })
    .map(({ session, boundaryMs, shiftMs, pausedMs, ...fields }) => ({
      ...session,
      ...fields,
      startedAt: new Date(boundaryMs + shiftMs).toISOString(),
      endedAt: new Date(boundaryMs + shiftMs + fields.actualSec * 1000 + pausedMs).toISOString(),
    }));

  test('for any session that the app accepts', () => {
    const acceptedSessionArbitrary = storedSessionArbitrary.filter(
      (session) => incomingSessionSchema.safeParse(session).success,
    );
    const property = fc.property(acceptedSessionArbitrary, (session) => {
      expect(exportAndImport([session])).toEqual([removeUpdatedAt(session)]);
    });
    fc.assert(property, { seed: 508, numRuns: 1000 });
  });

  test('with clamped times, for any session that version 1 could store', () => {
    const actualSecArbitrary = fc.oneof(fc.nat(200_000), fc.maxSafeNat());
    const property = fc.property(
      storedSessionArbitrary,
      actualSecArbitrary,
      (fields, actualSec) => {
        const session = { ...fields, actualSec };

        expect(exportAndImport([session])).toEqual([removeUpdatedAt(clampSessionTimes(session))]);
      },
    );
    fc.assert(property, { seed: 509, numRuns: 500 });
  });
});
