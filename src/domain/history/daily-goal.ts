import type { Mode, Session } from '../session/session';
import { DAILY_GOAL_RANGE } from '../settings/settings';
import { DAY_MS } from '../time/units';
import type { NumberRange } from '../validation/field-schemas';
import { getSessionDay, type DayIndex } from './local-day';

/** The minutes that each mode's stepper offers. 0 is no goal. */
export const GOAL_STEPPER_RANGES: Record<Mode, NumberRange> = {
  focus: { min: 0, max: DAILY_GOAL_RANGE.max, step: 15 },
  meditate: { min: 0, max: DAILY_GOAL_RANGE.max, step: 5 },
  breathe: { min: 0, max: DAILY_GOAL_RANGE.max, step: 1 },
};

/** Sums the completed sessions of `mode` that count for `day`. */
export function sumModeDaySeconds(
  sessions: readonly Session[],
  mode: Mode,
  day: DayIndex,
  dayStartHour: number,
): number {
  // A UTC offset is under one day. Comparing the text skips older sessions without parsing them.
  const earliestStart = new Date((day - 1) * DAY_MS).toISOString();
  return sessions
    .filter(
      (session) =>
        session.startedAt >= earliestStart &&
        session.mode === mode &&
        session.status === 'completed' &&
        getSessionDay(session, dayStartHour) === day,
    )
    .reduce((totalSec, { actualSec }) => totalSec + actualSec, 0);
}
