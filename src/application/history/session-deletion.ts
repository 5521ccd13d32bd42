import type { Session } from '../../domain/session/session';
import { createObservable, type Observable } from '../../primitives/observable';
import type { Core } from '../core';

/** Lives outside the screens, so that History can undo a deletion made on the detail screen. */
export interface SessionDeletion {
  /** The session that `undoDeletion` would restore. */
  lastDeletedSession: Observable<Session | undefined>;
  /** Also closes the session's pending summary. */
  deleteSession: (sessionId: string) => Promise<void>;
  /** Each call undoes one more deletion, latest first. When it rejects, that one can still be undone. */
  undoDeletion: () => Promise<void>;
  dismissUndo: () => void;
}

export function createSessionDeletion({ storage }: Core): SessionDeletion {
  const lastDeletedSession = createObservable<Session | undefined>(undefined);
  let deletedSessions: Session[] = [];

  function setDeletedSessions(sessions: Session[]): void {
    deletedSessions = sessions;
    lastDeletedSession.set(sessions.at(-1));
  }

  async function deleteSession(sessionId: string): Promise<void> {
    await storage.loadHistory();
    const session = await storage.runTransaction((transaction) => {
      transaction.deleteRecords('sessions', [sessionId]);
      if (storage.getValue('sessionResult')?.sessionId === sessionId)
        transaction.resetValue('sessionResult');
      return storage.getRecord('sessions', sessionId);
    });
    if (session) setDeletedSessions([...deletedSessions, session]);
  }

  async function undoDeletion(): Promise<void> {
    const session = lastDeletedSession.get();
    if (!session) return;
    await storage.runTransaction((transaction) => transaction.putRecords('sessions', [session]));
    setDeletedSessions(deletedSessions.filter((deletedSession) => deletedSession !== session));
  }

  return {
    lastDeletedSession,
    deleteSession,
    undoDeletion,
    dismissUndo: () => setDeletedSessions([]),
  };
}
