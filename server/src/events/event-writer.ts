import type { AnalyticsEvent } from '@focus-timer/contracts';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import type { Database } from '../database/database';

const MAX_INSERT_ROW_COUNT = 200;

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

interface Insert {
  rows: EventRow[];
  commit: Promise<void>;
}

/** Resolves after the commit. An event whose `id` is already stored is ignored. */
type EventWriter = (installId: string, events: AnalyticsEvent[]) => Promise<void>;

/** Batches that arrive in one turn of the event loop share one statement and one commit. */
export function createEventWriter(database: Database): EventWriter {
  let nextInsert: Insert | undefined;

  async function insertAfterTurn(rows: EventRow[]): Promise<void> {
    await waitForImmediate();
    nextInsert = undefined;
    const values = [JSON.stringify(rows)];
    await database.query({ name: 'insert_events', text: INSERT_EVENTS_SQL, values });
  }

  return (installId, events) => {
    if (!nextInsert || nextInsert.rows.length + events.length > MAX_INSERT_ROW_COUNT) {
      const rows: EventRow[] = [];
      nextInsert = { rows, commit: insertAfterTurn(rows) };
    }
    nextInsert.rows.push(...convertToRows(installId, events));
    return nextInsert.commit;
  };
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
