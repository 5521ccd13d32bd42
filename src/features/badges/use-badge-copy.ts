import { useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { describeBadge, describeBadgeProgress } from '../../domain/badges/badge-copy';
import type { Badge } from '../../domain/badges/evaluate-badges';
import { formatDay } from '../../domain/history/format-day';

interface BadgeCopy {
  description: string;
  /** The unlock date, or the progress. */
  shortStatus: string;
  status: string;
}

export function useBadgeCopy(badge: Badge): BadgeCopy {
  const { uses24HourClock } = useLocale();
  const { badgeCopyVariant } = useValue('flags');
  const description = describeBadge(badge, badgeCopyVariant, uses24HourClock);
  if (badge.unlockedDay !== undefined) {
    const date = formatDay(badge.unlockedDay, 'date');
    return { description, shortStatus: date, status: `Unlocked ${date}` };
  }
  const progress = describeBadgeProgress(badge);
  const progressLabel = badge.metric === 'streak' ? 'Best so far' : 'So far';
  return { description, shortStatus: progress, status: `Locked. ${progressLabel}: ${progress}` };
}
