import { formatDay, formatMinuteOfDay } from '../../domain/history/format-day';
import { getMinuteOfDay, getSessionDay } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
import { formatDuration } from '../../domain/time/format-duration';

/** Returns the time that the clock showed where the session took place. */
export function formatSessionTime(
  session: Session,
  field: 'startedAt' | 'endedAt',
  uses24HourClock: boolean,
): string {
  const minuteOfDay = getMinuteOfDay(Date.parse(session[field]), session.utcOffsetMin);
  return formatMinuteOfDay(minuteOfDay, uses24HourClock);
}

/** Returns "Completed", "Completed on watch" or "Abandoned, 25 min planned". */
export function describeSessionStatus({ status, plannedSec, device }: Session): string {
  const deviceText = device === 'watch' ? ' on watch' : '';
  if (status === 'completed') return `Completed${deviceText}`;
  const planText = plannedSec === undefined ? '' : `, ${formatDuration(plannedSec)} planned`;
  return `Abandoned${deviceText}${planText}`;
}

/** Returns "Counts for Sun, Jun 14", or undefined when `session` counts for the date of its start. */
export function describeCountedDay(session: Session, dayStartHour: number): string | undefined {
  const day = getSessionDay(session, dayStartHour);
  if (day === getSessionDay(session, 0)) return undefined;
  return `Counts for ${formatDay(day, 'withoutYear')}`;
}
