import { Client } from 'pg';

import { buildBatch } from './event-builders';
import { readStoredIds, runEventLoad } from './event-load';
import { type ServerProcess, startServerProcess } from './server-process';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database';
import { postJson } from './test-server';
import { waitUntil } from './wait-until';

// node-pg-migrate's PG_MIGRATE_LOCK_ID. Jest cannot import that ES module.
const MIGRATION_LOCK_ID = 7241865325823964;

let database: TemporaryDatabase;
let instances: ServerProcess[];

beforeEach(async () => {
  database = await createTemporaryDatabase();
  instances = [];
});
afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await database.drop();
});

async function startInstance(port = '0') {
  const instance = await startServerProcess({
    DATABASE_URL: database.url,
    DATABASE_TIMEOUT_MS: '60000',
    PORT: port,
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  instances.push(instance);
  return instance;
}

/** Resolves to a function that releases the lock. */
async function acquireLock(lockStatement: string) {
  const client = new Client(database.url);
  await client.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  return () => client.end();
}

function waitForBlockedConnections(connectionCount: number) {
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await database.query(sql)).length === connectionCount);
}

/** Resolves once the batch's insert is waiting for a lock on the table. */
async function postBlockedBatch(instance: ServerProcess) {
  await waitUntil(() => instance.getOutput().includes('Deleted expired rows'));
  const releaseLock = await acquireLock('LOCK TABLE events');
  const responsePromise = postJson(`${instance.url}/v1/events`, buildBatch(1));
  await waitForBlockedConnections(1);
  return { responsePromise, releaseLock };
}

test('migrates an empty database once when several instances start together', async () => {
  const releaseLock = await acquireLock(`SELECT pg_advisory_lock(${MIGRATION_LOCK_ID})`);
  const startPromise = Promise.all([startInstance(), startInstance()]);
  await waitForBlockedConnections(2);

  await releaseLock();
  await startPromise;

  const runCounts = await database.query('SELECT DISTINCT count(*) FROM migrations GROUP BY name');
  expect(runCounts).toEqual([{ count: '1' }]);
});

test('stores a batch once when two instances receive it', async () => {
  await Promise.all([startInstance(), startInstance()]);
  const batch = buildBatch(50);

  await Promise.all(instances.map(({ url }) => postJson(`${url}/v1/events`, batch)));

  expect(await readStoredIds(database)).toHaveLength(50);
});

test.each(['SIGTERM', 'SIGKILL'] as const)(
  'stores each acknowledged event once across a restart by %s under load',
  async (signal) => {
    const instance = await startInstance();

    const acknowledgedIds = await runEventLoad(instance.url, async () => {
      await instance.stop(signal);
      await startInstance(instance.port);
    });

    expect(await readStoredIds(database)).toEqual(acknowledgedIds);
  },
);

test('does not respond to a batch before its commit', async () => {
  const instance = await startInstance();
  const { responsePromise, releaseLock } = await postBlockedBatch(instance);

  const firstResponse = await Promise.race([responsePromise, fetch(`${instance.url}/healthz`)]);
  await releaseLock();
  await responsePromise;

  expect(firstResponse.url).toBe(`${instance.url}/healthz`);
});

test('finishes a request in flight before it exits on SIGTERM', async () => {
  const instance = await startInstance();
  const { responsePromise, releaseLock } = await postBlockedBatch(instance);

  const exitCodePromise = instance.stop('SIGTERM');
  await waitUntil(() => instance.getOutput().includes('shutting down'));
  await releaseLock();

  expect((await responsePromise).status).toBe(200);
  expect(await exitCodePromise).toBe(0);
});

test('shuts down on a SIGTERM to `npm run server`', async () => {
  const instance = await startServerProcess(
    { DATABASE_URL: database.url, npm_config_update_notifier: 'false' },
    ['npm', 'run', 'server'],
  );

  await instance.stop('SIGTERM');

  expect(instance.getOutput()).toContain('Received SIGTERM, shutting down');
});
