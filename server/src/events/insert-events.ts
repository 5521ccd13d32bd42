import type { AnalyticsEvent } from '@focus-timer/contracts';

import type { Database } from '../database/database';

// Without ORDER BY, two concurrent batches that share ids in a different order can deadlock.
export const INSERT_EVENTS_SQL = `
  INSERT INTO events (id, install_id, name, occurred_at, properties)
  SELECT id, $1, name, to_timestamp(occurred_at_sec), properties
  FROM json_to_recordset($2)
    AS event (id uuid, name text, occurred_at_sec double precision, properties jsonb)
  ORDER BY id
  ON CONFLICT (id) DO NOTHING`;

/** Resolves after the commit. An event whose `id` is already stored is ignored. */
export async function insertEvents(
  database: Database,
  installId: string,
  events: AnalyticsEvent[],
): Promise<void> {
  const rows = events.map(({ id, name, occurredAt, properties }) => ({
    id,
    name,
    // PostgreSQL's own parser rejects some valid ISO times, such as an offset above 15:59.
    occurred_at_sec: Date.parse(occurredAt) / 1000,
    properties,
  }));
  await database.query({
    name: 'insert_events',
    text: INSERT_EVENTS_SQL,
    values: [installId, JSON.stringify(rows)],
  });
}
