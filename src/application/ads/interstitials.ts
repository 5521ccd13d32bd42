import { isAdDue, type AdSchedule } from '../../domain/ads/ad-schedule';
import type { SessionResult } from '../../domain/session/session-result';
import type { Ad } from '../../services/ads';
import { subscribeToAppOpen, type Core } from '../core';
import { loadAd, type AdPlayer } from './ad-player';

export interface Interstitials {
  /**
   * Shows an ad that is due and has loaded during the summary. It never waits for one, because a
   * late ad would open over the next Start.
   */
  showAdAfterSummary: (result: SessionResult) => void;
}

export function createInterstitials(core: Core, adPlayer: AdPlayer): Interstitials {
  const { storage, services, sessionController, errorReporter } = core;
  const reportError = errorReporter.createHandler('ads');
  let loadedAd: Ad | undefined;

  function isDueAfter(result: SessionResult): boolean {
    const schedule: AdSchedule = {
      entitlement: storage.getValue('entitlement'),
      adFrequency: storage.getValue('flags').adFrequency,
      completedCountSinceAd: storage.getValue('completedCountSinceAd'),
    };
    return isAdDue(result, schedule, services.clock.getNowMs());
  }

  async function preloadAd(): Promise<void> {
    const result = storage.getValue('sessionResult');
    if (result && core.isForeground.get() && isDueAfter(result)) loadedAd = await loadAd(core);
  }

  async function countCompletedSession(): Promise<void> {
    await storage.runTransaction((transaction) => {
      transaction.setValue('completedCountSinceAd', storage.getValue('completedCountSinceAd') + 1);
    });
    await preloadAd();
  }

  function showAdAfterSummary(result: SessionResult): void {
    if (!loadedAd || !isDueAfter(result)) return;
    adPlayer.showAd(loadedAd, 'interstitial').catch(reportError);
    loadedAd = undefined;
    storage
      .runTransaction((transaction) => transaction.resetValue('completedCountSinceAd'))
      .catch(reportError);
  }

  subscribeToAppOpen(core, () => void preloadAd());
  sessionController.subscribeToEvents((event) => {
    // The operator may withdraw an ad before this session ends.
    if (event.type === 'started') loadedAd = undefined;
    else if (event.result.outcome === 'completed' && event.session.kind === 'practice') {
      countCompletedSession().catch(reportError);
    }
  });

  return { showAdAfterSummary };
}
