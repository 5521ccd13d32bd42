import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { UserData } from '../../domain/transfer/backup/backup-payload';
import type { DeviceData } from '../../domain/transfer/backup/plan-mode-screens';
import type { Application } from '../create-application';
import { runWithRepair } from '../storage/repair-database';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { deleteTemporaryFiles } from './files';

/** The history must be loaded. */
export function getUserData(storage: Storage): UserData {
  return {
    sessions: storage.getRecords('sessions'),
    presets: storage.getRecords('presets'),
    mixes: storage.getRecords('mixes'),
    settings: storage.getValue('settings'),
  };
}

/** The history must be loaded. */
export function getDeviceData(storage: Storage): DeviceData {
  return {
    ...getUserData(storage),
    setups: storage.getRecords('setups'),
    selectedLabels: storage.getValue('selectedLabels'),
  };
}

/** Removes the user's records, and the state of this device that holds copies of them. */
export function resetUserRecords(transaction: Transaction): void {
  transaction.resetTable('sessions');
  transaction.resetTable('presets');
  transaction.resetTable('mixes');
  transaction.resetTable('setups');
  transaction.resetValue('lastPreset');
  transaction.resetValue('selectedLabels');
  transaction.resetValue('sessionResult');
}

/** Keeps the purchase and the analytics consent. An active session ends and is not logged. */
export async function deleteAllData(application: Application): Promise<void> {
  const { storage, sessionController, sessionDeletion } = application;

  function collectChanges(transaction: Transaction): void {
    const { analyticsOn } = storage.getValue('settings');
    resetUserRecords(transaction);
    transaction.resetValue('activeSession');
    transaction.resetValue('lastMode');
    transaction.resetValue('completedCountSinceAd');
    transaction.resetValue('eventQueue');
    // `updatedAt` returns to the epoch, so that a later Merge restores the backup's settings.
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, analyticsOn });
  }

  await runWithRepair(application, () => storage.runTransaction(collectChanges));
  sessionDeletion.dismissUndo();
  await sessionController.refreshSession();
  await deleteTemporaryFiles(application);
}
