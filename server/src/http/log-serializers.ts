import type { FastifyRequest } from 'fastify';

import { describeError } from '../describe-error';

const IPV4_PATTERN = /\b(\d{1,3}\.){3}\d{1,3}\b/g;
const IPV6_PATTERN = /(?<!\w)([\da-f]{0,4}:){2,7}[\da-f]{1,4}\b/gi;

export const LOG_SERIALIZERS = {
  /** Fastify's default logs the client's IP address, the Host header and the query string. */
  req(request: FastifyRequest): { method: string; route: string | undefined } {
    return { method: request.method, route: request.routeOptions.url };
  },

  /** The default logs every property, including a store client's tokens and a socket's address. */
  err(error: Error): { type: string; message: string; stack: string } {
    const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
    return {
      type: error.name,
      message: describeError(error).replace(IPV4_PATTERN, '[ip]').replace(IPV6_PATTERN, '[ip]'),
      stack: stackFrames.join('\n'),
    };
  },
};
