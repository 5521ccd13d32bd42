import { i18n } from '../../i18n/i18n';
import { formatDuration, formatTotalDuration } from '../time/format-duration';

export function formatDayCount(count: number): string {
  return i18n.t('{count, plural, one {# day} other {# days}}', { count });
}

export function formatSessionCount(count: number): string {
  return i18n.t('{count, plural, one {# session} other {# sessions}}', { count });
}

/** Returns "1 h 40 min of 4 h today". `completedSec` is undefined while the history loads. */
export function describeGoalProgress(goalMin: number, completedSec: number | undefined): string {
  const goalDuration = formatDuration(goalMin * 60);
  if (completedSec === undefined) return i18n.t('Goal of {goalDuration} today', { goalDuration });
  const duration = formatTotalDuration(completedSec);
  return i18n.t('{duration} of {goalDuration} today', { duration, goalDuration });
}
