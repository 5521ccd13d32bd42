import { grantAdFreePass } from '../../domain/entitlement/entitlement';
import type { Application } from '../create-application';
import type { AdOutcome } from './ad-player';
import { loadAd } from './load-ad';

/** `isCancelled` is read after the load, so that a slow ad cannot open over another screen. */
export async function watchRewardedAd(
  application: Application,
  isCancelled: () => boolean,
): Promise<AdOutcome> {
  const { store, services, adPlayer } = application;
  const ad = await loadAd(application);
  if (isCancelled()) return 'closed';
  if (!ad) return 'unavailable';

  const outcome = await adPlayer.showAd(ad, 'rewarded');
  if (outcome === 'rewarded') {
    await store.runTransaction((transaction) => {
      const entitlement = grantAdFreePass(store.getValue('entitlement'), services.clock.getNowMs());
      transaction.setValue('entitlement', entitlement);
    });
  }
  return outcome;
}
