import { screen } from 'expo-router/testing-library';

import { StorageError } from '../../../src/domain/storage/storage-fault';
import { buildSession } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { createSeededServices } from '../../harness/launch-with-data';
import { pressButton, renderApp } from '../../harness/render-app';

function createServicesWithInvalidRows() {
  const services = createFakeServices();
  services.database.tables.set('sessions', new Map([['a', '{']]));
  services.database.tables.set('values', new Map([['activeSession', '{']]));
  return services;
}

test('one notice counts the invalid rows of all tables', async () => {
  await renderApp(createServicesWithInvalidRows());

  expect(screen.getByRole('alert')).toHaveTextContent(/^2 damaged records could not be read/);
});

test('a closed notice stays closed after a relaunch', async () => {
  const services = createServicesWithInvalidRows();
  await renderApp(services);
  await pressButton('OK');

  screen.unmount();
  await renderApp(services);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a corrupt database is copied and repaired from its notice', async () => {
  const services = await createSeededServices({ sessions: [buildSession()] });
  services.database.isCorrupt = true;
  await renderApp(services);

  await pressButton('Repair');
  expect(screen.getByText(/including 1 session\./)).toBeOnTheScreen();
  await pressButton('Save a copy');
  await pressButton('Repair now');
  await pressButton('Done');

  expect(services.files.savedFiles).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [new StorageError('newer-version', 'schemaVersion is 3'), /Update the app/],
  [new Error('Error code 13: database or disk is full'), /Free up some storage/],
  [new Error('Error code 10: disk I/O error'), /restart your device/],
])('a load that fails with %s gives the advice %s alone', async (error, expectedAdvice) => {
  const services = createFakeServices();
  services.database.readRows = () => Promise.reject(error);

  await renderApp(services);

  expect(screen.getByText(/update|free up|restart/i)).toHaveTextContent(expectedAdvice);
});
