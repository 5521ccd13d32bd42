import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useApplication, useSessions, useValue } from '../../application/react/hooks';
import { deleteAllData } from '../../application/transfer/user-data';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { useAsyncAction } from '../feedback/use-async-action';
import { DataLossPanel } from './data-loss-panel';

const WARNING =
  'Your badges, presets, mixes and settings will be deleted from this device. Only a ' +
  'backup can bring them back. A purchase is kept.';
const ACTIVE_SESSION_WARNING = 'The session in progress will end and will not be logged.';
const COMPLETION_PROPS = {
  title: 'All data deleted',
  message: 'Your history is empty, and your settings are back to their defaults.',
  closeLabel: 'Done',
};

export function DataSection(): ReactElement {
  return (
    <Section
      title="Your data"
      footnote="There is no account. A backup moves your data to a new phone."
    >
      <LinkRow label="Export" onPress={() => router.navigate('/export')} />
      <LinkRow label="Import" onPress={() => router.navigate('/import')} />
      <LinkRow label="Back up" onPress={() => router.navigate('/backup')} />
      <LinkRow label="Restore a backup" onPress={() => router.navigate('/restore')} />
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
    'Nothing was deleted.',
  );
  useAnnouncement(isDeleted ? COMPLETION_PROPS.title : undefined);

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
      <LinkRow label="Delete all data" tone="danger" hasChevron={false} onPress={openDialog} />
      <Overlay isOpen={isOpen} onClose={closeDialog}>
        {isDeleted ? (
          <DialogPanel {...COMPLETION_PROPS} onClose={closeDialog} />
        ) : (
          <DataLossPanel
            title="Delete all data?"
            message={hasActiveSession ? `${WARNING} ${ACTIVE_SESSION_WARNING}` : WARNING}
            lostSessionCount={sessionCount}
            confirmLabel="Hold to delete"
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
