import { buildBatch } from './event-builders';
import type { TemporaryDatabase } from './temporary-database';
import { postJson } from './test-server';
import { waitUntil } from './wait-until';

const CLIENT_COUNT = 6;
const BATCH_EVENT_COUNT = 10;
const EVENT_COUNT_PER_STAGE = 500;

/**
 * Posts batches before, during and after `injectFault`. As in the app, a batch is sent again until it
 * is acknowledged, and never after that. Resolves to the sorted ids of the acknowledged events.
 */
export async function runEventLoad(serverUrl: string, injectFault: () => Promise<unknown>) {
  const acknowledgedIds: string[] = [];
  let isRunning = true;

  async function isAcknowledged(batch: unknown) {
    const response = await postJson(`${serverUrl}/v1/events`, batch).catch(() => undefined);
    if (response && ![200, 503].includes(response.status)) {
      throw new Error(`Expected HTTP 200 or 503, received ${response.status}`);
    }
    return response?.status === 200;
  }

  async function runClient() {
    while (isRunning) {
      const batch = buildBatch(BATCH_EVENT_COUNT);
      await waitUntil(() => isAcknowledged(batch));
      acknowledgedIds.push(...batch.events.map(({ id }) => id));
    }
  }

  function waitForMoreEvents() {
    const expectedCount = acknowledgedIds.length + EVENT_COUNT_PER_STAGE;
    return waitUntil(() => acknowledgedIds.length >= expectedCount);
  }

  async function injectFaultUnderLoad() {
    try {
      await waitForMoreEvents();
      await injectFault();
      await waitForMoreEvents();
    } finally {
      isRunning = false;
    }
  }

  await Promise.all([injectFaultUnderLoad(), ...Array.from({ length: CLIENT_COUNT }, runClient)]);
  return acknowledgedIds.sort();
}

export async function readStoredIds(database: TemporaryDatabase) {
  return (await database.query('SELECT id FROM events ORDER BY id')).map(({ id }) => id);
}
