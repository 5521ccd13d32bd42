import type { Application } from '../../../src/application/create-application';
import { createBackup } from '../../../src/application/transfer/backup/backup';
import {
  importSessions,
  previewImport,
} from '../../../src/application/transfer/import/import-sessions';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { OWN_HEADER } from '../../builders/transfer';
import { PASSWORD, restoreBytes } from '../../harness/backup-bytes';
import { INITIAL_MODEL, setDeletedSessions, type AppModel } from './app-model';
import {
  buildExternalSession,
  importSession,
  mergeSessions,
  type SessionModel,
} from './history-model';
import type { Simulation } from './simulation';
import type { StepOf } from './steps';
import { getExpectedHistoryView } from './views';

function formatLocalTime(timestampMs: number, utcOffsetMin: number) {
  const offsetMs = utcOffsetMin * 60_000;
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  const offset = (offsetMs < 0 ? '-' : '+') + hoursAndMinutes;
  return new Date(timestampMs + offsetMs).toISOString().replace('Z', offset);
}

function formatCsvRow(session: SessionModel) {
  const { id, mode, startedAtMs, endedAtMs, utcOffsetMin, actualSec, status, note } = session;
  const times = [startedAtMs, endedAtMs].map((timeMs) => formatLocalTime(timeMs, utcOffsetMin));
  return [id, mode, ...times, actualSec, status, '', '', note].join();
}

function clearUserData(model: AppModel): AppModel {
  return { ...model, history: {}, widgetPlanName: INITIAL_MODEL.widgetPlanName };
}

/** The file holds the sessions of the last backup and one more. */
export function importCsv(
  simulation: Simulation,
  application: Application,
  { sessionIndex }: StepOf<'importCsv'>,
) {
  const rows = [...(simulation.backup?.sessions ?? []), buildExternalSession(sessionIndex)];
  const csvText = [OWN_HEADER, ...rows.map(formatCsvRow)].join('\n');
  return simulation.trackUseCase(
    previewImport(application, csvText).then(({ sessions }) =>
      importSessions(application, sessions),
    ),
    (model) => ({ ...model, history: rows.reduce(importSession, model.history) }),
  );
}

export async function saveBackup(simulation: Simulation, application: Application) {
  if (application.storage.historyStatus.get() !== 'loaded') return;
  await createBackup(application, PASSWORD);
  simulation.backup = {
    bytes: simulation.services.files.getLastSharedFile().bytes,
    sessions: getExpectedHistoryView(simulation.models[0]!),
  };
}

export async function restoreSavedBackup(
  simulation: Simulation,
  application: Application,
  { mode }: StepOf<'restoreBackup'>,
) {
  const { backup, services } = simulation;
  if (!backup) return;
  const restore = restoreBytes({ ...application, services }, backup.bytes, mode);
  await simulation.trackUseCase(restore, (model) => {
    const baseModel = setDeletedSessions(mode === 'merge' ? model : clearUserData(model), []);
    return { ...baseModel, history: mergeSessions(baseModel.history, backup.sessions) };
  });
}

export function pressDeleteAllData(simulation: Simulation, application: Application) {
  return simulation.trackUseCase(deleteAllData(application), (model) => ({
    ...setDeletedSessions(clearUserData(model), []),
    timer: undefined,
  }));
}
