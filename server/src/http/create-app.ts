import fastifyRateLimit from '@fastify/rate-limit';
import { MAX_BODY_BYTES } from '@focus-timer/contracts';
import { fastify, type FastifyError, type FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import { HttpError } from './http-error';
import { LOG_SERIALIZERS } from './log-serializers';

const TIMEOUT_CHECK_INTERVAL_MS = 500;
const MAX_RATE_LIMITED_CLIENT_COUNT = 100_000;

/** Returns a Fastify instance with limits, logging and error handling, and without routes. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: settings.REQUEST_TIMEOUT_MS,
    // Node gives a body the longer of `headersTimeout` and `requestTimeout`. By default the first
    // is 60 seconds, and both are checked only every 30.
    http: {
      headersTimeout: settings.REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    // By default, such a key in one event rejects its whole batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });

  // A connection that the client has reset has no address, which the rate limiter requires.
  app.addHook('onRequest', async (request) => {
    if (!request.socket.remoteAddress) throw new HttpError(400, 'The connection is closed');
  });

  await app.register(fastifyRateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    cache: MAX_RATE_LIMITED_CLIENT_COUNT,
    // Only a 429 response carries the limit headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  // The default handler logs the URL and is not rate limited.
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new HttpError(404, 'Route not found');
  });

  // Fastify's default handler logs and sends whatever this one throws.
  app.setErrorHandler((error: FastifyError) => {
    const isClientError = error.statusCode !== undefined && error.statusCode < 500;
    if (isClientError || error instanceof HttpError) throw error;
    throw new HttpError(500, 'Internal server error', { cause: error });
  });

  return app;
}
