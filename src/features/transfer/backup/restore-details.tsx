import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../application/react/system';
import { formatDay } from '../../../domain/history/format-day';
import { getLocalDay } from '../../../domain/history/local-day';
import type { Session } from '../../../domain/session/session';
import { formatCount } from '../../../domain/text/format-text';
import type { TimeZone } from '../../../domain/time/utc-offset';
import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import type {
  ChangedRecord,
  RestorePlan,
  TablePlan,
} from '../../../domain/transfer/backup/plan-restore';
import {
  formatSessionInstant,
  listSessionDifferences,
  sortSessionChanges,
  type FieldDifference,
} from '../../../domain/transfer/backup/session-differences';
import { getModeLabel } from '../../../text/session/session-labels';
import { LinkRow } from '../../../ui/layout/row';
import { Section, SectionItem } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';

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

const PAGE_SESSION_COUNT = 20;

function FieldDifferenceText({ label, before, after }: FieldDifference): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="secondary" tone="text">{`This phone: ${before}`}</Text>
      <Text variant="secondary" tone="text">{`Backup: ${after}`}</Text>
    </View>
  );
}

function SessionChangeItem({ change }: { change: ChangedRecord<Session> }): ReactElement {
  const { uses24HourClock } = useLocale();
  const startText = formatSessionInstant(change.before, 'startedAt', uses24HourClock);
  const differences = listSessionDifferences(change, uses24HourClock);
  return (
    <SectionItem>
      <Text>{`${getModeLabel(change.before.mode)} · ${startText}`}</Text>
      {differences.map((difference) => (
        <FieldDifferenceText key={difference.label} {...difference} />
      ))}
      {differences.length === 0 && (
        <Text variant="caption">Only details differ, such as its preset or plan.</Text>
      )}
    </SectionItem>
  );
}

/** Shows both copies of each session, a page at a time. */
export function SessionChangesSection({
  changes,
}: {
  changes: readonly ChangedRecord<Session>[];
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SESSION_COUNT);
  const sortedChanges = useMemo(() => sortSessionChanges(changes), [changes]);
  const hiddenCount = changes.length - visibleCount;
  return (
    <Section title="Sessions that differ">
      {sortedChanges.slice(0, visibleCount).map((change) => (
        <SessionChangeItem key={change.before.id} change={change} />
      ))}
      {hiddenCount > 0 && (
        <LinkRow
          label="Show more"
          value={formatCount(hiddenCount, 'session')}
          tone="accent"
          hasChevron={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SESSION_COUNT)}
        />
      )}
    </Section>
  );
}
