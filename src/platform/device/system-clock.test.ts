import fc from 'fast-check';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time/units';
import { createSystemClock, createUtcOffsetReader, createZoneFormatter } from './system-clock';

const NOW_MS = Date.parse('2026-06-15T23:00Z');

afterEach(() => jest.useRealTimers());

test.each([
  ['later', SECOND_MS],
  ['earlier', -HOUR_MS],
])('follows the system to another time zone, with the clock set %s', (_, changeMs) => {
  jest.useFakeTimers({ now: NOW_MS });
  let systemTimeZone = 'America/Los_Angeles';
  const clock = createSystemClock(() => createZoneFormatter(systemTimeZone));
  clock.getUtcOffsetMin(NOW_MS);

  systemTimeZone = 'Asia/Tokyo';
  jest.setSystemTime(NOW_MS + changeMs);

  expect(clock.getUtcOffsetMin(NOW_MS)).toBe(540);
});

test('the monotonic time counts on through a setback of the wall clock', () => {
  jest.useFakeTimers({ now: NOW_MS });
  const clock = createSystemClock();
  const startMs = clock.getMonotonicMs();

  jest.setSystemTime(NOW_MS - HOUR_MS);
  jest.advanceTimersByTime(SECOND_MS);

  expect(clock.getMonotonicMs() - startMs).toBe(SECOND_MS);
});

test.each([
  ['UTC', '2026-06-15T00:00Z', 0],
  ['Asia/Kathmandu', '2026-06-30T23:00Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z', 840],
  ['Pacific/Pago_Pago', '2027-01-01T00:00Z', -660],
  ['Europe/Berlin', '2027-10-31T00:59:59.999Z', 120],
  ['Europe/Berlin', '2027-10-31T01:00Z', 60],
  ['Australia/Lord_Howe', '2026-10-03T15:29Z', 630],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z', 660],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expectedOffsetMin) => {
  const getUtcOffsetMin = createUtcOffsetReader(createZoneFormatter(timeZone));

  expect(getUtcOffsetMin(Date.parse(instant))).toBe(expectedOffsetMin);
});

test("agrees with Node's Date in the process's time zone", () => {
  const clock = createSystemClock();
  const dates = fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(dates, (date) => {
      expect(clock.getUtcOffsetMin(date.getTime())).toBe(-date.getTimezoneOffset());
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('formats fewer than 150 times for every hour of a year', () => {
  const formatter = createZoneFormatter('Europe/Berlin');
  const format = jest.fn((date?: Date | number) => formatter.format(date));
  const getUtcOffsetMin = createUtcOffsetReader({ format });

  for (let elapsedMs = 0; elapsedMs < 365 * DAY_MS; elapsedMs += HOUR_MS) {
    getUtcOffsetMin(NOW_MS + elapsedMs);
  }

  expect(format.mock.calls.length).toBeLessThan(150);
});

test.each([
  [10, 0],
  [50, 1],
])('a yield after %i ms of work starts %i timers', (workMs, expectedCount) => {
  jest.useFakeTimers();
  const clock = createSystemClock();
  jest.advanceTimersByTime(workMs);

  void clock.yieldThread();

  expect(jest.getTimerCount()).toBe(expectedCount);
});
