import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { Application } from '../create-application';
import { runWithRepair } from '../storage/repair-database';
import { resetUserRecords } from './backup/user-data';
import { deleteTemporaryFiles } from './files';

/** Keeps the purchase and an analytics opt-out. An active session ends and is not logged. */
export async function deleteAllData(application: Application): Promise<void> {
  const { storage, sessionController, sessionDeletion } = application;
  await runWithRepair(application, (transaction) => {
    const { analyticsOn } = storage.getValue('settings');
    resetUserRecords(transaction);
    transaction.resetValue('activeSession');
    transaction.resetValue('lastMode');
    transaction.resetValue('completedCountSinceAd');
    transaction.resetValue('eventQueue');
    // `updatedAt` returns to the epoch, so that a later Merge restores the backup's settings.
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, analyticsOn });
  });
  sessionDeletion.dismissUndo();
  await sessionController.refreshSession();
  await deleteTemporaryFiles(application);
}
