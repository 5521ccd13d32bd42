import fc from 'fast-check';

import { buildSessionAt, parseDay } from '../../../test/builders/history';
import { buildUuid } from '../../../test/builders/records';
import { createUtcOffsetReader, createZoneFormatter } from '../../platform/device/system-clock';
import { MINUTE_MS } from '../time/units';
import {
  alignDraftEnd,
  buildManualSession,
  createSessionDraft,
  findOverlappingSession,
  getDraftErrors,
  getDraftTimes,
  type SessionDraft,
} from './manual-session';

function createTimeZone(name: string) {
  return { getUtcOffsetMin: createUtcOffsetReader(createZoneFormatter(name)) };
}

const timeZone = createTimeZone('America/New_York');
const NOW_MS = Date.parse('2026-06-15T09:00-04:00');

function buildDraft(fields: Partial<SessionDraft>) {
  return { ...createSessionDraft('meditate', NOW_MS, timeZone), ...fields };
}

test.each(['0001-01-01', '1899-12-31'])('rejects a draft on %s', (isoDate) => {
  expect(getDraftErrors(buildDraft({ day: parseDay(isoDate) }), NOW_MS, timeZone)).toEqual({
    minuteOfDay: 'unsupportedYear',
  });
});

test('a new draft just after midnight starts on the day before', () => {
  const draft = createSessionDraft('focus', Date.parse('2026-06-15T00:05-04:00'), timeZone);

  expect(draft).toMatchObject({ day: parseDay('2026-06-14'), minuteOfDay: 23 * 60 + 45 });
});

test.each([
  ['2026-01-10', 9, '2026-01-10T14:00:00.000Z', -300],
  ['2026-03-08', 1, '2026-03-08T06:00:00.000Z', -300],
  ['2026-03-08', 2, '2026-03-08T07:00:00.000Z', -300],
  ['2026-03-08', 4, '2026-03-08T08:00:00.000Z', -240],
  ['2025-11-02', 0, '2025-11-02T04:00:00.000Z', -240],
  ['2025-11-02', 3, '2025-11-02T08:00:00.000Z', -300],
])(
  'a session on %s at hour %i takes the offset of that time',
  (isoDate, hour, startedAt, utcOffsetMin) => {
    const draft = buildDraft({ day: parseDay(isoDate), minuteOfDay: hour * 60 });

    const session = buildManualSession(draft, NOW_MS, timeZone, {
      id: buildUuid(),
      device: 'phone',
    });

    expect(session).toMatchObject({ startedAt, utcOffsetMin });
  },
);

test('accepts a session that ends now', () => {
  expect(
    getDraftErrors(buildDraft({ minuteOfDay: 8 * 60, durationMin: 60 }), NOW_MS, timeZone),
  ).toEqual({});
});

test('rejects a session that ends in the future', () => {
  expect(
    getDraftErrors(buildDraft({ minuteOfDay: 8 * 60, durationMin: 61 }), NOW_MS, timeZone),
  ).toEqual({
    minuteOfDay: 'endsInFuture',
  });
});

test('rejects a session of 0 minutes', () => {
  expect(getDraftErrors(buildDraft({ durationMin: 0 }), NOW_MS, timeZone)).toEqual({
    durationMin: 'outOfRange',
  });
});

test('aligning the end moves the start back by the duration', () => {
  expect(alignDraftEnd(buildDraft({ durationMin: 600 }), NOW_MS, timeZone)).toMatchObject({
    day: parseDay('2026-06-14'),
    minuteOfDay: 23 * 60,
  });
});

test('aligning the end keeps the start while the duration is not a number', () => {
  const draft = buildDraft({ minuteOfDay: 8 * 60, durationMin: NaN });

  expect(alignDraftEnd(draft, NOW_MS, timeZone).minuteOfDay).toBe(8 * 60);
});

describe.each([
  ['Europe/Berlin', '2027-10-31T02:30+02:00', '2027-10-31T00:10:00.000Z', 120],
  ['Europe/Berlin', '2027-10-31T02:30+01:00', '2027-10-31T01:10:00.000Z', 60],
  ['America/New_York', '2027-11-07T01:40-04:00', '2027-11-07T05:20:00.000Z', -240],
  ['America/New_York', '2027-11-07T01:40-05:00', '2027-11-07T06:20:00.000Z', -300],
])('an untouched draft in %s at %s', (zoneName, now, startedAt, utcOffsetMin) => {
  const zone = createTimeZone(zoneName);
  const nowMs = Date.parse(now);
  const draft = createSessionDraft('focus', nowMs, zone);

  test('is valid', () => {
    expect(getDraftErrors(draft, nowMs, zone)).toEqual({});
  });

  test('starts 20 minutes ago', () => {
    const session = buildManualSession(draft, nowMs, zone, { id: buildUuid(), device: 'phone' });

    expect(session).toMatchObject({ startedAt, utcOffsetMin });
  });
});

test.each([
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
])('an aligned draft of any length ends now, in %s around %s', (zoneName, clockChange) => {
  const zone = createTimeZone(zoneName);
  const elapsedMinutes = fc.integer({ min: -120, max: 240 });

  fc.assert(
    fc.property(elapsedMinutes, fc.integer({ min: 1, max: 240 }), (elapsedMin, durationMin) => {
      const nowMs = Date.parse(clockChange) + elapsedMin * MINUTE_MS;
      const draft = alignDraftEnd(buildDraft({ durationMin }), nowMs, zone);

      expect(getDraftTimes(draft, nowMs, zone).endedAtMs).toBe(nowMs);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('a session from 07:00:30 to 07:25:30', () => {
  const session = buildSessionAt('2026-06-15T07:00:30Z');

  function findOverlap(start: string, end: string) {
    return findOverlappingSession([session], {
      startedAtMs: Date.parse(`2026-06-15T${start}Z`),
      endedAtMs: Date.parse(`2026-06-15T${end}Z`),
    });
  }

  test.each([
    ['06:00', '08:00'],
    ['07:10', '07:11'],
    ['07:24', '07:44'],
  ])('overlaps %s to %s', (start, end) => {
    expect(findOverlap(start, end)).toBe(session);
  });

  test.each([
    ['06:40', '07:00'],
    ['07:25', '07:45'],
  ])('does not overlap %s to %s', (start, end) => {
    expect(findOverlap(start, end)).toBeUndefined();
  });
});
