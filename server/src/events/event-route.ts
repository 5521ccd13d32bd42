import {
  analyticsEventSchema,
  type EventBatchResponse,
  eventBatchSchema,
  ROUTES,
} from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { parseBody } from '../http/http-error';
import { insertEvents } from './insert-events';

export function registerEventRoute(app: FastifyInstance, database: Database): void {
  app.post(ROUTES.events, async (request): Promise<EventBatchResponse> => {
    const { installId, events } = parseBody(eventBatchSchema, request.body);
    const validEvents = events
      .map((event) => analyticsEventSchema.safeParse(event).data)
      .filter((event) => event !== undefined);
    await insertEvents(database, installId, validEvents);
    return { acceptedCount: validEvents.length, droppedCount: events.length - validEvents.length };
  });
}
