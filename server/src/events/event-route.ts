import {
  analyticsEventSchema,
  type EventBatchResponse,
  eventBatchSchema,
  ROUTES,
} from '@focus-timer/contracts';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import type { Database } from '../database/database';
import { parseBody } from '../http/http-error';
import { createEventWriter } from './event-writer';

export function registerEventRoute(app: FastifyInstance, database: Database): void {
  const writeEvents = createEventWriter(database);

  // This is the busiest route, so its requests share one logger, which logs only failures.
  const errorLogger = app.log.child({}, { level: 'error' });
  const routeOptions: RouteShorthandOptions = { childLoggerFactory: () => errorLogger };

  app.post(ROUTES.events, routeOptions, async (request): Promise<EventBatchResponse> => {
    const { installId, events } = parseBody(eventBatchSchema, request.body);
    const validEvents = events
      .map((event) => analyticsEventSchema.safeParse(event).data)
      .filter((event) => event !== undefined);
    await writeEvents(installId, validEvents);
    return { acceptedCount: validEvents.length, droppedCount: events.length - validEvents.length };
  });
}
