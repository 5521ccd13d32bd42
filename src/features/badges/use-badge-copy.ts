import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/storage-hooks';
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
  const { device } = useApplication().services;
  const { badgeCopyVariant } = useValue('flags');
  const description = describeBadge(badge, badgeCopyVariant, device.uses24HourClock());
  if (badge.unlockedDay !== undefined) {
    const date = formatDay(badge.unlockedDay, 'date');
    return { description, shortStatus: date, status: `Unlocked ${date}` };
  }
  const progress = describeBadgeProgress(badge);
  const progressLabel = badge.metric === 'streak' ? 'Best so far' : 'So far';
  return { description, shortStatus: progress, status: `Locked. ${progressLabel}: ${progress}` };
}
