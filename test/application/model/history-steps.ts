import type { Application } from '../../../src/application/create-application';
import { editSession } from '../../../src/application/history/session-editing';
import { setDeletedSessions } from './app-model';
import { editNote, putSessions, removeSession } from './history-model';
import type { Simulation } from './simulation';
import type { StepOf } from './steps';
import { readHistoryView } from './views';

/** Returns undefined when History lists no session. */
function pickSessionId({ storage }: Application, sessionIndex: number) {
  if (storage.historyStatus.get() !== 'loaded') return undefined;
  const sessions = readHistoryView(storage);
  return sessions[sessionIndex % sessions.length]?.id;
}

export async function editListedSession(
  simulation: Simulation,
  application: Application,
  { sessionIndex, note }: StepOf<'editSession'>,
) {
  const sessionId = pickSessionId(application, sessionIndex);
  if (!sessionId) return;
  await simulation.trackUseCase(editSession(application, sessionId, { note }), (model) => ({
    ...model,
    history: editNote(model.history, sessionId, note, simulation.nowMs),
  }));
}

export async function deleteListedSession(
  simulation: Simulation,
  application: Application,
  { sessionIndex }: StepOf<'deleteSession'>,
) {
  const sessionId = pickSessionId(application, sessionIndex);
  if (!sessionId) return;
  await simulation.trackUseCase(application.sessionDeletion.deleteSession(sessionId), (model) => ({
    ...setDeletedSessions(
      model,
      model.memory.deletedSessions.concat(model.history[sessionId] ?? []),
    ),
    history: removeSession(model.history, sessionId),
  }));
}

export function undoDeletion(simulation: Simulation, { sessionDeletion }: Application) {
  return simulation.trackUseCase(sessionDeletion.undoDeletion(), (model) => {
    const { deletedSessions } = model.memory;
    const history = putSessions(model.history, deletedSessions.slice(-1));
    return { ...setDeletedSessions(model, deletedSessions.slice(0, -1)), history };
  });
}
