import { flagsSchema, ROUTES } from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import { registerAdRoutes } from '../ads/ad-routes';
import type { Settings } from '../config/settings';
import type { Database } from '../database/database';
import { registerEventRoute } from '../events/event-route';
import { registerPurchaseRoutes } from '../purchases/purchase-routes';
import type { Verifiers } from '../purchases/verifier';
import { readJsonFile } from '../read-json-file';
import { requireAvailable } from './http-error';

export async function registerRoutes(
  app: FastifyInstance,
  settings: Settings,
  database: Database,
  verifiers: Verifiers,
): Promise<void> {
  registerEventRoute(app, database);
  registerPurchaseRoutes(app, verifiers, settings.STORE_TIMEOUT_MS);
  await registerAdRoutes(app, settings.ADS_DIRECTORY, database);

  // The file is read on each request and never cached, so that an edit applies at once.
  app.get(ROUTES.flags, (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return requireAvailable('The flags file', readJsonFile(settings.FLAGS_FILE, flagsSchema));
  });

  // A 429 would make a load balancer remove a healthy instance.
  app.get(ROUTES.health, { config: { rateLimit: false }, logLevel: 'error' }, async () => {
    await database.query({ text: 'SELECT 1' });
    return { status: 'ok' };
  });
}
