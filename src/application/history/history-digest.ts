import isEqual from 'fast-deep-equal';

import { selectRecentSessions } from '../../domain/history/history-digest';
import { buildRecentStreaks, type RecentStreaks } from '../../domain/history/streak';
import type { Session } from '../../domain/session/session';
import type { Core } from '../core';
import type { Values } from '../storage/storage-schema';

function isHistoryLoaded({ storage }: Core): boolean {
  return storage.historyStatus.get() === 'loaded';
}

/** Returns the stored digest, unless it is outdated or the history itself has loaded. */
function getUsableDigest(core: Core): Values['historyDigest'] {
  const digest = core.storage.getValue('historyDigest');
  const { dayStartHour } = core.storage.getValue('settings');
  const isCurrent = digest?.recentStreaks.dayStartHour === dayStartHour;
  return isCurrent && !isHistoryLoaded(core) ? digest : undefined;
}

/** Returns undefined while there is neither a loaded history nor a digest. */
export function getRecentStreaks(core: Core): RecentStreaks | undefined {
  return isHistoryLoaded(core) ? deriveRecentStreaks(core) : getUsableDigest(core)?.recentStreaks;
}

/** Loads the history only if there is no digest. */
export async function loadRecentSessions(core: Core): Promise<Session[]> {
  const digest = getUsableDigest(core);
  if (digest) return digest.recentSessions;
  await core.storage.loadHistory();
  return deriveRecentSessions(core);
}

function deriveRecentStreaks({ storage, getDailySeconds }: Core): RecentStreaks {
  return buildRecentStreaks(getDailySeconds(), storage.getValue('settings').dayStartHour);
}

function deriveRecentSessions({ storage, services }: Core): Session[] {
  return selectRecentSessions(storage.getRecords('sessions'), services.clock.getNowMs());
}

/**
 * Keeps `historyDigest` stored while the app is in the background, where the system can kill it.
 * A launch for a widget or a notification then loads the history only if it changes a session.
 */
export function addHistoryDigestOutput(core: Core): void {
  const { storage, outputs, isForeground } = core;
  const requestRun = outputs.addOutput('history-digest', async () => {
    if (isForeground.get() || getUsableDigest(core)) return;
    await storage.loadHistory();
    await storage.runTransaction((transaction) => {
      const digest = {
        recentStreaks: deriveRecentStreaks(core),
        recentSessions: deriveRecentSessions(core),
      };
      if (isEqual(digest, storage.getValue('historyDigest'))) return;
      transaction.setValue('historyDigest', digest);
    });
  });
  storage.subscribeToTable('sessions', requestRun);
}
