import type { Session } from '../../domain/session/session';
import { appendAcknowledgedIds, buildWatchContext } from '../../domain/watch/watch-context';
import { parseWatchSession } from '../../domain/watch/watch-session';
import type { WatchMessage } from '../../services/watch-link';
import type { Core } from '../core';

function parseMessages({ errorReporter }: Core, messages: WatchMessage[]): Session[] {
  return messages.flatMap(({ json }) => {
    try {
      return [parseWatchSession(json)];
    } catch (error) {
      // Without an acknowledgement the watch keeps it, for a version of this app that can read it.
      errorReporter.reportError('watch-session', error);
      return [];
    }
  });
}

/** One transaction holds the sessions and their ids, so a kill neither loses nor duplicates one. */
function saveSessions({ storage }: Core, sessions: Session[]): Promise<void> {
  return storage.runTransaction((transaction) => {
    const unseenSessions = sessions.filter(({ id }) => !storage.getRecord('receivedWatchIds', id));
    // A backup from another phone can add a session before the watch sends it.
    const newSessions = unseenSessions.filter(({ id }) => !storage.getRecord('sessions', id));
    const unseenIdRecords = unseenSessions.map(({ id }) => ({ id }));
    const acknowledgedIds = appendAcknowledgedIds(
      storage.getValue('acknowledgedWatchIds'),
      sessions.map(({ id }) => id),
    );
    transaction.putRecords('sessions', newSessions);
    transaction.putRecords('receivedWatchIds', unseenIdRecords);
    transaction.setValue('acknowledgedWatchIds', acknowledgedIds);
  });
}

/**
 * Moves the inbox into the history, and returns the number of sessions to acknowledge.
 * When it rejects, the messages are still in the inbox.
 */
async function receiveWatchSessions(core: Core): Promise<number> {
  const { watchLink } = core.services;
  const messages = await watchLink.readMessages();
  if (messages.length === 0) return 0;

  await core.storage.loadHistory();
  const sessions = parseMessages(core, messages);
  await saveSessions(core, sessions);
  await watchLink.removeMessages(messages.map(({ id }) => id));
  return sessions.length;
}

async function sendWatchContext({ services, storage, getDailySeconds }: Core): Promise<void> {
  await storage.loadHistory();
  const context = buildWatchContext({
    acknowledgedIds: storage.getValue('acknowledgedWatchIds'),
    dailySeconds: getDailySeconds(),
    presets: storage.getRecords('presets'),
    settings: storage.getValue('settings'),
  });
  await services.watchLink.sendContext(JSON.stringify(context));
}

/** Stores the sessions that the watch sends, and keeps the watch's context current. */
export function addWatchOutput(core: Core): void {
  const { services, storage, outputs, isForeground } = core;
  // An output also runs after each session update, when the context is usually unchanged.
  let revision = 1;
  let sentRevision = 0;

  const requestContextRun = outputs.addOutput('watch-context', async () => {
    if (sentRevision === revision || !services.watchLink.hasWatchApp()) return;
    const startRevision = revision;
    await sendWatchContext(core);
    sentRevision = startRevision;
  });

  function invalidateContext(): void {
    revision++;
    requestContextRun();
  }

  const requestInboxRun = outputs.addOutput('watch-inbox', async () => {
    // The watch resends its outbox for each context, so a context for an invalid session would loop.
    if ((await receiveWatchSessions(core)) > 0) invalidateContext();
  });

  services.watchLink.setChangeListener((change) => {
    if (change === 'inbox') requestInboxRun();
    else invalidateContext();
  });
  storage.subscribeToTable('sessions', invalidateContext);
  storage.subscribeToTable('presets', invalidateContext);
  storage.subscribeToValue('settings', invalidateContext);
  // Opening the app recovers from any lost message or context.
  isForeground.subscribe(() => {
    if (isForeground.get()) invalidateContext();
  });
}
