import type { Ad } from '../../services/ads';
import type { Core } from '../core';

/** Resolves to undefined when the backend has no ad or cannot be reached. */
export async function loadAd({ services }: Core): Promise<Ad | undefined> {
  try {
    return await services.ads.load();
  } catch (error) {
    services.device.logError('ads', error);
    return undefined;
  }
}
