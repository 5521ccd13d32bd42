import { type DatabaseProxy, startDatabaseProxy } from './database-proxy';
import { buildBatch } from './event-builders';
import { readStoredIds, runEventLoad } from './event-load';
import { type ServerProcess, startServerProcess } from './server-process';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database';
import { postJson } from './test-server';
import { waitUntil } from './wait-until';

let database: TemporaryDatabase;
let proxy: DatabaseProxy;
let server: ServerProcess;

const getHealthStatus = async () => (await fetch(`${server.url}/healthz`)).status;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startServerProcess({
    DATABASE_URL: proxy.url,
    DATABASE_TIMEOUT_MS: '1000',
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
});
beforeEach(async () => {
  proxy.setState('up');
  await waitUntil(async () => (await getHealthStatus()) === 200);
  await database.query('DELETE FROM events');
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await proxy.close();
  await database.drop();
});

test('fails the health check while the database is down', async () => {
  proxy.setState('down');

  expect(await getHealthStatus()).toBe(503);
});

test('serves the flags while the database is down', async () => {
  proxy.setState('down');

  expect((await fetch(`${server.url}/v1/flags`)).status).toBe(200);
});

test.each(['down', 'stalled'] as const)(
  'responds to a batch with 503 while the database is %s',
  async (state) => {
    proxy.setState(state);

    expect((await postJson(`${server.url}/v1/events`, buildBatch(1))).status).toBe(503);
  },
);

test('stores each acknowledged event once across a database outage under load', async () => {
  const acknowledgedIds = await runEventLoad(server.url, async () => {
    proxy.setState('down');
    await waitUntil(async () => (await getHealthStatus()) === 503);
    proxy.setState('up');
  });

  expect(await readStoredIds(database)).toEqual(acknowledgedIds);
});

test('stores each acknowledged event once when PostgreSQL terminates its connections', async () => {
  const acknowledgedIds = await runEventLoad(server.url, () =>
    database.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'focus-timer-server'`),
  );

  expect(await readStoredIds(database)).toEqual(acknowledgedIds);
});

test('exits with a message when the database is down at the start', async () => {
  proxy.setState('down');

  await expect(startServerProcess({ DATABASE_URL: proxy.url })).rejects.toThrow(
    'exited with code 1: Cannot migrate the database at DATABASE_URL: ',
  );
});
