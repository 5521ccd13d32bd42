import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useApplication, useObservable, useSelector } from '../../../application/react/hooks';
import { useClock } from '../../../application/react/system';
import { restoreBackup } from '../../../application/transfer/backup/backup';
import { getUserData } from '../../../application/transfer/user-data';
import { formatCount } from '../../../domain/text/format-text';
import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import {
  planRestore,
  type MergeChoices,
  type RestoreMode,
} from '../../../domain/transfer/backup/plan-restore';
import { Button } from '../../../ui/inputs/button';
import { OptionList, type Option } from '../../../ui/inputs/option-list';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { Banner } from '../../../ui/layout/banner';
import { RowNote, ValueRow } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { Overlay } from '../../../ui/overlays/overlay';
import { Text } from '../../../ui/theme/text';
import { StackScreen } from '../../navigation/stack-screen';
import { DataLossPanel } from '../data-loss-panel';
import { useTransferAction } from '../use-transfer-action';
import {
  describeBackup,
  describeChanges,
  describeDamage,
  describeReplacement,
  describeSettings,
  SessionChangesSection,
} from './restore-details';

const MODE_OPTIONS: Option<RestoreMode>[] = [
  { value: 'merge', label: 'Merge', detail: 'Add to what is here. Update older copies.' },
  { value: 'replace', label: 'Replace', detail: 'Keep only what is in the backup.' },
];

interface RestorePreviewScreenProps {
  backup: Backup;
  onRestore: () => void;
}

export function RestorePreviewScreen({
  backup,
  onRestore,
}: RestorePreviewScreenProps): ReactElement {
  const application = useApplication();
  const clock = useClock();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [choices, setChoices] = useState<MergeChoices>();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const [nowMs] = useState(() => clock.getNowMs());
  const needsRepair = useObservable(application.storage.isCorrupt) && mode === 'merge';
  // A session can end while the preview is open. `unlockBackup` has loaded the history.
  const storedData = useSelector(({ storage }) => getUserData(storage));
  const defaultPlan = useMemo(
    () => planRestore(storedData, backup, mode, nowMs),
    [storedData, backup, mode, nowMs],
  );
  const plan = useMemo(
    () => (choices ? planRestore(storedData, backup, mode, nowMs, choices) : defaultPlan),
    [storedData, backup, mode, nowMs, choices, defaultPlan],
  );
  // The sessions stay listed after the user chooses to keep this phone's copies.
  const sessionChanges = defaultPlan.sessions.changes;
  const damageMessage = describeDamage(backup);
  const { runAction, isBusy, errorMessage } = useTransferAction(
    'restore',
    'The restore failed, and your data is unchanged.',
  );

  function runRestore(): Promise<void> {
    setIsWarningOpen(false);
    return runAction(async () => {
      await restoreBackup(application, backup, mode, choices);
      onRestore();
    });
  }

  const footer =
    mode === 'merge' ? (
      <Button label="Merge backup" isBusy={isBusy} isDisabled={needsRepair} onPress={runRestore} />
    ) : (
      <Button label="Replace with backup" isBusy={isBusy} onPress={() => setIsWarningOpen(true)} />
    );

  return (
    <StackScreen title="Restore" errorMessage={errorMessage} footer={footer}>
      <Text variant="secondary">{describeBackup(backup, clock)}</Text>
      {damageMessage !== undefined && <Banner icon="alert" message={damageMessage} />}
      <OptionList label="How to restore" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {needsRepair && (
        <Banner
          tone="error"
          message="Some data on this phone is damaged. Repair it before you merge."
          action={{ label: 'Repair', onPress: () => router.navigate('/repair') }}
        />
      )}
      <Section title="What will change">
        <ValueRow label="Sessions" value={describeChanges(plan.sessions)} />
        {mode === 'merge' && sessionChanges.length > 0 && (
          <SwitchRow
            label="Keep this phone’s copies"
            detail={`Of the ${formatCount(sessionChanges.length, 'session')} listed below`}
            value={choices?.keepsStoredSessions ?? false}
            onChange={(keepsStoredSessions) => setChoices({ ...choices, keepsStoredSessions })}
          />
        )}
        <ValueRow label="Presets" value={describeChanges(plan.presets)} />
        <ValueRow label="Mixes" value={describeChanges(plan.mixes)} />
        {plan.mixes.renames.map(({ oldName, newName }) => (
          <RowNote
            key={newName}
            message={`Another mix is named “${oldName}”, so the backup’s becomes “${newName}”.`}
          />
        ))}
        <ValueRow label="Settings" value={describeSettings(plan)} />
        {mode === 'merge' && plan.hasDifferentSettings && (
          <SwitchRow
            label="Use the backup’s settings"
            detail="They differ from this phone’s"
            value={plan.usesBackupSettings}
            onChange={(usesBackupSettings) => setChoices({ ...choices, usesBackupSettings })}
          />
        )}
      </Section>
      {sessionChanges.length > 0 && <SessionChangesSection changes={sessionChanges} />}
      <Overlay isOpen={isWarningOpen} onClose={() => setIsWarningOpen(false)}>
        <DataLossPanel
          title="Replace all data?"
          message={describeReplacement(plan)}
          lostSessionCount={plan.sessions.removedCount}
          confirmLabel="Hold to replace"
          onConfirm={runRestore}
          onClose={() => setIsWarningOpen(false)}
        />
      </Overlay>
    </StackScreen>
  );
}
