import type { Application } from '../../src/application/create-application';
import { createBackup } from '../../src/application/transfer/create-backup';
import {
  pickBackupFile,
  restoreBackup,
  unlockBackup,
} from '../../src/application/transfer/restore-backup';
import type { UserData } from '../../src/domain/backup/backup-payload';
import type { RestoreMode } from '../../src/domain/backup/plan-restore';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import { createFakeServices, type FakeServices } from './fake-services';
import { launchApplication, seedDatabase } from './launch-application';

export const PASSWORD = 'quiet mind';

export type StoredData = Partial<Omit<UserData, 'settings'> & { settings: Partial<Settings> }>;
export type FakeApplication = Application & { services: FakeServices };

export async function createSeededServices({
  sessions = [],
  presets = [],
  mixes = [],
  settings,
}: StoredData = {}) {
  const services = createFakeServices();
  await seedDatabase(services, (transaction) => {
    transaction.putRecords('sessions', sessions);
    transaction.putRecords('presets', presets);
    transaction.putRecords('mixes', mixes);
    const updatedAt = '2026-06-01T00:00:00.000Z';
    if (settings) transaction.setValue('settings', { ...DEFAULT_SETTINGS, updatedAt, ...settings });
  });
  return services;
}

export async function launchWithData(
  data?: StoredData,
  overrides?: Partial<FakeServices>,
): Promise<FakeApplication> {
  const services = { ...(await createSeededServices(data)), ...overrides };
  return { ...(await launchApplication(services)), services };
}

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
