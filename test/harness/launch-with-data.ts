import type { Application } from '../../src/application/create-application';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import type { UserData } from '../../src/domain/transfer/backup/backup-payload';
import { createFakeServices, type FakeServices } from './fake-services';
import { launchApplication, seedDatabase } from './launch-application';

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
