import {
  createAuthenticationError,
  decodeBackupFile,
  type BackupFile,
} from '../../../domain/transfer/backup/backup-file';
import {
  decodeBackupPayload,
  type Backup,
  type UserData,
} from '../../../domain/transfer/backup/backup-payload';
import { encodePassword } from '../../../domain/transfer/backup/password';
import {
  planRestore,
  type MergeChoices,
  type RestoreMode,
} from '../../../domain/transfer/backup/plan-restore';
import { MAX_BACKUP_BYTE_COUNT } from '../../../domain/transfer/limits';
import type { Core } from '../../core';
import type { Application } from '../../create-application';
import { refreshSetups } from '../../presets/setups';
import { runWithRepair } from '../../storage/repair-database';
import type { Transaction } from '../../storage/transaction';
import { pickFile } from '../files';
import { getUserData, resetUserRecords } from './user-data';

export interface PickedBackupFile extends BackupFile {
  name: string;
}

/** Resolves with undefined when the user closes the picker. */
export async function pickBackupFile(core: Core): Promise<PickedBackupFile | undefined> {
  const file = await pickFile(core, MAX_BACKUP_BYTE_COUNT);
  return file && { name: file.name, ...decodeBackupFile(file.bytes, file.name) };
}

/** Decrypts and validates `file`, and loads the history that a preview compares it with. */
export async function unlockBackup(
  { storage, services: { cipher } }: Core,
  file: BackupFile,
  password: string,
): Promise<Backup> {
  const key = await cipher.deriveKey(encodePassword(password), file.salt);
  const payload = await cipher.decryptData(key, file);
  if (!payload) throw createAuthenticationError();
  await storage.loadHistory();
  return decodeBackupPayload(payload);
}

/** Writes in one transaction. An active session continues, and is logged when it ends. */
export async function restoreBackup(
  application: Application,
  backup: UserData,
  mode: RestoreMode,
  choices?: MergeChoices,
): Promise<void> {
  const { storage, services, sessionController, sessionDeletion } = application;

  function collectChanges(transaction: Transaction): void {
    const plan = planRestore(
      getUserData(storage),
      backup,
      mode,
      services.clock.getNowMs(),
      choices,
    );
    const presets = plan.presets.records;
    const mixes = plan.mixes.records;
    if (mode === 'replace') resetUserRecords(transaction);
    else refreshSetups(storage, transaction, { presets, mixes });
    transaction.putRecords('sessions', plan.sessions.records);
    transaction.putRecords('presets', presets);
    transaction.putRecords('mixes', mixes);
    transaction.setValue('settings', plan.settings);
  }

  await storage.loadHistory();
  if (mode === 'replace') await runWithRepair(application, collectChanges);
  else await storage.runTransaction(collectChanges);
  sessionDeletion.dismissUndo();
  await sessionController.refreshSession();
}
