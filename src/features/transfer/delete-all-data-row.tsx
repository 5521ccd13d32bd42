import { useState, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/store-hooks';
import { deleteAllData } from '../../application/transfer/delete-all-data';
import type { ButtonProps } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { LinkRow } from '../../ui/row';
import { useAnnouncement } from '../../ui/use-announcement';
import { useAsyncAction } from '../feedback/use-async-action';

const WARNING =
  'Your sessions, badges, presets, mixes and settings will be deleted from this device. Only a ' +
  'backup can bring them back. A purchase is kept.';
const ACTIVE_SESSION_WARNING = 'The session in progress will end and will not be logged.';
const COMPLETION_PROPS = {
  title: 'All data deleted',
  message: 'Your history is empty, and your settings are back to their defaults.',
  closeLabel: 'Done',
};

export function DeleteAllDataRow(): ReactElement {
  const application = useApplication();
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

  const deleteAction: ButtonProps = {
    label: 'Delete everything',
    variant: 'destructive',
    isBusy,
    onPress: async () => setIsDeleted(await runAction(() => deleteAllData(application))),
  };
  const confirmationProps = {
    title: 'Delete all data?',
    message: hasActiveSession ? `${WARNING} ${ACTIVE_SESSION_WARNING}` : WARNING,
    actions: [deleteAction],
    errorMessage,
  };

  return (
    <>
      <LinkRow label="Delete all data" tone="danger" hasChevron={false} onPress={openDialog} />
      <Dialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...(isDeleted ? COMPLETION_PROPS : confirmationProps)}
      />
    </>
  );
}
