import type { Session } from '../session/session';
import { formatDuration } from '../time/format-duration';
import { formatMinuteOfDay } from './format-day';
import { getMinuteOfDay } from './local-day';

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
