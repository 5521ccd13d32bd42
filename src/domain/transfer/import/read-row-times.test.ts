import { parseCsvLines } from '../../../../test/builders/transfer';

test('an end time before its start time is on the next day', () => {
  expect(parseCsvLines('date,start,end', '2025-04-20,23:30,00:20').sessions).toMatchObject([
    { actualSec: 3000, endedAt: '2025-04-21T04:20:00.000Z' },
  ]);
});

test.each([
  ['date,start,end', '2025-04-20,11:30,1:00'],
  ['date,start,end', '2025-04-20,12:30,2:00'],
  ['date,start,end', '2025-04-20,11:30 PM,1:00'],
  ['date,time', '2025-04-20,11:30-1:00'],
])('an end on a 12-hour clock is within 12 hours of its start: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([{ actualSec: 5400 }]);
});

test.each([
  ['2:00-3:30 PM', '2025-04-20T18:00:00.000Z'],
  ['12:00-1:30\u00a0pm', '2025-04-20T16:00:00.000Z'],
  ['2:00-3:30 p. m.', '2025-04-20T18:00:00.000Z'],
  ['11:30-1:00 PM', '2025-04-20T15:30:00.000Z'],
  ['11:00-12:30 AM', '2025-04-21T03:00:00.000Z'],
])('the range %s lasts 90 minutes from %s', (range, startedAt) => {
  expect(parseCsvLines('date,time', `2025-04-20,${range}`).sessions).toMatchObject([
    { startedAt, actualSec: 5400 },
  ]);
});

test.each([
  ['date,start,end', '2025-04-20,23:00,24:00'],
  ['date,end,minutes', '2025-04-20,24:00,60'],
  ['start date,start time,end date,end time', '2025-04-20,23:00,2025-04-20,24:00'],
  ['Datum,Von,Bis', '2025-04-20,23 Uhr,24 Uhr'],
  ['start,end', '2025-04-20 23:00,2025-04-21 00:00'],
])('a session ends at the next midnight: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { actualSec: 3600, endedAt: '2025-04-21T04:00:00.000Z' },
  ]);
});

test.each([
  ['a leading zero', ['2025-04-20,11:30,01:00']],
  ['AM', ['2025-04-20,11:30 AM,1:00 AM']],
  ['an hour above 12 in another row', ['2025-04-20,11:30,1:00', '2025-04-22,14:00,15:00']],
])('11:30 to 1:00 ends on the next day in a log with %s', (_case, rows) => {
  expect(parseCsvLines('date,start,end', ...rows).sessions[0]?.actualSec).toBe(13.5 * 3600);
});

test('a session across a clock change has its elapsed length', () => {
  expect(parseCsvLines('date,start,end', '2025-03-08,23:30,03:30').sessions).toMatchObject([
    { actualSec: 10_800 },
  ]);
});

test.each([
  ['date,start,end', '2025-11-02,01:50,01:15'],
  ['date,time', '2025-11-02,1:50–1:15'],
  ['start,end', '2025-11-02 01:50,2025-11-02 01:15'],
  ['Start Time,End Time,Is Success', '2025-11-02 01:50,2025-11-02 01:15,True'],
])('an end in the repeated hour follows the clock change: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { startedAt: '2025-11-02T05:50:00.000Z', actualSec: 1500 },
  ]);
});

test.each([
  '2025-04-20',
  '20250420',
  '20 250 420',
  '20.04.2025',
  '4/20/25',
  '20 Apr 2025',
  '2025-04-20 00:00:00',
  '2025-04-20T00:00:00.000Z',
  '45767',
])('the date %s starts at noon', (date) => {
  expect(parseCsvLines('date,minutes', `${date},25`).sessions).toMatchObject([
    { startedAt: '2025-04-20T16:00:00.000Z' },
  ]);
});

test.each(['1745154000', '1745154000000', '2025-04-20T13:00:00Z'])(
  'the instant %s takes the offset of the device',
  (start) => {
    expect(parseCsvLines('start,minutes', `${start},25`).sessions).toMatchObject([
      { startedAt: '2025-04-20T13:00:00.000Z', utcOffsetMin: -240 },
    ]);
  },
);

test.each([
  ['another start', 'start,minutes', ['2025-04-20 00:00,25', '2025-04-21 09:00,25']],
  ['its end', 'start,end', ['2025-04-20 00:00,2025-04-20 00:25']],
])('midnight is a start time if %s is not at midnight', (_case, header, rows) => {
  expect(parseCsvLines(header, ...rows).sessions[0]?.startedAt).toBe('2025-04-20T04:00:00.000Z');
});

test.each([
  ['date,time,minutes', '2025-04-21T01:00:00Z,21:00,25'],
  ['start,end', '1745197200,21:25'],
])('a time of day is on the local date of an instant: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { startedAt: '2025-04-21T01:00:00.000Z', actualSec: 1500 },
  ]);
});

test.each([
  ['start,minutes', '2025-04-20 15:00:00 +0200,25'],
  ['date,time,minutes', 'Sun Apr 20 00:00:00 CEST 2025,15:00,25'],
])('a start keeps the zone that it states: %s %s', (header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { startedAt: '2025-04-20T13:00:00.000Z', utcOffsetMin: 120 },
  ]);
});
