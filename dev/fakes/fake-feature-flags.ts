import { DEFAULT_FLAGS, type FeatureFlags, type Flags } from '../../src/services/analytics';

export class FakeFeatureFlags implements FeatureFlags {
  flags = DEFAULT_FLAGS;
  isBackendReachable = true;

  async fetchFlags(): Promise<Flags> {
    if (!this.isBackendReachable) throw new Error('the backend is unreachable');
    return this.flags;
  }
}
