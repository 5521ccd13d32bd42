import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useApplication, useObservable, useSelector } from '../../../application/react/hooks';
import { useClock } from '../../../application/react/system';
import {
  previewRestore,
  restoreBackup,
  type RestorePreview,
} from '../../../application/transfer/backup/backup';
import { getDeviceData } from '../../../application/transfer/user-data';
import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import type { MergeChoices, RestoreMode } from '../../../domain/transfer/backup/plan-restore';
import { i18n } from '../../../i18n/i18n';
import { getModeLabel } from '../../../text/session/session-labels';
import {
  describeBackup,
  describeChanges,
  describeClampedSessions,
  describeDamage,
  describeReplacement,
  describeSettings,
} from '../../../text/transfer/describe-restore';
import { Button } from '../../../ui/inputs/button';
import { OptionList, type Option } from '../../../ui/inputs/option-list';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { Banner } from '../../../ui/layout/banner';
import { ProgressIndicator } from '../../../ui/layout/progress-indicator';
import { RowNote, ValueRow } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { Overlay } from '../../../ui/overlays/overlay';
import { Text } from '../../../ui/theme/text';
import { StackScreen } from '../../navigation/stack-screen';
import { DataLossPanel } from '../data-loss-panel';
import { ProgressFooter } from '../progress-footer';
import { useTransferAction } from '../use-transfer-action';
import { SessionChangesSection } from './session-changes-section';

function getRestoreModeOptions(): Option<RestoreMode>[] {
  return [
    {
      value: 'merge',
      label: i18n.t(
        'Merge',
        {},
        { comment: 'A verb: combine a backup with the data on the phone' },
      ),
      detail: i18n.t('Add to what is here. Update older copies.'),
    },
    {
      value: 'replace',
      label: i18n.t(
        'Replace',
        {},
        { comment: 'A verb: overwrite the data on the phone with a backup' },
      ),
      detail: i18n.t('Keep only what is in the backup.'),
    },
  ];
}

/** Returns the previous preview, with `isCurrent` false, until the next one is ready. */
function useRestorePreview(
  backup: Backup,
  mode: RestoreMode,
  choices: MergeChoices | undefined,
): { preview: RestorePreview | undefined; isCurrent: boolean } {
  const application = useApplication();
  // A session can end while the preview is open. `unlockBackup` has loaded the history.
  const storedData = useSelector(({ storage }) => getDeviceData(storage));
  const request = useMemo(
    () => previewRestore(application, storedData, backup, mode, choices),
    [application, storedData, backup, mode, choices],
  );
  const [response, setResponse] = useState<{ request: unknown; preview: RestorePreview }>();

  useEffect(() => {
    let isLatest = true;
    request
      .then((preview) => isLatest && setResponse({ request, preview }))
      .catch(application.errorReporter.createHandler('restore'));
    return () => {
      isLatest = false;
    };
  }, [application, request]);

  return { preview: response?.preview, isCurrent: response?.request === request };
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
  const clock = useClock();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [choices, setChoices] = useState<MergeChoices>();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const needsRepair = useObservable(application.storage.isCorrupt) && mode === 'merge';
  const { preview, isCurrent } = useRestorePreview(backup, mode, choices);
  const clampMessage = describeClampedSessions(backup);
  const damageMessage = describeDamage(backup);
  const { runAction, isBusy, showProgress, progressFraction, errorMessage } = useTransferAction(
    'restore',
    i18n.t('The restore failed, and your data is unchanged.'),
  );

  function runRestore(): Promise<void> {
    setIsWarningOpen(false);
    return runAction(async () => {
      await restoreBackup(application, backup, mode, choices, showProgress);
      onRestore();
    });
  }

  if (!preview) {
    return (
      <StackScreen title={i18n.t('Restore')}>
        <ProgressIndicator label={i18n.t('Comparing the backup with this phone…')} />
      </StackScreen>
    );
  }

  const { plan, sessionChanges } = preview;
  const isWaiting = isBusy || !isCurrent;
  const button =
    mode === 'merge' ? (
      <Button
        label={i18n.t('Merge backup')}
        isBusy={isWaiting}
        isDisabled={needsRepair}
        onPress={runRestore}
      />
    ) : (
      <Button
        label={i18n.t('Replace with backup')}
        isBusy={isWaiting}
        onPress={() => setIsWarningOpen(true)}
      />
    );

  return (
    <StackScreen
      title={i18n.t('Restore')}
      errorMessage={errorMessage}
      footer={
        <ProgressFooter label={i18n.t('Restoring…')} fraction={progressFraction}>
          {button}
        </ProgressFooter>
      }
    >
      <Text variant="secondary">{describeBackup(backup, clock)}</Text>
      {clampMessage !== undefined && <Text variant="secondary">{clampMessage}</Text>}
      {damageMessage !== undefined && <Banner icon="alert" message={damageMessage} />}
      <OptionList
        label={i18n.t('How to restore')}
        options={getRestoreModeOptions()}
        value={mode}
        onChange={setMode}
      />
      {needsRepair && (
        <Banner
          tone="error"
          message={i18n.t('Some data on this phone is damaged. Repair it before you merge.')}
          action={{ label: i18n.t('Repair'), onPress: () => router.navigate('/repair') }}
        />
      )}
      <Section title={i18n.t('What will change')}>
        <ValueRow label={i18n.t('Sessions')} value={describeChanges(plan.sessions)} />
        {mode === 'merge' && sessionChanges.length > 0 && (
          <SwitchRow
            label={i18n.t('Keep this phone’s copies')}
            detail={i18n.t(
              '{count, plural, one {Of the # session listed below} other {Of the # sessions listed below}}',
              { count: sessionChanges.length },
            )}
            value={choices?.keepsStoredSessions ?? false}
            onChange={(keepsStoredSessions) => setChoices({ ...choices, keepsStoredSessions })}
          />
        )}
        <ValueRow label={i18n.t('Presets')} value={describeChanges(plan.presets)} />
        <ValueRow label={i18n.t('Mixes')} value={describeChanges(plan.mixes)} />
        {plan.mixes.renames.map(({ oldName, newName }) => (
          <RowNote
            key={newName}
            message={i18n.t(
              'Another mix is named “{oldName}”, so the backup’s becomes “{newName}”.',
              { oldName, newName },
            )}
          />
        ))}
        {plan.modeScreens.changes.map((change) => (
          <ValueRow
            key={change.mode}
            label={getModeLabel(change.mode)}
            detail={i18n.t('Timer, sound and label')}
            value={change.isReset ? i18n.t('Back to default') : i18n.t('From the backup')}
          />
        ))}
        <ValueRow label={i18n.t('Settings')} value={describeSettings(plan)} />
        {mode === 'merge' && plan.hasDifferentSettings && (
          <SwitchRow
            label={i18n.t('Use the backup’s settings')}
            detail={i18n.t('They differ from this phone’s')}
            value={plan.usesBackupSettings}
            onChange={(usesBackupSettings) => setChoices({ ...choices, usesBackupSettings })}
          />
        )}
      </Section>
      {sessionChanges.length > 0 && <SessionChangesSection changes={sessionChanges} />}
      <Overlay isOpen={isWarningOpen} onClose={() => setIsWarningOpen(false)}>
        <DataLossPanel
          title={i18n.t('Replace all data?')}
          message={describeReplacement(plan)}
          lostSessionCount={plan.sessions.removedCount}
          confirmLabel={i18n.t('Hold to replace')}
          onConfirm={runRestore}
          onClose={() => setIsWarningOpen(false)}
        />
      </Overlay>
    </StackScreen>
  );
}
