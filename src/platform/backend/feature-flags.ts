import { flagsSchema, ROUTES } from '@focus-timer/contracts';

import type { FeatureFlags } from '../../services/feature-flags';
import type { BackendClient } from './backend-client';

export function createFeatureFlags(backend: BackendClient): FeatureFlags {
  return { fetchFlags: async () => flagsSchema.parse(await backend.getJson(ROUTES.flags)) };
}
