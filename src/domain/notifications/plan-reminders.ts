import { getDayIndex, getLocalDay, getSessionDay, type DayIndex } from '../history/local-day';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule } from '../session/schedule';
import { MODES, type Mode, type Session } from '../session/session';
import type { Settings } from '../settings/settings';
import { isTimerActive } from '../sound/playback';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { findOccurrences, type TimeZone } from '../time/utc-offset';

const ID_PREFIX = 'reminder';
const ID_SEPARATOR = '_';

// iOS keeps 64 pending notifications. The other 28 are for a session's alerts and their fallback.
const MAX_PENDING_COUNT = 36;
const PLANNED_DAY_COUNT = 28;

// How long a session with no known end holds reminders back. A forgotten one must not stop them.
const UNKNOWN_END_MS = 6 * HOUR_MS;

export interface PlannedReminder {
  /** `reminder_<timestampMs>_<mode>_<start of its day>`, which targets/rules also parses. */
  id: string;
  mode: Mode;
  timestampMs: number;
  /** No reminder follows this one unless the app runs again. */
  isLast?: boolean;
}

export interface ReminderInputs {
  settings: Pick<Settings, 'reminders' | 'dayStartHour'>;
  /** At least those that count for today or a later day. */
  sessions: readonly Session[];
  activeSession: ActiveSession | undefined;
  nowMs: number;
  timeZone: TimeZone;
}

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(ID_PREFIX);
}

/** Returns undefined for the id of any other notification. */
export function parseReminderMode(notificationId: string): Mode | undefined {
  const [prefix, , modeName] = notificationId.split(ID_SEPARATOR);
  return prefix === ID_PREFIX ? MODES.find((mode) => mode === modeName) : undefined;
}

/** The active session counts, because the app may not be running when it is completed. */
function listPracticedDays(mode: Mode, inputs: ReminderInputs): DayIndex[] {
  const { settings, sessions, activeSession } = inputs;
  const days = sessions
    .filter((session) => session.mode === mode && session.status === 'completed')
    .map((session) => getSessionDay(session, settings.dayStartHour));
  if (activeSession?.kind !== 'practice' || activeSession.preset.mode !== mode) return days;
  const { startedAtMs, utcOffsetMin } = activeSession;
  return [...days, getDayIndex(startedAtMs, utcOffsetMin, settings.dayStartHour)];
}

function planModeReminders(mode: Mode, inputs: ReminderInputs): PlannedReminder[] {
  const { settings, nowMs, timeZone } = inputs;
  const reminder = settings.reminders?.[mode];
  if (!reminder?.isOn) return [];

  const practicedDays = listPracticedDays(mode, inputs);
  const getTimestampMs = (localMs: number): number =>
    findOccurrences(localMs, timeZone).first.timestampMs;
  const firstDate = getLocalDay(nowMs, timeZone);
  const dates = Array.from({ length: PLANNED_DAY_COUNT }, (_, index) => firstDate + index);

  return dates.flatMap((date) => {
    const localMs = date * DAY_MS + reminder.minuteOfDay * MINUTE_MS;
    // The weekday is the calendar's. Practice counts for a day that begins at `dayStartHour`.
    const day = getDayIndex(localMs, 0, settings.dayStartHour);
    const isChosenWeekday = reminder.weekdays.includes(new Date(localMs).getUTCDay());
    if (!isChosenWeekday || practicedDays.includes(day)) return [];

    const timestampMs = getTimestampMs(localMs);
    const dayStartAtMs = getTimestampMs(day * DAY_MS + settings.dayStartHour * HOUR_MS);
    const id = [ID_PREFIX, timestampMs, mode, dayStartAtMs].join(ID_SEPARATOR);
    return [{ id, mode, timestampMs }];
  });
}

function getExpectedEndAtMs(session: ActiveSession): number {
  const lastPhase = buildSchedule(session).at(-1);
  if (lastPhase?.end === 'timed') return lastPhase.endAtMs;
  const lastChangeAtMs = lastPhase?.end === 'hold' ? lastPhase.endAtMs : session.anchorAtMs;
  return lastChangeAtMs + UNKNOWN_END_MS;
}

interface ReminderPlan {
  /** Today's reminders whose time has passed, and that may stay on display. */
  due: PlannedReminder[];
  /** The earliest comes first. */
  upcoming: PlannedReminder[];
}

export function planReminders(inputs: ReminderInputs): ReminderPlan {
  const { activeSession, nowMs } = inputs;
  const sessionEndAtMs =
    activeSession && isTimerActive(activeSession) ? getExpectedEndAtMs(activeSession) : -Infinity;
  const reminders = MODES.flatMap((mode) => planModeReminders(mode, inputs))
    .filter(({ timestampMs }) => timestampMs > sessionEndAtMs)
    .sort((left, right) => left.timestampMs - right.timestampMs);
  return {
    due: reminders.filter(({ timestampMs }) => timestampMs <= nowMs),
    upcoming: reminders
      .filter(({ timestampMs }) => timestampMs > nowMs)
      .slice(0, MAX_PENDING_COUNT)
      .map((reminder, index, upcoming) => ({ ...reminder, isLast: index === upcoming.length - 1 })),
  };
}
