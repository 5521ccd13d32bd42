import { buildBatch } from '../../test/event-builders';
import type { Database } from '../database/database';
import { createEventWriter } from './event-writer';

function createRecordingDatabase(failure?: Error) {
  const rowCounts: number[] = [];
  const database: Database = {
    async query({ values }) {
      if (failure) throw failure;
      const rowCount = (JSON.parse(String(values?.[0])) as unknown[]).length;
      rowCounts.push(rowCount);
      return { command: 'INSERT', rowCount, oid: 0, fields: [], rows: [] };
    },
    async close() {},
  };
  return { database, rowCounts };
}

function writeBatches(database: Database, eventCounts: number[]) {
  const writeEvents = createEventWriter(database);
  const batches = eventCounts.map(buildBatch);
  return Promise.allSettled(batches.map(({ installId, events }) => writeEvents(installId, events)));
}

test('writes simultaneous batches with one statement', async () => {
  const { database, rowCounts } = createRecordingDatabase();

  await writeBatches(database, [1, 2, 3]);

  expect(rowCounts).toEqual([6]);
});

test('starts a statement as soon as 30 rows are pending', async () => {
  const { database, rowCounts } = createRecordingDatabase();

  await writeBatches(database, [29, 1, 50, 1]);

  expect(rowCounts).toEqual([30, 50, 1]);
});

test('rejects every batch of a failed statement', async () => {
  const { database } = createRecordingDatabase(new Error('Connection terminated'));

  const results = await writeBatches(database, [1, 1]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
