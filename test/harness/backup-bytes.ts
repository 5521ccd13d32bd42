import {
  createBackup,
  pickBackupFile,
  restoreBackup,
  unlockBackup,
} from '../../src/application/transfer/backup/backup';
import type { RestoreMode } from '../../src/domain/transfer/backup/plan-restore';
import type { FakeServices } from './fake-services';
import { launchWithData, type FakeApplication, type StoredData } from './launch-with-data';

export const PASSWORD = 'quiet mind';

/** Makes a backup on another phone that holds `data`. */
export async function createBackupBytes(data?: StoredData, overrides?: Partial<FakeServices>) {
  const application = await launchWithData(data, overrides);
  await createBackup(application, PASSWORD);
  return application.services.files.getLastSharedFile().bytes;
}

export async function restoreBytes(
  application: FakeApplication,
  bytes: Uint8Array,
  mode: RestoreMode,
  password = PASSWORD,
) {
  application.services.files.fileToPick = { name: 'backup.fbk', bytes };
  const file = await pickBackupFile(application);
  await restoreBackup(application, await unlockBackup(application, file!, password), mode);
}
