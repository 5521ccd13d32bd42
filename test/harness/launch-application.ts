import { createApplication } from '../../src/application/create-application';
import { createStorage } from '../../src/application/storage/storage';
import type { Transaction } from '../../src/application/storage/transaction';
import type { Services } from '../../src/services/services';
import type { FakeClock } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';

/** Launches without screens. An application that ran on `services` before counts as killed. */
export async function launchApplication(services: Services & { clock: FakeClock }) {
  services.clock.cancelTimers();
  const application = createApplication(services);
  await flushPromises();
  return application;
}

/** Opens the storage without an application. An error that it would report fails the test. */
export function openStorage(database: Services['database']) {
  return createStorage(database, (error) => {
    throw error;
  });
}

/** Stores data before a launch. */
export function seedDatabase(
  { database }: Pick<Services, 'database'>,
  collectChanges: (transaction: Transaction) => void,
) {
  return openStorage(database).runTransaction(collectChanges);
}
