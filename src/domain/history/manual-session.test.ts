import { parseDay } from '../../../test/builders/history';
import { buildUuid } from '../../../test/builders/records';
import { createSystemClock } from '../../platform/system-clock';
import {
  alignDraftEnd,
  buildManualSession,
  createSessionDraft,
  getDraftErrors,
  type SessionDraft,
} from './manual-session';

// The tests run in the time zone of New York.
const timeZone = createSystemClock();
const NOW_MS = Date.parse('2026-06-15T09:00-04:00');

function buildDraft(fields: Partial<SessionDraft>) {
  return { ...createSessionDraft('meditate', NOW_MS, timeZone), ...fields };
}

test('a new draft just after midnight starts on the day before', () => {
  const draft = createSessionDraft('focus', Date.parse('2026-06-15T00:05-04:00'), timeZone);

  expect(draft).toMatchObject({ day: parseDay('2026-06-14'), minuteOfDay: 23 * 60 + 45 });
});

test.each([
  ['2026-01-10', 9, '2026-01-10T14:00:00.000Z', -300],
  ['2026-03-08', 1, '2026-03-08T06:00:00.000Z', -300],
  ['2026-03-08', 4, '2026-03-08T08:00:00.000Z', -240],
  ['2025-11-02', 0, '2025-11-02T04:00:00.000Z', -240],
  ['2025-11-02', 3, '2025-11-02T08:00:00.000Z', -300],
])(
  'a session on %s at hour %i takes the offset of that time',
  (isoDate, hour, startedAt, utcOffsetMin) => {
    const draft = buildDraft({ day: parseDay(isoDate), minuteOfDay: hour * 60 });

    const session = buildManualSession(draft, timeZone, {
      id: buildUuid(),
      device: 'phone',
      updatedAt: startedAt,
    });

    expect(session).toMatchObject({ startedAt, utcOffsetMin });
  },
);

test('accepts a session that ends now', () => {
  expect(
    getDraftErrors(buildDraft({ minuteOfDay: 8 * 60, durationMin: 60 }), NOW_MS, timeZone),
  ).toEqual({});
});

test('refuses a session that ends in the future', () => {
  expect(
    getDraftErrors(buildDraft({ minuteOfDay: 8 * 60, durationMin: 61 }), NOW_MS, timeZone),
  ).toEqual({
    minuteOfDay: 'This session would end in the future. Choose an earlier start.',
  });
});

test('refuses a session of 0 minutes', () => {
  expect(getDraftErrors(buildDraft({ durationMin: 0 }), NOW_MS, timeZone)).toEqual({
    durationMin: 'Choose a value from 1 to 720',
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
