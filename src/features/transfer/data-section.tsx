import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useApplication, useSessions, useValue } from '../../application/react/hooks';
import { deleteAllData } from '../../application/transfer/user-data';
import { joinSentences } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { useAsyncAction } from '../feedback/use-async-action';
import { DataLossPanel } from './data-loss-panel';

function describeDeletion(hasActiveSession: boolean): string {
  const warning = i18n.t(
    'Your badges, presets, mixes and settings will be deleted from this device. Only a backup can bring them back. A purchase is kept.',
  );
  if (!hasActiveSession) return warning;
  return joinSentences(warning, i18n.t('The session in progress will end and will not be logged.'));
}

export function DataSection(): ReactElement {
  return (
    <Section
      title={i18n.t('Your data')}
      footnote={i18n.t('There is no account. A backup moves your data to a new phone.')}
    >
      <LinkRow
        label={i18n.t('Export', {}, { comment: 'A screen title and a row that opens it' })}
        onPress={() => router.navigate('/export')}
      />
      <LinkRow
        label={i18n.t('Import', {}, { comment: 'A screen title and a row that opens it' })}
        onPress={() => router.navigate('/import')}
      />
      <LinkRow
        label={i18n.t('Back up', {}, { comment: 'A verb: make a backup' })}
        onPress={() => router.navigate('/backup')}
      />
      <LinkRow label={i18n.t('Restore a backup')} onPress={() => router.navigate('/restore')} />
      <DeleteAllDataRow />
    </Section>
  );
}

function DeleteAllDataRow(): ReactElement {
  const application = useApplication();
  const sessionCount = useSessions()?.length;
  const hasActiveSession = useValue('activeSession') !== undefined;
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const { runAction, isBusy, errorMessage, clearError } = useAsyncAction(
    'delete-all-data',
    i18n.t('Nothing was deleted.'),
  );
  const completionTitle = i18n.t('All data deleted');
  useAnnouncement(isDeleted ? completionTitle : undefined);

  function openDialog(): void {
    clearError();
    setIsDeleted(false);
    setIsOpen(true);
  }

  function closeDialog(): void {
    setIsOpen(false);
  }

  async function deleteData(): Promise<void> {
    setIsDeleted(await runAction(() => deleteAllData(application)));
  }

  return (
    <>
      <LinkRow
        label={i18n.t('Delete all data')}
        tone="danger"
        hasChevron={false}
        onPress={openDialog}
      />
      <Overlay isOpen={isOpen} onClose={closeDialog}>
        {isDeleted ? (
          <DialogPanel
            title={completionTitle}
            message={i18n.t('Your history is empty, and your settings are back to their defaults.')}
            closeLabel={i18n.t('Done')}
            onClose={closeDialog}
          />
        ) : (
          <DataLossPanel
            title={i18n.t('Delete all data?')}
            message={describeDeletion(hasActiveSession)}
            lostSessionCount={sessionCount}
            confirmLabel={i18n.t('Hold to delete')}
            isBusy={isBusy}
            errorMessage={errorMessage}
            onConfirm={deleteData}
            onClose={closeDialog}
          />
        )}
      </Overlay>
    </>
  );
}
