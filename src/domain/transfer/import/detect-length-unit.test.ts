import fc from 'fast-check';

import { parseCsvLines } from '../../../../test/builders/transfer';
import { parseSessionCsv } from '../../../../test/harness/parse-session-csv';
import { describeThrownError } from '../../../../test/harness/transfer-text';

function parseLengths(columnName: string, ...lengths: string[]) {
  const rows = lengths.map((length, index) => `2025-04-2${index};${length}`);
  return parseCsvLines(`date;${columnName}`, ...rows).sessions.map(({ actualSec }) => actualSec);
}

test.each(['0.0625', '1.5', '90', '5400', '5400000', '1:30', '01:30:00', '90:00', '90:00:00'])(
  'the time from start to end settles the unit of %s',
  (length) => {
    const { sessions } = parseCsvLines('date,from,to,length', `2025-04-20,9:00,11:00,${length}`);

    expect(sessions).toMatchObject([{ actualSec: 5400 }]);
  },
);

test.each([
  ['Length (s)', '90', 90],
  ['durationMinutes', '90', 5400],
  ['Hours', '1,250', 4500],
  ['Seconds', '1,250', 1250],
  ['Duration (h:mm)', '1:30', 5400],
  ['Duration (mm:ss)', '1:30', 90],
])('the name %s settles the unit of %s', (columnName, length, expectedSec) => {
  expect(parseLengths(columnName, length)).toEqual([expectedSec]);
});

test.each(['25', '1500', '1500000', '25:00'])('only one unit makes %s a session', (length) => {
  expect(parseLengths('length', length)).toEqual([1500]);
});

test.each([
  '1h 30m',
  '1 hr 30 mins',
  '1.5 hours',
  '90 min',
  'PT1H30M',
  '1 Std. 30 Min.',
  '90 minutos',
  '1時間30分',
])('%s needs no unit', (length) => {
  expect(parseLengths('length', length)).toEqual([5400]);
});

test.each(['90', '2', '1:30', '7:30', '20:00:00', '05:00:00', '03:00:00', '1:30:00'])(
  'asks for the unit of %s',
  (length) => {
    expect(describeThrownError(() => parseLengths('length', length))).toContain('Choose the unit');
  },
);

test.each([
  ['Minutes', ['20:00:00', '03:30:00'], [1200, 210]],
  ['Minutes', ['08:00:00 PM'], [1200]],
  ['Duration (mm:ss)', ['15:00:00', '01:30:00 AM', '10:00:00'], [900, 90, 600]],
  ['Duration', ['25:00:00', '25:00:00', '03:00:00'], [1500, 1500, 180]],
  ['Duration', ['20:00', '25:30:00', '1:00:00'], [1200, 1530, 3600]],
  ['Duration', ['25:00:00', '45:00:00', '1:00:00'], [1500, 2700, 3600]],
  ['Duration', ['25:00:00', '1:30:00', '2:00:00'], [1500, 5400, 7200]],
])(
  'under %s, reads %j as minutes and seconds that a spreadsheet padded',
  (columnName, lengths, expectedSeconds) => {
    expect(parseLengths(columnName, ...lengths)).toEqual(expectedSeconds);
  },
);

test.each([
  ['Hours', ['8:00:00'], [28_800]],
  ['Duration', ['8:00:17'], [28_817]],
  ['Duration', ['25:00', '6:00:00'], [1500, 21_600]],
  ['Duration', ['0:25:00', '0:50:00', '1:30:00'], [1500, 3000, 5400]],
  ['Duration', ['01:30:00', '01:12:37', '02:00:00'], [5400, 4357, 7200]],
  ['Duration (h:mm:ss)', ['01:30:00'], [5400]],
  ['時間(時:分:秒)', ['01:30:00'], [5400]],
  ['Minutes', ['00:25:00'], [1500]],
])('under %s, %j keeps its hours', (columnName, lengths, expectedSeconds) => {
  expect(parseLengths(columnName, ...lengths)).toEqual(expectedSeconds);
});

test.each(['Minutes', 'Duration (min)', 'Seconds', 'Duration (mm:ss)'])(
  'asks whether 01:30:00 under %s is 90 minutes',
  (columnName) => {
    expect(
      describeThrownError(() => parseLengths(columnName, '01:30:00', '01:30:00', '00:45:00')),
    ).toContain('Choose the unit');
  },
);

test('the time from start to end shows that 03:00:00 is three minutes', () => {
  const { sessions } = parseCsvLines('date,from,to,length', '2025-04-20,9:00,9:03,03:00:00');

  expect(sessions).toMatchObject([{ actualSec: 180 }]);
});

test('one forgotten timer does not make a padded column hours', () => {
  const rows = [...Array<string>(10).fill('2025-04-20,03:00:00'), '2025-04-21,1:12:37'];

  expect(describeThrownError(() => parseCsvLines('date,length', ...rows))).toContain(
    'Choose the unit',
  );
});

test('one forgotten timer does not make a column of hours padded', () => {
  const rows = [...Array<string>(10).fill('2025-04-20,01:30:00'), '2025-04-21,26:14:00'];

  expect(describeThrownError(() => parseCsvLines('date,length', ...rows))).toContain(
    'Choose the unit',
  );
});

test('in minutes, padding changes no length from 2:00 to 59:59', () => {
  const lengthsArbitrary = fc.array(fc.integer({ min: 120, max: 3599 }), {
    minLength: 1,
    maxLength: 5,
  });
  const formatPadded = (lengthSec: number): string =>
    [Math.floor(lengthSec / 60), lengthSec % 60, 0]
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
  const property = fc.property(lengthsArbitrary, (lengthsSec) => {
    const rows = lengthsSec.map((lengthSec) => `2025-04-20,${formatPadded(lengthSec)}`);

    const { sessions } = parseSessionCsv(['date,length', ...rows].join('\n'), {
      mapping: {
        columns: { start: 'date', length: 'length' },
        mode: 'focus',
        lengthUnit: 'minutes',
      },
    });

    expect(sessions.map(({ actualSec }) => actualSec)).toEqual(lengthsSec);
  });

  fc.assert(property, { seed: 510, numRuns: 50 });
});

test.each(['Duration', 'Hours', 'Duration (h:mm)'])(
  'asks whether 0.0208 under %s is a fraction of a day',
  (columnName) => {
    expect(describeThrownError(() => parseLengths(columnName, '0.0208'))).toContain(
      'Choose the unit',
    );
  },
);

test.each([
  ['Duration', '0.0069444', 600],
  ['Minutes', '0,0138889', 1200],
  ['Duration (days)', '0.0208333', 1800],
])('under %s, %s can only be a fraction of a day', (columnName, length, expectedSec) => {
  expect(parseLengths(columnName, length)).toEqual([expectedSec]);
});

test.each([
  ['Duration', '0.5', 1800],
  ['Hours', '0.1', 360],
])('under %s, %s is a fraction of an hour', (columnName, length, expectedSec) => {
  expect(parseLengths(columnName, length)).toEqual([expectedSec]);
});
