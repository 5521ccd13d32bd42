import { eventBatchResponseSchema, flagsSchema, ROUTES } from '@focus-timer/contracts';

import type { Analytics, FeatureFlags } from '../../services/analytics';
import type { Device } from '../../services/device';
import { HttpStatusError, type BackendClient } from './backend-client';

// The backend would reject the same batch again, and it would block the later events.
const PERMANENT_FAILURE_STATUSES = [400, 413, 415];

export function createAnalytics(backend: BackendClient, device: Device): Analytics {
  return {
    sendEvents: async (batch) => {
      try {
        // A misconfigured proxy can also return 200. Only this body acknowledges the events.
        eventBatchResponseSchema.parse(await backend.postJson(ROUTES.events, batch));
      } catch (error) {
        const isPermanent =
          error instanceof HttpStatusError && PERMANENT_FAILURE_STATUSES.includes(error.status);
        if (!isPermanent) throw error;
        device.logError('analytics', error);
      }
    },
  };
}

export function createFeatureFlags(backend: BackendClient): FeatureFlags {
  return { fetchFlags: async () => flagsSchema.parse(await backend.getJson(ROUTES.flags)) };
}
