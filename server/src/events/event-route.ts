import {
  analyticsEventSchema,
  type EventBatchResponse,
  eventBatchSchema,
  ROUTES,
} from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { parseBody } from '../http/http-error';
import { createEventWriter } from './event-writer';

export function registerEventRoute(app: FastifyInstance, database: Database): void {
  const writeEvents = createEventWriter(database);

  // This is the busiest route, so it logs only its failures.
  app.post(ROUTES.events, { logLevel: 'error' }, async (request): Promise<EventBatchResponse> => {
    const { installId, events } = parseBody(eventBatchSchema, request.body);
    const validEvents = events
      .map((event) => analyticsEventSchema.safeParse(event).data)
      .filter((event) => event !== undefined);
    await writeEvents(installId, validEvents);
    return { acceptedCount: validEvents.length, droppedCount: events.length - validEvents.length };
  });
}
