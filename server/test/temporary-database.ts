import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a PostgreSQL role that can create databases');

  const name = `focus_timer_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  // `new URL()` rejects the form that names a Unix socket: postgres://user@/database?host=/run.
  const url = adminUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  return {
    url,
    /** Resolves to the result's rows. */
    query: <Row extends QueryResultRow = Record<string, unknown>>(
      sql: string,
      values?: unknown[],
    ) => runQuery<Row>(url, sql, values),
    drop: () => runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

async function runQuery<Row extends QueryResultRow>(url: string, sql: string, values?: unknown[]) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}
