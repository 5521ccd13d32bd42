import type { FastifyBaseLogger } from 'fastify';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

import type { Settings } from '../config/settings';

export async function migrateDatabase(
  settings: Settings,
  logger: FastifyBaseLogger,
): Promise<void> {
  try {
    await runner({
      databaseUrl: {
        connectionString: settings.DATABASE_URL,
        connectionTimeoutMillis: settings.DATABASE_TIMEOUT_MS,
      },
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // In the default mode, an instance fails while another one holds the migration lock.
      advisoryLockMode: 'wait',
      // The runner also throws each error that it logs, and its log text can hold an IP address.
      logger: { info: logger.info.bind(logger), warn: logger.warn.bind(logger), error: () => {} },
    });
  } catch (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  }
}
