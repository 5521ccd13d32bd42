import { flushPromises } from '../../fakes/flush-promises';
import { deleteListedSession, editListedSession, undoDeletion } from './history-steps';
import {
  jumpClock,
  pressWidget,
  repairStorage,
  repeatWidgetCommands,
  returnToForeground,
  sendWatchSession,
} from './phone-steps';
import type { Simulation } from './simulation';
import type { Step } from './steps';
import { pressControl, pressStart } from './timer-steps';
import { importCsv, pressDeleteAllData, restoreSavedBackup, saveBackup } from './transfer-steps';

async function performStep(simulation: Simulation, step: Step) {
  const { application, services } = simulation;
  switch (step.type) {
    case 'advanceTime':
      return services.clock.advanceTime(step.durationSec * 1000);
    case 'pressWidget':
      return pressWidget(simulation, step);
    case 'repeatWidgetCommands':
      return repeatWidgetCommands(simulation);
    case 'sendWatchSession':
      return sendWatchSession(simulation, step);
    case 'killApp':
      if (simulation.process) simulation.process.isAlive = false;
      return;
    case 'failWrites':
      services.database.failsWrites = true;
      return;
    case 'failLoad':
      services.database.unreadableTableName = step.tableName;
      return;
    case 'repairStorage':
      return repairStorage(simulation, step);
    default:
      // The other steps need a screen. While the app is not running, each launches it instead.
      if (!application) return simulation.launchApp(step.callCountBeforeKill);
  }

  switch (step.type) {
    case 'openApp':
      return returnToForeground(simulation);
    case 'start':
      return pressStart(simulation, application, step);
    case 'pressControl':
      return pressControl(simulation, application, step);
    case 'editSession':
      return editListedSession(simulation, application, step);
    case 'deleteSession':
      return deleteListedSession(simulation, application, step);
    case 'undoDeletion':
      return undoDeletion(simulation, application);
    case 'importCsv':
      return importCsv(simulation, application, step);
    case 'createBackup':
      return saveBackup(simulation, application);
    case 'restoreBackup':
      return restoreSavedBackup(simulation, application, step);
    case 'deleteAllData':
      return pressDeleteAllData(simulation, application);
  }
}

export async function runStep(simulation: Simulation, step: Step) {
  const liveProcess = simulation.application && simulation.process;
  const previousProcess = simulation.process;
  if (liveProcess) liveProcess.remainingCallCount = step.callCountBeforeKill;
  if ('clockJumpSec' in step) jumpClock(simulation, step.clockJumpSec * 1000);

  await performStep(simulation, step);
  await flushPromises();

  const hasAppRun = liveProcess !== undefined || simulation.process !== previousProcess;
  const isInterrupted = hasAppRun && !simulation.application && step.type !== 'killApp';
  if (isInterrupted) simulation.allowInterruptedWrites();
  simulation.checkInvariants();
}
