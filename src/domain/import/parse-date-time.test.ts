import { parseDateTime } from './parse-date-time';
import { getSystemUtcOffsetMin, resolveTimestampMs } from './time-zone';

const LOCAL_MS = Date.parse('2023-08-21T18:05:00Z');

test.each([
  '2023-08-21T18:05',
  '2023-08-21 18:05:00.000',
  '2023/8/21 18:05',
  '21.08.2023, 18:05',
  '21/8/23 6:05 PM',
  '21/8/23 6:05\u202fp.m.',
  '21-Aug-23 18:05',
  'Monday, August 21st, 2023 at 6:05 pm',
  '18:05 Sat 21 Aug 2023',
  '45159.7534722222',
  '45159,7534722222',
])('reads %s as a local time', (text) => {
  expect(parseDateTime(text, 'day-first')).toEqual({ localMs: LOCAL_MS, utcOffsetMin: undefined });
});

test.each([
  ['2023-08-21T18:05:00Z', 0],
  ['2023-08-21T18:05:00-0330', -210],
  ['2023-08-21 18:05:00 +02', 120],
  ['Mon Aug 21 18:05:00 GMT+05:45 2023', 345],
  ['Mon Aug 21 18:05:00 PDT 2023', -420],
  ['Mon Aug 21 18:05:00 IST 2023', undefined],
])('reads the offset of %s', (text, utcOffsetMin) => {
  expect(parseDateTime(text, 'day-first')).toEqual({ localMs: LOCAL_MS, utcOffsetMin });
});

test('reads 12 AM as midnight', () => {
  expect(parseDateTime('8/21/2023 12:05 AM', 'month-first')?.localMs).toBe(
    Date.parse('2023-08-21T00:05Z'),
  );
});

test.each([
  '',
  '2023-08-21',
  '18:05',
  '2023-02-29 18:05',
  '2023-08-21 24:05',
  '2023-08-21 18:60',
  '0023-08-21 18:05',
  '2023-08-21T18:05+25:00',
])('rejects %j', (text) => {
  expect(parseDateTime(text, 'day-first')).toBeUndefined();
});

test.each([
  ['after the clocks go forward', '2025-03-09T08:00', '2025-03-09T12:00Z'],
  ['that the clocks skip', '2025-03-09T02:30', '2025-03-09T07:30Z'],
  ['that the clocks repeat', '2025-11-02T01:30', '2025-11-02T05:30Z'],
])('resolves a local time %s', (_case, localTime, expected) => {
  const time = { localMs: Date.parse(`${localTime}Z`), utcOffsetMin: undefined };

  expect(resolveTimestampMs(time, getSystemUtcOffsetMin)).toBe(Date.parse(expected));
});
