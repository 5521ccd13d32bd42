import { formatMinuteOfDay } from '../history/format-day';
import { formatCount } from '../text/format-text';
import { formatTotalDuration } from '../time/format-duration';
import { DAY_PERIODS, type BadgeMetric, type DayPeriod } from './badge-definitions';
import type { Badge } from './evaluate-badges';

type BadgeCopyVariant = 'plain' | 'encouraging';

const METRIC_NOUNS: Record<BadgeMetric, string> = {
  hours: 'hour',
  streak: 'day',
  focus: 'focus session',
  meditate: 'meditation',
  breathe: 'breathing session',
  dawn: 'dawn session',
  morning: 'morning session',
  midday: 'midday session',
  afternoon: 'afternoon session',
  evening: 'evening session',
  night: 'night session',
};

function describePeriod(dayPeriod: DayPeriod, uses24HourClock: boolean): string {
  const { startHour, endHour } = DAY_PERIODS[dayPeriod];
  const formatHour = (hour: number): string => formatMinuteOfDay(hour * 60, uses24HourClock);
  return `${formatHour(startHour)} to ${formatHour(endHour)}`;
}

/** Returns the condition that unlocks `badge`. */
function getBadgeRule({ metric, threshold }: Badge, uses24HourClock: boolean): string {
  const amount = formatCount(threshold, METRIC_NOUNS[metric]);
  const sessions = threshold === 1 ? `your first ${METRIC_NOUNS[metric]}` : amount;
  switch (metric) {
    case 'hours':
      return `Practice for ${amount} in total.`;
    case 'streak':
      return `Practice ${amount} in a row.`;
    case 'focus':
    case 'meditate':
    case 'breathe':
      return `Complete ${sessions}.`;
    default:
      return `Complete ${sessions} (${describePeriod(metric, uses24HourClock)}).`;
  }
}

function getEncouragement({ metric, threshold, progress, unlockedAt }: Badge): string {
  if (unlockedAt)
    return metric === 'streak' ? 'You kept coming back.' : 'You made the time for it.';
  if (progress === 0) return 'Begin whenever you are ready.';
  return progress * 2 >= threshold ? 'You are well on your way.' : 'Every session counts.';
}

/** Returns the rule, followed in the `encouraging` variant by a sentence that fits the progress. */
export function describeBadge(
  badge: Badge,
  variant: BadgeCopyVariant,
  uses24HourClock: boolean,
): string {
  const rule = getBadgeRule(badge, uses24HourClock);
  return variant === 'plain' ? rule : `${rule} ${getEncouragement(badge)}`;
}

// With more hours, the minutes no longer fit under a badge.
const MAX_HOURS_WITH_MINUTES = 5;

/** Returns "59 min of 1 h", "12 of 25 hours", "3 of 7 days" or, for sessions, "12 of 25". */
export function describeBadgeProgress({ metric, threshold, progress }: Badge): string {
  if (metric === 'hours' && threshold <= MAX_HOURS_WITH_MINUTES) {
    const formatHours = (hours: number): string => formatTotalDuration(Math.round(hours * 3600));
    return `${formatHours(progress)} of ${formatHours(threshold)}`;
  }
  const hasUnit = metric === 'hours' || metric === 'streak';
  const target = hasUnit
    ? formatCount(threshold, METRIC_NOUNS[metric])
    : threshold.toLocaleString('en-US');
  return `${Math.floor(progress).toLocaleString('en-US')} of ${target}`;
}

/** Returns "12 of 108". */
export function describeUnlockedCount(badges: readonly Badge[]): string {
  return `${badges.filter(({ unlockedAt }) => unlockedAt).length} of ${badges.length}`;
}
