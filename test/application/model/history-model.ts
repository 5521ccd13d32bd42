import type { Session } from '../../../src/domain/session/session';
import { buildUuid } from '../../builders/records';

export interface SessionModel extends Pick<
  Session,
  'id' | 'mode' | 'actualSec' | 'status' | 'note' | 'utcOffsetMin'
> {
  startedAtMs: number;
  endedAtMs: number;
  updatedAtMs: number;
}

/** The sessions by id. */
export type HistoryModel = Readonly<Record<string, SessionModel>>;

export function putSessions(history: HistoryModel, sessions: SessionModel[]): HistoryModel {
  return { ...history, ...Object.fromEntries(sessions.map((session) => [session.id, session])) };
}

export function removeSession(history: HistoryModel, sessionId: string): HistoryModel {
  return Object.fromEntries(Object.entries(history).filter(([id]) => id !== sessionId));
}

/** The model cannot predict the id that the app gives to the practice before a long stop. */
export function getPlaceholderId({ startedAtMs }: Pick<SessionModel, 'startedAtMs'>) {
  return `placeholder-${startedAtMs}`;
}

export function resolvePlaceholderIds(history: HistoryModel, appSessions: SessionModel[]) {
  const newSessions = appSessions.filter(({ id }) => !(id in history));
  const sessions = Object.values(history).map((session) => {
    const appSession = newSessions.find((other) => getPlaceholderId(other) === session.id);
    return { ...session, id: appSession?.id ?? session.id };
  });
  return putSessions({}, sessions);
}

/** An edit is newer than the version that it replaces, whatever the clock says. */
export function editNote(history: HistoryModel, sessionId: string, note: string, nowMs: number) {
  const session = history[sessionId]!;
  const updatedAtMs = Math.max(nowMs, session.updatedAtMs + 1);
  return putSessions(history, [{ ...session, note, updatedAtMs }]);
}

export function mergeSessions(history: HistoryModel, sessions: SessionModel[]) {
  const newerSessions = sessions.filter(
    ({ id, updatedAtMs }) => updatedAtMs > (history[id]?.updatedAtMs ?? -Infinity),
  );
  return putSessions(history, newerSessions);
}

export function importSession(history: HistoryModel, session: SessionModel) {
  if (session.id in history) return history;
  return putSessions(history, [{ ...session, updatedAtMs: session.endedAtMs }]);
}

/** One of a few sessions that the watch and a CSV file can both bring, any number of times. */
export function buildExternalSession(sessionIndex: number): SessionModel {
  const startedAtMs = Date.UTC(2026, 4, 1 + sessionIndex, 12);
  const endedAtMs = startedAtMs + 600_000;
  return {
    id: buildUuid(1000 + sessionIndex),
    mode: 'focus',
    startedAtMs,
    endedAtMs,
    actualSec: 600,
    status: 'completed',
    note: '',
    utcOffsetMin: -240,
    updatedAtMs: endedAtMs,
  };
}
