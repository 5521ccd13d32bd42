import { grantAdFreePass } from '../../domain/purchases/entitlement';
import type { Application } from '../create-application';
import { loadAd, type AdOutcome } from './ad-player';

/** `isCancelled` is read after the load, so that a slow ad cannot open over another screen. */
export async function watchRewardedAd(
  application: Application,
  isCancelled: () => boolean,
): Promise<AdOutcome> {
  const { storage, services, adPlayer } = application;
  const ad = await loadAd(application);
  if (isCancelled()) return 'closed';
  if (!ad) return 'unavailable';

  const outcome = await adPlayer.showAd(ad, 'rewarded');
  if (outcome === 'rewarded') {
    await storage.runTransaction((transaction) => {
      const entitlement = grantAdFreePass(
        storage.getValue('entitlement'),
        services.clock.getNowMs(),
      );
      transaction.setValue('entitlement', entitlement);
    });
  }
  return outcome;
}
