import { ROUTES, verificationRequestSchema, type VerificationResult } from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import { parseBody } from '../http/http-error';
import type { Verifiers } from './verifier';

export function registerPurchaseRoute(
  app: FastifyInstance,
  verifiers: Verifiers,
  timeoutMs: number,
): void {
  app.post(ROUTES.verifyPurchase, async (request): Promise<{ result: VerificationResult }> => {
    const { store, purchaseToken } = parseBody(verificationRequestSchema, request.body);
    const verifyPurchase = verifiers[store];
    if (!verifyPurchase) {
      request.log.warn({ store }, 'Cannot verify a purchase: the store has no credentials');
      return { result: 'unavailable' };
    }
    try {
      const result = await applyTimeout(verifyPurchase(purchaseToken), timeoutMs);
      request.log.info({ store, result }, 'Checked a purchase');
      return { result };
    } catch (error) {
      request.log.error({ store, err: error }, 'Cannot verify a purchase');
      return { result: 'unavailable' };
    }
  });
}

// Apple's client has no timeout option, and a Google verification makes up to three requests.
function applyTimeout<Value>(operation: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not respond within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
