import type { UserData } from '../../../domain/transfer/backup/backup-payload';
import type { Storage } from '../../storage/storage';
import type { Transaction } from '../../storage/transaction';

/** The history must be loaded. */
export function getUserData(storage: Storage): UserData {
  return {
    sessions: storage.getRecords('sessions'),
    presets: storage.getRecords('presets'),
    mixes: storage.getRecords('mixes'),
    settings: storage.getValue('settings'),
  };
}

/** Removes the user's records, and the state of this device that holds copies of them. */
export function resetUserRecords(transaction: Transaction): void {
  transaction.resetTable('sessions');
  transaction.resetTable('presets');
  transaction.resetTable('mixes');
  transaction.resetTable('setups');
  transaction.resetValue('lastPreset');
  transaction.resetValue('sessionResult');
}
