import { formatDay } from '../../../domain/history/format-day';
import {
  encodeBackupFile,
  IV_BYTE_COUNT,
  SALT_BYTE_COUNT,
} from '../../../domain/transfer/backup/backup-file';
import { encodeBackupPayload } from '../../../domain/transfer/backup/backup-payload';
import { encodePassword, passwordSchema } from '../../../domain/transfer/backup/password';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import { createFileSizeError, MAX_BACKUP_BYTE_COUNT } from '../../../domain/transfer/limits';
import type { Core } from '../../core';
import { loadHistoryStats } from '../../history/history-stats';
import { getToday } from '../../history/today';
import { deliverFile } from '../files';
import { getUserData } from './user-data';

const MIME_TYPE = 'application/octet-stream';

async function buildPayload(core: Core): Promise<Uint8Array> {
  const { badges } = await loadHistoryStats(core);
  return encodeBackupPayload(getUserData(core.storage), badges, core.services.clock.getNowMs());
}

async function encryptBackup(core: Core, password: string): Promise<Uint8Array> {
  const { cipher } = core.services;
  const salt = cipher.createRandomBytes(SALT_BYTE_COUNT);
  const iv = cipher.createRandomBytes(IV_BYTE_COUNT);
  // The payload is serialized while another thread derives the key.
  const [key, payload] = await Promise.all([
    cipher.deriveKey(encodePassword(password), salt),
    buildPayload(core),
  ]);
  return encodeBackupFile({ salt, ...(await cipher.encryptData(key, iv, payload)) });
}

/** Encrypts the user's data and opens the share sheet or the save dialog. */
export async function createBackup(
  core: Core,
  password: string,
  destination: FileDestination = 'share',
): Promise<DeliveryResult> {
  const bytes = await encryptBackup(core, passwordSchema.parse(password));
  // A larger backup could not be restored.
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) throw createFileSizeError(MAX_BACKUP_BYTE_COUNT);
  const name = `focus-timer-backup-${formatDay(getToday(core), 'iso')}.fbk`;
  return deliverFile(core, { name, bytes }, MIME_TYPE, destination);
}
