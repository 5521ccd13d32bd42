import {
  type AnalyticsEvent,
  analyticsEventSchema,
  type EventBatchResponse,
  eventBatchSchema,
  ROUTES,
} from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { parseInput } from '../http/http-error';

// Without ORDER BY, two concurrent inserts that share ids in a different order can deadlock.
const INSERT_EVENTS_SQL = `
  INSERT INTO events (id, install_id, name, occurred_at, properties)
  SELECT id, $1::uuid, name, to_timestamp(occurred_at_sec), properties
  FROM json_to_recordset($2) AS event (id uuid, name text, occurred_at_sec float8, properties jsonb)
  ORDER BY id
  ON CONFLICT (id) DO NOTHING`;

export function registerEventRoute(app: FastifyInstance, database: Database): void {
  // This is the busiest route, so it logs only failures.
  app.post(ROUTES.events, { logLevel: 'error' }, async (request): Promise<EventBatchResponse> => {
    const { installId, events } = parseInput(eventBatchSchema, request.body);
    const validEvents = events
      .map((event) => analyticsEventSchema.safeParse(event).data)
      .filter((event) => event !== undefined);
    await insertEvents(database, installId, validEvents);
    return { acceptedCount: validEvents.length, droppedCount: events.length - validEvents.length };
  });
}

/** Resolves after the commit. An event whose `id` is already stored is ignored. */
async function insertEvents(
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
  await database.query({ text: INSERT_EVENTS_SQL, values: [installId, JSON.stringify(rows)] });
}
