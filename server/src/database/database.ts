import type { FastifyBaseLogger } from 'fastify';
import { Pool, type QueryConfig, type QueryResult } from 'pg';

import type { Settings } from '../config/settings';
import { requireAvailable } from '../http/http-error';

export interface Database {
  /** Runs one statement in its own transaction, and resolves after the commit. */
  query(statement: QueryConfig): Promise<QueryResult>;
  close(): Promise<void>;
}

export function createDatabase(settings: Settings, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    application_name: 'focus-timer-server',
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: settings.DATABASE_TIMEOUT_MS,
    // PostgreSQL enforces statement_timeout. query_timeout covers a database that has stalled.
    statement_timeout: settings.DATABASE_TIMEOUT_MS,
    query_timeout: settings.DATABASE_TIMEOUT_MS,
  });
  // Without a listener, the error of an idle connection terminates the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Lost an idle database connection'));

  return {
    query: (statement) => requireAvailable('The database', pool.query(statement)),
    close: () => pool.end(),
  };
}
