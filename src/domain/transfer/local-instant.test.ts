import fc from 'fast-check';

import { formatLocalInstant, parseLocalInstant } from './local-instant';

test('any instant and offset round-trip', () => {
  const timeArbitrary = fc.record({
    timestampMs: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) }),
    utcOffsetMin: fc.integer({ min: -1079, max: 1079 }),
  });
  const property = fc.property(timeArbitrary, (time) => {
    const text = formatLocalInstant(new Date(time.timestampMs).toISOString(), time.utcOffsetMin);

    expect(parseLocalInstant(text)).toEqual(time);
  });
  fc.assert(property, { seed: 19, numRuns: 1000 });
});

test.each([
  '2023-02-29T18:05:00.000+01:00',
  '2023-04-31T18:05:00.000+01:00',
  '2023-08-00T18:05:00.000+01:00',
  '2023-13-21T18:05:00.000+01:00',
  '2023-08-21T24:00:00.000+01:00',
  '2023-08-21T18:60:00.000+01:00',
  '2023-08-21T18:05:00.000+18:00',
  '2023-08-21T18:05:00.000',
])('rejects %s', (text) => {
  expect(parseLocalInstant(text)).toBeUndefined();
});
