import type { Session } from '../session/session';
import { evaluateBadges, type Badge } from './evaluate-badges';

const GROUP_NAMES = ['hours', 'streak', 'focus', 'meditate', 'breathe', 'timeOfDay'] as const;

export type BadgeGroupName = (typeof GROUP_NAMES)[number];

/** Each metric is a group, except that the six periods of the day share one. */
export function getGroupName({ metric }: Badge): BadgeGroupName {
  return GROUP_NAMES.find((name) => name === metric) ?? 'timeOfDay';
}

export function groupBadges(badges: readonly Badge[]): { name: BadgeGroupName; badges: Badge[] }[] {
  return GROUP_NAMES.map((name) => ({
    name,
    badges: badges.filter((badge) => getGroupName(badge) === name),
  }));
}

/** Only the current streak can still reach a locked streak badge, so it is the badge's progress. */
export function applyCurrentStreak(badges: readonly Badge[], currentStreak: number): Badge[] {
  return badges.map((badge) =>
    badge.metric === 'streak' && !badge.unlockedAt ? { ...badge, progress: currentStreak } : badge,
  );
}

/** A hidden streak is not announced by its badges. */
export function omitHiddenBadges(badges: readonly Badge[], streakHidden: boolean): Badge[] {
  return badges.filter(({ metric }) => !(streakHidden && metric === 'streak'));
}

/** Returns the unlocked badges, the latest first. */
export function listLatestBadges(badges: readonly Badge[]): Badge[] {
  return badges
    .flatMap((badge) => (badge.unlockedAt ? { badge, timeMs: Date.parse(badge.unlockedAt) } : []))
    .sort((left, right) => right.timeMs - left.timeMs || right.badge.level - left.badge.level)
    .map(({ badge }) => badge);
}

/** Returns the locked badge of each group that has the largest share of its threshold. */
export function listNextBadges(badges: readonly Badge[]): Badge[] {
  const getRatio = ({ progress, threshold }: Badge): number => progress / threshold;
  return groupBadges(badges).flatMap((group) =>
    group.badges
      .filter(({ unlockedAt }) => !unlockedAt)
      .sort((left, right) => getRatio(right) - getRatio(left) || left.id - right.id)
      .slice(0, 1),
  );
}

interface EvaluatedHistory {
  sessions: readonly Session[];
  dayStartHour: number;
  badges: readonly Badge[];
}

/**
 * Returns the badges that would be locked without the sessions of `sessionIds`. A session in the
 * past can complete a badge whose `unlockedAt` is that of a later session.
 */
export function listEarnedBadges(
  { sessions, dayStartHour, badges }: EvaluatedHistory,
  sessionIds: readonly string[],
): Badge[] {
  const ids = new Set(sessionIds);
  const firstEndMs = sessions
    .filter(({ id }) => ids.has(id))
    .reduce((minMs, { endedAt }) => Math.min(minMs, Date.parse(endedAt)), Infinity);
  const candidates = badges.filter(
    ({ unlockedAt }) => unlockedAt !== undefined && Date.parse(unlockedAt) >= firstEndMs,
  );
  // Most sessions unlock nothing, and need no second evaluation of the history.
  if (candidates.length === 0) return [];
  const otherSessions = sessions.filter(({ id }) => !ids.has(id));
  const lockedIds = evaluateBadges(otherSessions, dayStartHour)
    .filter(({ unlockedAt }) => !unlockedAt)
    .map(({ id }) => id);
  return candidates.filter(({ id }) => lockedIds.includes(id));
}
