import { createSystemClock } from '../../../platform/device/system-clock';
import { createDateTimeParser } from './parse-date-time';
import { resolveTime } from './resolve-time';

function resolveText(text: string, getUtcOffsetMin = createSystemClock().getUtcOffsetMin) {
  const parseTime = createDateTimeParser('month-first');
  return resolveTime(parseTime(text)!, getUtcOffsetMin);
}

test.each([
  ['after the clocks go forward', '2025-03-09T08:00', '2025-03-09T12:00Z'],
  ['that the clocks skip', '2025-03-09T02:30', '2025-03-09T07:30Z'],
  ['that the clocks repeat', '2025-11-02T01:30', '2025-11-02T05:30Z'],
])('resolves a local time %s', (_case, text, expected) => {
  expect(resolveText(text).timestampMs).toBe(Date.parse(expected));
});

test('resolves a time that ends in Z as UTC', () => {
  expect(resolveText('2023-08-21T18:05:00Z')).toEqual({
    timestampMs: Date.parse('2023-08-21T18:05Z'),
    utcOffsetMin: 0,
  });
});

test('a time that the clocks skip keeps the earlier offset, and so its written time', () => {
  expect(resolveText('2025-03-09T02:30').utcOffsetMin).toBe(-300);
});

test.each([
  ['PDT', 60, '2019-02-05T19:00Z'],
  ['CST', 60, '2019-02-05T18:00Z'],
  ['CST', -300, '2019-02-05T18:00Z'],
  ['CST', 480, '2019-02-05T04:00Z'],
  ['IST', 330, '2019-02-05T06:30Z'],
  ['MSK', 180, '2019-02-05T09:00Z'],
  ['WIB', 420, '2019-02-05T05:00Z'],
])('resolves noon %s on a device at the offset %i', (zoneName, deviceOffsetMin, expected) => {
  const time = resolveText(`Tue Feb 05 12:00:00 ${zoneName} 2019`, () => deviceOffsetMin);

  expect(time.timestampMs).toBe(Date.parse(expected));
});
