import { subscribeToAppOpen, type Core } from '../core';

/** A failure keeps the stored flags, and the request is repeated when the app is next opened. */
export function refreshFlagsAtLaunch(core: Core): void {
  const { storage, services } = core;
  let needsRefresh = true;

  async function refreshFlags(): Promise<void> {
    if (!needsRefresh) return;
    needsRefresh = false;
    try {
      const flags = await services.featureFlags.fetchFlags();
      await storage.runTransaction((transaction) => transaction.setValue('flags', flags));
    } catch (error) {
      services.device.logError('flags', error);
      needsRefresh = true;
    }
  }

  subscribeToAppOpen(core, () => void refreshFlags());
}
