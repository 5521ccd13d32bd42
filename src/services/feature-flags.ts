import type { Flags } from '@focus-timer/contracts';

export { DEFAULT_FLAGS, flagsSchema, type Flags } from '@focus-timer/contracts';

export interface FeatureFlags {
  fetchFlags: () => Promise<Flags>;
}
