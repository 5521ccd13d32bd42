import { useMemo, useState, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useRecords, useSessions, useValue } from '../../application/react/store-hooks';
import { restoreBackup } from '../../application/transfer/restore-backup';
import type { Backup } from '../../domain/backup/backup-payload';
import {
  planRestore,
  type ChangeCounts,
  type RestoreMode,
  type RestorePlan,
} from '../../domain/backup/plan-restore';
import { formatDay } from '../../domain/history/format-day';
import { getLocalDay } from '../../domain/history/local-day';
import { formatCount } from '../../domain/text/format-count';
import type { TimeZone } from '../../domain/time/utc-offset';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import type { Option } from '../../ui/option';
import { OptionList } from '../../ui/option-list';
import { ValueRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { StackScreen } from '../navigation/stack-screen';
import { useTransferAction } from '../transfer/use-transfer-action';

const MODE_OPTIONS: Option<RestoreMode>[] = [
  { value: 'merge', label: 'Merge', detail: 'Add to what is here. The newer copy wins.' },
  { value: 'replace', label: 'Replace', detail: 'Keep only what is in the backup.' },
];

function describeChanges({ addedCount, changedCount, removedCount }: ChangeCounts): string {
  const counts = { removed: removedCount, added: addedCount, changed: changedCount };
  const changes = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${count.toLocaleString('en-US')}\u00a0${verb}`);
  return changes.length > 0 ? changes.join(', ') : 'No change';
}

function describeBackup({ createdAt, sessions }: Backup, timeZone: TimeZone): string {
  const content = `holds ${formatCount(sessions.length, 'session')}`;
  if (createdAt === undefined) return `This backup ${content}.`;
  return `This backup from ${formatDay(getLocalDay(Date.parse(createdAt), timeZone), 'date')} ${content}.`;
}

function describeReplacement({ sessions: { removedCount } }: RestorePlan): string {
  const warning =
    'The backup will replace your sessions, presets, mixes and settings. This cannot be undone.';
  if (removedCount === 0) return warning;
  return `You will lose ${formatCount(removedCount, 'session')} that the backup does not hold. ${warning}`;
}

/** Follows the store, because a session can end while the preview is open. */
function useRestorePlan(backup: Backup, mode: RestoreMode): RestorePlan {
  const sessions = useSessions();
  const presets = useRecords('presets');
  const mixes = useRecords('mixes');
  const settings = useValue('settings');
  if (!sessions)
    throw new Error('useRestorePlan was called before unlockBackup loaded the history');
  return useMemo(
    () => planRestore({ sessions, presets, mixes, settings }, backup, mode),
    [sessions, presets, mixes, settings, backup, mode],
  );
}

interface RestorePreviewScreenProps {
  backup: Backup;
  onRestore: () => void;
}

export function RestorePreviewScreen({
  backup,
  onRestore,
}: RestorePreviewScreenProps): ReactElement {
  const application = useApplication();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const plan = useRestorePlan(backup, mode);
  const { runAction, isBusy, errorMessage } = useTransferAction(
    'restore',
    'The restore failed, and your data is unchanged.',
  );

  function runRestore(): Promise<void> {
    setIsWarningOpen(false);
    return runAction(async () => {
      await restoreBackup(application, backup, mode);
      onRestore();
    });
  }

  const footer =
    mode === 'merge' ? (
      <Button label="Merge backup" isBusy={isBusy} onPress={runRestore} />
    ) : (
      <Button label="Replace with backup" isBusy={isBusy} onPress={() => setIsWarningOpen(true)} />
    );

  return (
    <StackScreen title="Restore" errorMessage={errorMessage} footer={footer}>
      <Text variant="secondary">{describeBackup(backup, application.services.clock)}</Text>
      <OptionList label="How to restore" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <Section title="What will change">
        <ValueRow label="Sessions" value={describeChanges(plan.sessions)} />
        <ValueRow label="Presets" value={describeChanges(plan.presets)} />
        <ValueRow label="Mixes" value={describeChanges(plan.mixes)} />
        <ValueRow label="Settings" value={plan.changesSettings ? 'From the backup' : 'No change'} />
      </Section>
      <Dialog
        isOpen={isWarningOpen}
        title="Replace all data?"
        message={describeReplacement(plan)}
        actions={[{ label: 'Replace everything', variant: 'destructive', onPress: runRestore }]}
        onClose={() => setIsWarningOpen(false)}
      />
    </StackScreen>
  );
}
