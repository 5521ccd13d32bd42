import fc from 'fast-check';

import { parseCsvLines } from '../../../../test/builders/transfer';

test.each([
  ['date,start,end', '2025-04-20,2:00,3:30 PM'],
  ['date,start,end', '2025-04-20,02:00:00,03:30:00 PM'],
  ['date,start,end', '2025-04-20,2,午後3:30'],
  ['date,start,end', '2025-04-20,2:00 PM,03:30:00'],
  ['start,end', '2025-04-20 2:00,3:30 PM'],
  ['start,end', '2025-04-20 2:00,2025-04-20 3:30 PM'],
  ['start,end', '2025-04-20 2:00 PM,2025-04-20 3:30'],
  ['start date,start time,end date,end time', '2025-04-20,2:00,2025-04-20,3:30 PM'],
])('one PM applies to both the start and the end: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { startedAt: '2025-04-20T18:00:00.000Z', actualSec: 5400 },
  ]);
});

test.each([
  ['date,start,end', '2025-04-20,9:00 AM,22:00'],
  ['date,start,end', '2025-04-20,9:00 AM,10:00 PM'],
  ['date,start,end', '2025-04-20,11:00 AM,24:00'],
  ['start,end', '2025-04-20T09:00:00-04:00,10:00 PM'],
])('times that are not ambiguous can be 13 hours apart: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([{ actualSec: 13 * 3600 }]);
});

test.each(['09:30,9:15 PM', '9:30 PM,09:15'])('%s lasts under 12 hours', (times) => {
  expect(parseCsvLines('date,start,end', `2025-04-20,${times}`).sessions).toMatchObject([
    { actualSec: 11.75 * 3600 },
  ]);
});

test('11:30 to 1:00 lasts 90 minutes in a log whose other rows have PM', () => {
  const rows = ['2025-04-20,11:30,1:00', '2025-04-21,2:00,3:30 PM'];

  expect(parseCsvLines('date,start,end', ...rows).sessions[0]?.actualSec).toBe(5400);
});

test('a session of up to 11 hours needs AM or PM only once, in one column or two', () => {
  const formatTime = (minute: number): string =>
    `${Math.floor(minute / 60) % 12 || 12}:${String(minute % 60).padStart(2, '0')}`;
  const formatMeridiem = (minute: number): string => (minute % 1440 < 720 ? ' AM' : ' PM');
  const property = fc.property(
    fc.integer({ min: 0, max: 1439 }),
    fc.integer({ min: 1, max: 660 }),
    fc.boolean(),
    fc.constantFrom(['date,start,end', ','], ['date,time', '-']),
    (startMinute, lengthMin, hasStartMeridiem, [header, separator]) => {
      const endMinute = startMinute + lengthMin;
      const start = formatTime(startMinute) + (hasStartMeridiem ? formatMeridiem(startMinute) : '');
      const end = formatTime(endMinute) + (hasStartMeridiem ? '' : formatMeridiem(endMinute));
      const startedAt = new Date(Date.UTC(2025, 3, 20, 4, startMinute)).toISOString();

      const { sessions } = parseCsvLines(header, `2025-04-20,${start}${separator}${end}`);

      expect(sessions).toMatchObject([{ startedAt, actualSec: lengthMin * 60 }]);
    },
  );

  fc.assert(property, { seed: 511 });
});
