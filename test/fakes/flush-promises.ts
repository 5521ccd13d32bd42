import { setImmediate } from 'node:timers/promises';

/** Resolves once every settled promise has run its callbacks, with real or fake Jest timers. */
export function flushPromises() {
  return setImmediate();
}
