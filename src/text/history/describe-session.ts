import { getMinuteOfDay, getSessionDay } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
import { formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getModeLabel } from '../session/session-labels';
import { formatDay, formatMinuteOfDay } from '../time/format-day';
import { formatDuration } from '../time/format-duration';

export function getSessionTitle({ label, mode }: Pick<Session, 'label' | 'mode'>): string {
  return label ?? getModeLabel(mode);
}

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
  const isOnWatch = device === 'watch';
  if (status === 'completed') return isOnWatch ? i18n.t('Completed on watch') : i18n.t('Completed');
  if (plannedSec === undefined) {
    return isOnWatch ? i18n.t('Abandoned on watch') : i18n.t('Abandoned');
  }
  const duration = formatDuration(plannedSec);
  return isOnWatch
    ? i18n.t('Abandoned on watch, {duration} planned', { duration })
    : i18n.t('Abandoned, {duration} planned', { duration });
}

/** Returns "Counts for Sun, Jun 14", or undefined when `session` counts for the date of its start. */
export function describeCountedDay(session: Session, dayStartHour: number): string | undefined {
  const day = getSessionDay(session, dayStartHour);
  if (day === getSessionDay(session, 0)) return undefined;
  return i18n.t(
    'Counts for {date}',
    { date: formatDay(day, 'withoutYear') },
    { comment: 'A session after midnight is added to the total of the day before' },
  );
}

/** Returns "+2", "−1.5" or "0", rounded to one decimal. */
export function formatClarityShift(clarityShift: number): string {
  const magnitude = Math.round(Math.abs(clarityShift) * 10) / 10;
  if (magnitude === 0) return formatNumber(0);
  return `${clarityShift > 0 ? '+' : '−'}${formatNumber(magnitude)}`;
}
