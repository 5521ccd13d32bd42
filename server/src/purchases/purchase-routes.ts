import {
  availabilityRequestSchema,
  type AvailabilityResponse,
  ROUTES,
  verificationRequestSchema,
  type VerificationResult,
} from '@focus-timer/contracts';
import type { FastifyInstance } from 'fastify';

import { parseInput } from '../http/http-error';
import type { Verifiers } from './verifier';

export function registerPurchaseRoutes(
  app: FastifyInstance,
  verifiers: Verifiers,
  timeoutMs: number,
): void {
  app.get(ROUTES.purchaseAvailability, async (request, reply): Promise<AvailabilityResponse> => {
    reply.header('cache-control', 'no-store');
    const { store } = parseInput(availabilityRequestSchema, request.query);
    const verifier = verifiers[store];
    if (!verifier) {
      request.log.warn({ store }, 'Purchases are unavailable: the store has no credentials');
      return { isAvailable: false };
    }
    try {
      await applyTimeout(verifier.checkAccess(), timeoutMs);
      return { isAvailable: true };
    } catch (error) {
      request.log.error({ store, err: error }, 'Purchases are unavailable');
      return { isAvailable: false };
    }
  });

  app.post(ROUTES.verifyPurchase, async (request): Promise<{ result: VerificationResult }> => {
    const { store, purchaseToken } = parseInput(verificationRequestSchema, request.body);
    const verifier = verifiers[store];
    if (!verifier) {
      request.log.warn({ store }, 'Cannot verify a purchase: the store has no credentials');
      return { result: 'unavailable' };
    }
    try {
      const deadlineMs = Date.now() + timeoutMs;
      const { result, acknowledgePurchase } = await applyTimeout(
        verifier.verifyPurchase(purchaseToken),
        timeoutMs,
      );
      if (acknowledgePurchase) {
        // The purchase is valid regardless, and the app acknowledges every verified purchase too.
        await applyTimeout(acknowledgePurchase(), deadlineMs - Date.now()).catch((error: unknown) =>
          request.log.error({ store, err: error }, 'Cannot acknowledge a purchase'),
        );
      }
      request.log.info({ store, result }, 'Checked a purchase');
      return { result };
    } catch (error) {
      request.log.error({ store, err: error }, 'Cannot verify a purchase');
      return { result: 'unavailable' };
    }
  });
}

// Apple's client has no timeout option, and a Google verification makes several requests.
function applyTimeout<Value>(operation: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not respond within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
