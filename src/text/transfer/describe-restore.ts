import { getLocalDay } from '../../domain/history/local-day';
import type { TimeZone } from '../../domain/time/utc-offset';
import type { Backup } from '../../domain/transfer/backup/backup-payload';
import type { RestorePlan, TablePlan } from '../../domain/transfer/backup/plan-restore';
import { formatCommaList } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { formatSessionCount } from '../history/describe-totals';
import { formatDay } from '../time/format-day';

export function describeBackup({ createdAt, sessions }: Backup, timeZone: TimeZone): string {
  const count = sessions.length;
  if (createdAt === undefined) {
    return i18n.t('This backup holds {count, plural, one {# session} other {# sessions}}.', {
      count,
    });
  }
  const date = formatDay(getLocalDay(Date.parse(createdAt), timeZone), 'date');
  return i18n.t(
    'This backup from {date} holds {count, plural, one {# session} other {# sessions}}.',
    { date, count },
  );
}

/** Returns undefined for an intact backup. */
export function describeDamage({ skippedCounts, hasInvalidSettings }: Backup): string | undefined {
  const { sessions, presets, mixes } = skippedCounts;
  const parts = [
    sessions > 0 && formatSessionCount(sessions),
    presets > 0 && i18n.t('{count, plural, one {# preset} other {# presets}}', { count: presets }),
    mixes > 0 && i18n.t('{count, plural, one {# mix} other {# mixes}}', { count: mixes }),
    hasInvalidSettings &&
      i18n.t('part of the settings', {}, { comment: 'An item in the list of what is damaged' }),
  ].filter((part) => part !== false);
  if (parts.length === 0) return undefined;
  return i18n.t('Damaged and left out: {list}. Everything else can be restored.', {
    list: formatCommaList(parts),
  });
}

/** Returns undefined when no session was clamped. */
export function describeClampedSessions({ clampedSessionCount }: Backup): string | undefined {
  if (clampedSessionCount === 0) return undefined;
  return i18n.t(
    '{count, plural, one {# session has} other {# sessions have}} times out of range, so the nearest valid times are used.',
    { count: clampedSessionCount },
  );
}

export function describeChanges({ addedCount, changes, removedCount }: TablePlan<unknown>): string {
  const changedCount = changes.length;
  const parts = [
    removedCount > 0 &&
      i18n.t(
        '{count, number}\u00a0removed',
        { count: removedCount },
        { comment: 'Sessions, presets or mixes' },
      ),
    addedCount > 0 &&
      i18n.t(
        '{count, number}\u00a0added',
        { count: addedCount },
        { comment: 'Sessions, presets or mixes' },
      ),
    changedCount > 0 &&
      i18n.t(
        '{count, number}\u00a0changed',
        { count: changedCount },
        { comment: 'Sessions, presets or mixes' },
      ),
  ].filter((part) => part !== false);
  return parts.length > 0 ? formatCommaList(parts) : i18n.t('No change');
}

export function describeSettings({
  hasDifferentSettings,
  usesBackupSettings,
}: RestorePlan): string {
  if (!hasDifferentSettings) return i18n.t('No change');
  return usesBackupSettings ? i18n.t('From the backup') : i18n.t('From this phone');
}

export function describeReplacement({ sessions: { changes } }: RestorePlan): string {
  return changes.length > 0
    ? i18n.t(
        'The backup will change {count, plural, one {# session} other {# sessions}} and replace your presets, mixes and settings. This cannot be undone.',
        { count: changes.length },
      )
    : i18n.t('The backup will replace your presets, mixes and settings. This cannot be undone.');
}
