import type { AnalyticsEvent } from '@focus-timer/contracts';

import type { Database } from '../database/database';

// At this count the insert starts early, so that it runs while later requests are being parsed.
const FLUSH_ROW_COUNT = 30;

// Without ORDER BY, two concurrent inserts that share ids in a different order can deadlock.
export const INSERT_EVENTS_SQL = `
  INSERT INTO events (id, install_id, name, occurred_at, properties)
  SELECT id, install_id, name, to_timestamp(occurred_at_sec), properties
  FROM json_to_recordset($1)
    AS event (id uuid, install_id uuid, name text, occurred_at_sec float8, properties jsonb)
  ORDER BY id
  ON CONFLICT (id) DO NOTHING`;

interface EventRow {
  id: string;
  install_id: string;
  name: string;
  occurred_at_sec: number;
  properties: object;
}

/** Resolves after the commit. An event whose `id` is already stored is ignored. */
type EventWriter = (installId: string, events: AnalyticsEvent[]) => Promise<void>;

/** Batches that arrive in one turn of the event loop share one statement and one commit. */
export function createEventWriter(database: Database): EventWriter {
  const pendingRows: EventRow[] = [];
  const pendingResolvers: ((commit: Promise<void>) => void)[] = [];

  function flushRows(): void {
    if (pendingResolvers.length === 0) return;
    const commit = insertRows(database, pendingRows.splice(0));
    for (const resolve of pendingResolvers.splice(0)) resolve(commit);
  }

  return (installId, events) =>
    new Promise((resolve) => {
      pendingRows.push(...convertToRows(installId, events));
      pendingResolvers.push(resolve);
      if (pendingRows.length >= FLUSH_ROW_COUNT) flushRows();
      else if (pendingResolvers.length === 1) setImmediate(flushRows);
    });
}

async function insertRows(database: Database, rows: EventRow[]): Promise<void> {
  const values = [JSON.stringify(rows)];
  await database.query({ name: 'insert_events', text: INSERT_EVENTS_SQL, values });
}

export function convertToRows(installId: string, events: AnalyticsEvent[]): EventRow[] {
  return events.map(({ id, name, occurredAt, properties }) => ({
    id,
    install_id: installId,
    name,
    // PostgreSQL's own parser rejects some valid ISO times, such as an offset above 15:59.
    occurred_at_sec: Date.parse(occurredAt) / 1000,
    properties,
  }));
}
