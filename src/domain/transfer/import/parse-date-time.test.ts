import { createDateTimeParser } from './parse-date-time';

const LOCAL_MS = Date.parse('2023-08-21T18:05:00Z');

const parseDayFirst = createDateTimeParser('day-first');
const parseMonthFirst = createDateTimeParser('month-first');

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
  '21.8.2023 klo 18.05',
  '21/08/2023 18.05.00',
  '2023-08-21 18 h 05',
  '21.08.23 г., 18:05',
  '2023/8/21 下午 06:05:00',
  '2023. 8. 21 오후 6:05:00',
  '21/8/2023 6:05 μμ',
  '45159.7534722222',
  '45159,7534722222',
])('reads %s as a local time', (text) => {
  expect(parseDayFirst(text)).toMatchObject({
    localMs: LOCAL_MS,
    utcOffsetMin: undefined,
  });
});

test.each([
  ['2023-08-21T18:05:00-00:00', 0],
  ['2023-08-21T18:05:00-0330', -210],
  ['2023-08-21 18:05:00 +02', 120],
  ['Mon Aug 21 18:05:00 GMT+05:45 2023', 345],
])('reads the offset of %s', (text, utcOffsetMin) => {
  expect(parseDayFirst(text)).toMatchObject({ localMs: LOCAL_MS, utcOffsetMin });
});

test.each(['8/21/2023 12:05 AM', '2023/8/21 上午 12:05'])(
  'reads %s as just after midnight',
  (text) => {
    expect(parseMonthFirst(text)?.localMs).toBe(Date.parse('2023-08-21T00:05Z'));
  },
);

test.each([
  '',
  '2023-08-21',
  '18:05',
  '2023-02-29 18:05',
  '2023-02-29T18:05',
  '2023-13-01T18:05',
  '2023-08-00T18:05',
  '21.08.23',
  '2023-08-21 24:05',
  '2023-08-21 18:60',
  '0023-08-21 18:05',
  '2023-08-21T18:05+25:00',
])('rejects %j', (text) => {
  expect(parseDayFirst(text)).toBeUndefined();
});
