import type { Session } from '../../domain/session/session';
import { appendAcknowledgedIds } from '../../domain/watch/watch-context';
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

/** One transaction holds the sessions and their ids, so a kill can neither lose nor repeat one. */
function storeSessions({ storage }: Core, sessions: Session[]): Promise<void> {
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
export async function receiveWatchSessions(core: Core): Promise<number> {
  const { watchLink } = core.services;
  const messages = await watchLink.readMessages();
  if (messages.length === 0) return 0;

  await core.storage.loadHistory();
  const sessions = parseMessages(core, messages);
  await storeSessions(core, sessions);
  await watchLink.removeMessages(messages.map(({ id }) => id));
  return sessions.length;
}
