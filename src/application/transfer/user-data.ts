import type { UserData } from '../../domain/backup/backup-payload';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

/** The history must be loaded. */
export function getUserData(store: Store): UserData {
  return {
    sessions: store.getRecords('sessions'),
    presets: store.getRecords('presets'),
    mixes: store.getRecords('mixes'),
    settings: store.getValue('settings'),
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
