import { grantAdFreePass } from '../../domain/purchases/entitlement';
import { createObservable, type Observable } from '../../primitives/observable';
import type { Ad, AdPlayback, AdReport } from '../../services/ads';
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

export function sendAdReport({ services }: Core, report: AdReport): Promise<void> {
  return services.ads.sendReport(report);
}

export function openAdLink({ services }: Core, linkUrl: string): Promise<void> {
  return services.ads.openLink(linkUrl);
}

type AdPlacement = 'interstitial' | 'rewarded';
export type AdOutcome = 'rewarded' | 'closed' | 'unavailable';

export interface VisibleAd {
  ad: Ad;
  placement: AdPlacement;
  playback: Omit<AdPlayback, 'close'>;
  /** From 0 to 1. */
  progress: Observable<number>;
  closeAd: () => void;
}

export interface AdPlayer {
  visibleAd: Observable<VisibleAd | undefined>;
  /** Resolves when the ad has left the screen. It shows none in a session or with lifetime. */
  showAd: (ad: Ad, placement: AdPlacement) => Promise<AdOutcome>;
}

export function createAdPlayer({ storage, services }: Core): AdPlayer {
  const visibleAd = createObservable<VisibleAd | undefined>(undefined);

  function areAdsBlocked(): boolean {
    return (
      storage.getValue('activeSession') !== undefined || storage.getValue('entitlement').lifetime
    );
  }

  function closeBlockedAd(): void {
    if (areAdsBlocked()) visibleAd.get()?.closeAd();
  }

  async function showAd(ad: Ad, placement: AdPlacement): Promise<AdOutcome> {
    if (areAdsBlocked() || visibleAd.get()) return 'closed';
    return new Promise((resolve) => {
      const progress = createObservable(0);
      const playback = services.ads.show(ad, {
        onProgress: progress.set,
        // An interstitial grants nothing, and stays on its last frame until it is closed.
        onReward: () => {
          if (placement === 'rewarded') finishAd('rewarded');
        },
        onFail: (error) => {
          services.device.logError('ads', error);
          finishAd('unavailable');
        },
      });

      function finishAd(outcome: AdOutcome): void {
        visibleAd.set(undefined);
        playback.close();
        resolve(outcome);
      }

      visibleAd.set({ ad, placement, playback, progress, closeAd: () => finishAd('closed') });
    });
  }

  // While an ad is on screen, a widget can start a session and a purchase can be verified.
  storage.subscribeToValue('activeSession', closeBlockedAd);
  storage.subscribeToValue('entitlement', closeBlockedAd);

  return { visibleAd, showAd };
}

/** `isCancelled` is read after the load, so that a slow ad cannot open over another screen. */
export async function watchRewardedAd(
  application: Core & { adPlayer: AdPlayer },
  isCancelled: () => boolean,
): Promise<AdOutcome> {
  const { storage, services, adPlayer } = application;
  const ad = await loadAd(application);
  if (isCancelled()) return 'closed';
  if (!ad) return 'unavailable';

  const outcome = await adPlayer.showAd(ad, 'rewarded');
  if (outcome === 'rewarded') {
    await storage.runTransaction((transaction) => {
      const entitlement = storage.getValue('entitlement');
      transaction.setValue('entitlement', grantAdFreePass(entitlement, services.clock.getNowMs()));
    });
  }
  return outcome;
}
