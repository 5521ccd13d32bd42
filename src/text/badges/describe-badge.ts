import { DAY_PERIODS, type DayPeriod } from '../../domain/badges/badge-definitions';
import type { BadgeGroupName } from '../../domain/badges/badge-highlights';
import type { Badge } from '../../domain/badges/evaluate-badges';
import type { Mode } from '../../domain/session/session';
import { joinSentences } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { formatMinuteOfDay } from '../time/format-day';
import { formatTotalDuration } from '../time/format-duration';

type BadgeCopyVariant = 'plain' | 'encouraging';

const MODE_RULES: Record<Mode, (count: number) => string> = {
  focus: (count) =>
    i18n.t(
      '{count, plural, =1 {Complete your first focus session.} other {Complete # focus sessions.}}',
      { count },
    ),
  meditate: (count) =>
    i18n.t(
      '{count, plural, =1 {Complete your first meditation.} other {Complete # meditations.}}',
      { count },
    ),
  breathe: (count) =>
    i18n.t(
      '{count, plural, =1 {Complete your first breathing session.} other {Complete # breathing sessions.}}',
      { count },
    ),
};

type DescribePeriodRule = (count: number, startTime: string, endTime: string) => string;

const PERIOD_RULES: Record<DayPeriod, DescribePeriodRule> = {
  dawn: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first dawn session ({startTime} to {endTime}).} other {Complete # dawn sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
  morning: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first morning session ({startTime} to {endTime}).} other {Complete # morning sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
  midday: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first midday session ({startTime} to {endTime}).} other {Complete # midday sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
  afternoon: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first afternoon session ({startTime} to {endTime}).} other {Complete # afternoon sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
  evening: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first evening session ({startTime} to {endTime}).} other {Complete # evening sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
  night: (count, startTime, endTime) =>
    i18n.t(
      '{count, plural, =1 {Complete your first night session ({startTime} to {endTime}).} other {Complete # night sessions ({startTime} to {endTime}).}}',
      { count, startTime, endTime },
    ),
};

/** Returns the condition that unlocks a badge. */
function getBadgeRule({ metric, threshold: count }: Badge, uses24HourClock: boolean): string {
  switch (metric) {
    case 'hours':
      return i18n.t('Practice for {count, plural, one {# hour} other {# hours}} in total.', {
        count,
      });
    case 'streak':
      return i18n.t('Practice {count, plural, one {# day} other {# days}} in a row.', { count });
    case 'focus':
    case 'meditate':
    case 'breathe':
      return MODE_RULES[metric](count);
    default: {
      const { startHour, endHour } = DAY_PERIODS[metric];
      const formatHour = (hour: number): string => formatMinuteOfDay(hour * 60, uses24HourClock);
      return PERIOD_RULES[metric](count, formatHour(startHour), formatHour(endHour));
    }
  }
}

function getEncouragement({ metric, threshold, progress, unlockedAt }: Badge): string {
  if (unlockedAt) {
    return metric === 'streak'
      ? i18n.t('You kept coming back.')
      : i18n.t('You made the time for it.');
  }
  if (progress === 0) return i18n.t('Begin whenever you are ready.');
  return progress * 2 >= threshold
    ? i18n.t('You are well on your way.')
    : i18n.t('Every session counts.');
}

/** Returns the rule, followed in the `encouraging` variant by a sentence that fits the progress. */
export function describeBadge(
  badge: Badge,
  variant: BadgeCopyVariant,
  uses24HourClock: boolean,
): string {
  const rule = getBadgeRule(badge, uses24HourClock);
  return variant === 'plain' ? rule : joinSentences(rule, getEncouragement(badge));
}

function describeCount(count: number, total: number): string {
  return i18n.t('{count, number} of {total, number}', { count, total });
}

// With more hours, the minutes no longer fit under a badge.
const MAX_HOURS_WITH_MINUTES = 5;

/** Returns "59 min of 1 h", "12 of 25 hours", "3 of 7 days" or, for sessions, "12 of 25". */
export function describeBadgeProgress({ metric, threshold, progress }: Badge): string {
  if (metric === 'hours' && threshold <= MAX_HOURS_WITH_MINUTES) {
    const formatHours = (hours: number): string => formatTotalDuration(Math.round(hours * 3600));
    return i18n.t('{duration} of {totalDuration}', {
      duration: formatHours(progress),
      totalDuration: formatHours(threshold),
    });
  }
  const count = Math.floor(progress);
  switch (metric) {
    case 'hours':
      return i18n.t('{count, number} of {threshold, plural, one {# hour} other {# hours}}', {
        count,
        threshold,
      });
    case 'streak':
      return i18n.t('{count, number} of {threshold, plural, one {# day} other {# days}}', {
        count,
        threshold,
      });
    default:
      return describeCount(count, threshold);
  }
}

/** Returns "12 of 108". */
export function describeUnlockedCount(badges: readonly Badge[]): string {
  return describeCount(badges.filter(({ unlockedAt }) => unlockedAt).length, badges.length);
}

const GROUP_TITLES: Record<BadgeGroupName, () => string> = {
  hours: () => i18n.t('Total hours'),
  streak: () => i18n.t('Days in a row'),
  focus: () => i18n.t('Focus sessions'),
  meditate: () => i18n.t('Meditations'),
  breathe: () => i18n.t('Breathing sessions'),
  timeOfDay: () => i18n.t('Time of day'),
};

export function getBadgeGroupTitle(groupName: BadgeGroupName): string {
  return GROUP_TITLES[groupName]();
}
