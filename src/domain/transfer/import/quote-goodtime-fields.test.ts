import fc from 'fast-check';

import { GOODTIME_HEADER, noteArbitrary, parseCsvLines } from '../../../../test/builders/transfer';

function parseNotes(...noteFields: string[]) {
  const rows = noteFields.map(
    (field, index) => `2025-01-10T10:00,${25 + index},0,,${field},false,false`,
  );
  return parseCsvLines(GOODTIME_HEADER, ...rows).sessions.map(({ note }) => note);
}

test.each(['Chapters 1, 2, 3', 'Page 4,1', 'Read\nWrite', '"Emma" again', '"Open'])(
  'reads the unquoted note %j',
  (note) => {
    expect(parseNotes(note, 'Next')).toEqual([note, 'Next']);
  },
);

test('leaves a note that a spreadsheet quoted', () => {
  expect(parseNotes('"Read, ""Emma"""')).toEqual(['Read, "Emma"']);
});

test('a row that is truncated does not consume the next one', () => {
  const { sessions } = parseCsvLines(
    GOODTIME_HEADER,
    '2025-01-10T10:00,25,0,Essay',
    '2025-01-10T11:00,50,0,,Next,false,false',
  );

  expect(sessions).toMatchObject([{ actualSec: 3000, note: 'Next' }]);
});

test('no unquoted note loses a session', () => {
  const property = fc.property(noteArbitrary, noteArbitrary, (...notes) => {
    expect(parseNotes(...notes)).toHaveLength(2);
  });
  fc.assert(property, { seed: 507, numRuns: 1000 });
});
