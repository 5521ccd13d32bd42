import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './database';

const EXPIRING_TABLES = ['events', 'ad_reports'] as const;
const RETENTION_INTERVAL_MS = 60 * 60 * 1000;
// Keeps each statement far below the database timeout, however many rows have expired.
const DELETE_BATCH_ROW_COUNT = 5000;

/** Deletes expired rows now and every hour. Returns a function that stops it. */
export function startRetention(
  database: Database,
  retentionDays: number,
  logger: FastifyBaseLogger,
): () => Promise<void> {
  let isStopped = false;

  async function deleteExpiredRows(): Promise<void> {
    try {
      let deletedRowCount = 0;
      for (const table of EXPIRING_TABLES) {
        let rowCount = DELETE_BATCH_ROW_COUNT;
        while (rowCount === DELETE_BATCH_ROW_COUNT && !isStopped) {
          rowCount = await deleteExpiredBatch(database, table, retentionDays);
          deletedRowCount += rowCount;
        }
      }
      logger.info({ deletedRowCount }, 'Deleted expired rows');
    } catch (error) {
      logger.error({ err: error }, 'Cannot delete expired rows; retrying in an hour');
    }
  }

  let latestRun = deleteExpiredRows();
  const timer = setInterval(() => {
    latestRun = latestRun.then(deleteExpiredRows);
  }, RETENTION_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(timer);
    return latestRun;
  };
}

// SKIP LOCKED lets several instances delete at the same time without waiting for each other.
async function deleteExpiredBatch(
  database: Database,
  table: (typeof EXPIRING_TABLES)[number],
  retentionDays: number,
): Promise<number> {
  const { rowCount } = await database.query({
    text: `
      DELETE FROM ${table} WHERE id = ANY (ARRAY(
        SELECT id FROM ${table}
        WHERE received_at < now() - make_interval(days => $1)
        ORDER BY received_at
        LIMIT $2 FOR UPDATE SKIP LOCKED
      ))`,
    values: [retentionDays, DELETE_BATCH_ROW_COUNT],
  });
  return rowCount ?? 0;
}
