import { flushPromises } from '../../fakes/flush-promises';
import { checkAlertsDuring } from './alert-rule';
import { deleteListedSession, editListedSession, undoDeletion } from './history-steps';
import {
  changeTimeZone,
  jumpClock,
  pressWidget,
  repairStorage,
  repeatWidgetCommands,
  returnToForeground,
  sendWatchSession,
} from './phone-steps';
import type { Simulation } from './simulation';
import {
  beginInterruption,
  changeSoundSettings,
  disconnectHeadphones,
  endInterruption,
  setPhoneVolume,
} from './sound-steps';
import type { Step } from './steps';
import { pressControl, pressStart } from './timer-steps';
import { importCsv, pressDeleteAllData, restoreSavedBackup, saveBackup } from './transfer-steps';

/** A kill in one of these steps can come between a write and the notifications that follow it. */
const ALERT_CHANGING_STEP_TYPES: Step['type'][] = [
  'start',
  'pressControl',
  'changeSoundSettings',
  'beginInterruption',
  'endInterruption',
  'restoreBackup',
  'deleteAllData',
];

async function performStep(simulation: Simulation, step: Step) {
  const { application, services } = simulation;
  switch (step.type) {
    case 'advanceTime':
      return checkAlertsDuring(simulation, () =>
        services.clock.advanceTime(step.durationSec * 1000),
      );
    case 'changeTimeZone':
      return changeTimeZone(simulation, step);
    case 'lockPhone':
      return services.appState.setForeground(false);
    case 'beginInterruption':
      return beginInterruption(simulation, step);
    case 'endInterruption':
      return endInterruption(simulation, step);
    case 'disconnectHeadphones':
      return disconnectHeadphones(simulation);
    case 'setPhoneVolume':
      return setPhoneVolume(simulation, step);
    case 'pressWidget':
      return pressWidget(simulation, step);
    case 'repeatWidgetCommands':
      return repeatWidgetCommands(simulation);
    case 'sendWatchSession':
      return sendWatchSession(simulation, step);
    case 'killApp':
      return simulation.process?.kill();
    case 'failWrites':
      services.database.isDiskFull = true;
      return;
    case 'failLoad':
      services.database.unreadableTableName = step.tableName;
      return;
    case 'repairStorage':
      return repairStorage(simulation, step);
    default:
      // The other steps need a screen. While the app has none, each opens the app instead.
      if (!application) return simulation.launchApp(step.callCountBeforeKill);
      if (!services.appState.isForeground()) return services.appState.setForeground(true);
  }

  switch (step.type) {
    case 'openApp':
      return returnToForeground(simulation);
    case 'start':
      return pressStart(simulation, application, step);
    case 'pressControl':
      return pressControl(simulation, application, step);
    case 'changeSoundSettings':
      return changeSoundSettings(simulation, application, step);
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
  if ('clockJumpSec' in step) await jumpClock(simulation, step.clockJumpSec * 1000);

  await performStep(simulation, step);
  await flushPromises();

  const hasAppRun = liveProcess !== undefined || simulation.process !== previousProcess;
  const isKilledInUpdate = hasAppRun && !simulation.application && step.type !== 'killApp';
  if (isKilledInUpdate) simulation.allowInterruptedWrites();
  if (isKilledInUpdate && ALERT_CHANGING_STEP_TYPES.includes(step.type)) {
    simulation.mayLackNotifications = true;
  }
  simulation.checkInvariants();
}
