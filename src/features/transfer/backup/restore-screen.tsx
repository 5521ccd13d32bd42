import { useState, type ReactElement } from 'react';

import { useApplication, useLocaleUpdates } from '../../../application/react/hooks';
import {
  pickBackupFile,
  unlockBackup,
  type PickedBackupFile,
} from '../../../application/transfer/backup/backup';
import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import { i18n } from '../../../i18n/i18n';
import { Button } from '../../../ui/inputs/button';
import { PasswordField } from '../../../ui/inputs/text-field';
import { EmptyState } from '../../../ui/layout/empty-state';
import { LinkRow } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { StackScreen } from '../../navigation/stack-screen';
import { CompletionScreen } from '../completion-screen';
import { ProgressFooter } from '../progress-footer';
import { useTransferAction } from '../use-transfer-action';
import { RestorePreviewScreen } from './restore-preview-screen';

/** Each step replaces the one before it, which frees the encrypted file and then its content. */
export function RestoreScreen(): ReactElement {
  useLocaleUpdates();
  const [step, setStep] = useState<'unlock' | { backup: Backup } | 'done'>('unlock');

  if (step === 'unlock') return <UnlockScreen onUnlock={(backup) => setStep({ backup })} />;
  if (step === 'done') {
    return (
      <CompletionScreen
        title={i18n.t('Restore', {}, { comment: 'A screen title: restore a backup' })}
        heading={i18n.t('Backup restored')}
        message={i18n.t('Your history, presets, mixes and badges are up to date.')}
      />
    );
  }
  return <RestorePreviewScreen backup={step.backup} onRestore={() => setStep('done')} />;
}

function UnlockScreen({ onUnlock }: { onUnlock: (backup: Backup) => void }): ReactElement {
  const application = useApplication();
  const [file, setFile] = useState<PickedBackupFile>();
  const [password, setPassword] = useState('');
  const { runAction, isBusy, showProgress, progressFraction, errorMessage } = useTransferAction(
    'restore',
    i18n.t('The backup could not be opened.'),
  );

  function chooseFile(): Promise<void> {
    return runAction(async () => {
      try {
        setFile((await pickBackupFile(application)) ?? file);
      } catch (error) {
        // The error is about the new file, so the previous file's name must not stay beside it.
        setFile(undefined);
        throw error;
      }
    });
  }

  async function submitPassword(): Promise<void> {
    if (!file || isBusy) return;
    await runAction(async () =>
      onUnlock(await unlockBackup(application, file, password, showProgress)),
    );
  }

  const button = file ? (
    <Button label={i18n.t('Unlock')} icon="lock" isBusy={isBusy} onPress={submitPassword} />
  ) : (
    <Button label={i18n.t('Choose a backup file')} isBusy={isBusy} onPress={chooseFile} />
  );

  return (
    <StackScreen
      title={i18n.t('Restore')}
      errorMessage={errorMessage}
      footer={
        <ProgressFooter label={i18n.t('Opening the backup…')} fraction={progressFraction}>
          {button}
        </ProgressFooter>
      }
    >
      {file ? (
        <>
          <Section>
            <LinkRow
              icon="file"
              label={file.name}
              detail={i18n.t('Choose another file')}
              isDisabled={isBusy}
              onPress={chooseFile}
            />
          </Section>
          <PasswordField
            label={i18n.t('Backup password')}
            value={password}
            onChangeText={setPassword}
            autoComplete="current-password"
            returnKeyType="done"
            onSubmitEditing={() => void submitPassword()}
          />
        </>
      ) : (
        <EmptyState
          icon="backup"
          title={i18n.t('Restore a backup')}
          message={i18n.t(
            'Choose the .fbk file and enter its password. You will see what changes before anything does.',
          )}
        />
      )}
    </StackScreen>
  );
}
