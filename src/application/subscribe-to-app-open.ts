import type { Core } from './core';

/**
 * The listener runs once the storage has loaded in the foreground, and at each return to it.
 * It does not run for a launch that only handles a notification or a widget.
 */
export function subscribeToAppOpen({ storage, isForeground }: Core, listener: () => void): void {
  function notifyIfOpen(): void {
    if (isForeground.get() && storage.loadStatus.get() === 'loaded') listener();
  }

  storage.loadStatus.subscribe(notifyIfOpen);
  isForeground.subscribe(notifyIfOpen);
}
