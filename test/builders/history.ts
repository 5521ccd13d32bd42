import fc from 'fast-check';

import { MODES, type Session } from '../../src/domain/session/session';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { buildSession } from './records';

/** Returns the day index of "2026-06-15". */
export function parseDay(isoDate: string) {
  return Date.parse(isoDate) / DAY_MS;
}

/** Builds a session that starts at a local time with its offset: "2026-06-15T23:50-04:00". */
export function buildSessionAt(localStart: string, fields: Partial<Session> = {}) {
  const startedAtMs = Date.parse(localStart);
  const utcOffsetMin = (Date.parse(`${localStart.slice(0, 16)}Z`) - startedAtMs) / MINUTE_MS;
  return buildSession({ startedAt: new Date(startedAtMs).toISOString(), utcOffsetMin, ...fields });
}

/** Sessions within three weeks, on a half-hour grid, so that streaks and equal times are common. */
export const sessionArbitrary = fc
  .record({
    startedAt: fc
      .nat(21 * 48)
      .map((slotIndex) => new Date(Date.UTC(2026, 0, 1, 0, slotIndex * 30)).toISOString()),
    actualSec: fc.oneof(fc.constantFrom(1800, 3600), fc.integer({ min: 60, max: 130_000 })),
    utcOffsetMin: fc.constantFrom(-660, -240, 0, 345, 840),
    mode: fc.constantFrom(...MODES),
    status: fc.constantFrom('completed', 'completed', 'completed', 'abandoned'),
  })
  .map((fields) => buildSession(fields));

export const historyArbitrary = fc.array(sessionArbitrary, { maxLength: 60, size: 'max' });

/** A history, and the same sessions in another order. */
export const reorderedHistoryArbitrary = historyArbitrary.chain((sessions) =>
  fc.tuple(fc.constant(sessions), fc.shuffledSubarray(sessions, { minLength: sessions.length })),
);

export const dayStartHourArbitrary = fc.nat(23);
