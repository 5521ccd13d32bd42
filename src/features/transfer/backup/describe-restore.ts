import { formatDay } from '../../../domain/history/format-day';
import { getLocalDay } from '../../../domain/history/local-day';
import { formatCount } from '../../../domain/text/format-text';
import type { TimeZone } from '../../../domain/time/utc-offset';
import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import type { RestorePlan, TablePlan } from '../../../domain/transfer/backup/plan-restore';

export function describeBackup({ createdAt, sessions }: Backup, timeZone: TimeZone): string {
  const content = `holds ${formatCount(sessions.length, 'session')}`;
  if (createdAt === undefined) return `This backup ${content}.`;
  const date = formatDay(getLocalDay(Date.parse(createdAt), timeZone), 'date');
  return `This backup from ${date} ${content}.`;
}

/** Returns undefined for an intact backup. */
export function describeDamage({ skippedCounts, hasInvalidSettings }: Backup): string | undefined {
  const { sessions, presets, mixes } = skippedCounts;
  const parts = [
    sessions > 0 && formatCount(sessions, 'session'),
    presets > 0 && formatCount(presets, 'preset'),
    mixes > 0 && `${mixes} ${mixes === 1 ? 'mix' : 'mixes'}`,
    hasInvalidSettings && 'part of the settings',
  ].filter(Boolean);
  if (parts.length === 0) return undefined;
  return `Damaged and left out: ${parts.join(', ')}. Everything else can be restored.`;
}

export function describeChanges({ addedCount, changes, removedCount }: TablePlan<unknown>): string {
  const counts = { removed: removedCount, added: addedCount, changed: changes.length };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${count.toLocaleString('en-US')}\u00a0${verb}`);
  return parts.length > 0 ? parts.join(', ') : 'No change';
}

export function describeSettings({
  hasDifferentSettings,
  usesBackupSettings,
}: RestorePlan): string {
  if (!hasDifferentSettings) return 'No change';
  return usesBackupSettings ? 'From the backup' : 'From this phone';
}

export function describeReplacement({ sessions: { changes } }: RestorePlan): string {
  const sessionEffect =
    changes.length > 0 ? `change ${formatCount(changes.length, 'session')} and ` : '';
  return `The backup will ${sessionEffect}replace your presets, mixes and settings. This cannot be undone.`;
}
