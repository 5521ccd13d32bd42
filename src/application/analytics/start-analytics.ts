import { errorTypeSchema } from '../../services/analytics';
import { subscribeToAppOpen, type Core } from '../core';
import type { Breadcrumbs } from './breadcrumbs';
import { isAnalyticsAllowed } from './consent';
import { startEventSender, trackEvent } from './event-sender';

function trackSessions(core: Core): void {
  core.sessionController.subscribeToEvents((event) => {
    if (event.session.kind !== 'practice') return;
    const { mode } = event.session.preset;
    if (event.type === 'started') {
      void trackEvent(core, { name: 'session_started', properties: { mode } });
    } else if (event.result.outcome === 'completed') {
      const { actualSec } = event.result;
      void trackEvent(core, { name: 'session_completed', properties: { mode, actualSec } });
    }
  });
}

function trackCrashes(core: Core, { listBreadcrumbs }: Breadcrumbs): void {
  // A source that fails on every retry would otherwise fill the queue.
  const trackedSources = new Set<string>();

  function trackCrash(error: unknown, isFatal: boolean): Promise<void> {
    const errorName = error instanceof Error ? error.name : undefined;
    // eslint-disable-next-line translation/no-literal-text -- an analytics value
    const errorType = errorTypeSchema.safeParse(errorName).data ?? 'Other';
    const properties = { errorType, isFatal, breadcrumbs: listBreadcrumbs() };
    return trackEvent(core, { name: 'crash', properties });
  }

  core.services.crashHandler.setCrashListener(trackCrash);
  core.errorReporter.subscribe(({ source, error }) => {
    if (trackedSources.has(source)) return;
    trackedSources.add(source);
    void trackCrash(error, false);
  });
}

/** Follows storage, because a restore can opt out, and version 1 queued events without consent. */
function clearQueueWithoutConsent(core: Core): void {
  const { storage, errorReporter } = core;

  function clearQueueIfOff(): void {
    if (isAnalyticsAllowed(storage) || !storage.getValue('eventQueue')) return;
    storage.saveValue('eventQueue', undefined).catch(errorReporter.createHandler('analytics'));
  }

  storage.subscribeToValue('settings', clearQueueIfOff);
  subscribeToAppOpen(core, clearQueueIfOff);
}

export function startAnalytics(core: Core, breadcrumbs: Breadcrumbs): void {
  trackSessions(core);
  trackCrashes(core, breadcrumbs);
  clearQueueWithoutConsent(core);
  startEventSender(core);
}

/** A failure keeps the stored flags, and the request is repeated when the app is next opened. */
export function refreshFlagsAtLaunch(core: Core): void {
  const { storage, services } = core;
  let needsRefresh = true;

  async function refreshFlags(): Promise<void> {
    if (!needsRefresh) return;
    needsRefresh = false;
    try {
      const flags = await services.featureFlags.fetchFlags();
      await storage.saveValue('flags', flags);
    } catch (error) {
      services.device.logError('flags', error);
      needsRefresh = true;
    }
  }

  subscribeToAppOpen(core, () => void refreshFlags());
}
