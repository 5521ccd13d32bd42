import type { Session } from '../session/session';
import type { Badge } from './evaluate-badges';

/** Returns the badges that `session` unlocked. A hidden streak is not announced by its badges. */
export function getEarnedBadges(
  badges: readonly Badge[],
  session: Session,
  streakHidden: boolean,
): Badge[] {
  return badges.filter(
    ({ unlockedAt, metric }) =>
      unlockedAt === session.endedAt && !(streakHidden && metric === 'streak'),
  );
}
