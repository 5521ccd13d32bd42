import { buildUuid } from '../../builders/records';
import { listChosenAlerts } from './alert-model';
import { checkAlertsDuring, resetAlertChecks } from './alert-rule';
import { updateTimer } from './app-model';
import { buildExternalSession } from './history-model';
import type { Simulation } from './simulation';
import { UTC_OFFSETS_MIN, type StepOf } from './steps';

// These steps happen outside the app, whether or not it is running.

export async function jumpClock(simulation: Simulation, jumpMs: number) {
  const { audio, clock, commandQueue } = simulation.services;
  // A phone that plays audio does not sleep, so its jump is a clock change that skips phase ends.
  const isSleep = jumpMs > 0 && !audio.isDeviceHeld();
  if (isSleep) return checkAlertsDuring(simulation, () => clock.jumpTime(jumpMs));
  clock.jumpTime(jumpMs);
  resetAlertChecks(simulation);
  if (jumpMs >= 0) return;
  simulation.mayLackNotifications = true;
  // The app measures a setback only while it runs and no command is waiting to be stored.
  if (!simulation.application || commandQueue.commands.length > 0) return;
  simulation.applyChange(({ memory, ...model }) => ({
    ...model,
    memory: { ...memory, clockSetbackMs: memory.clockSetbackMs - jumpMs },
  }));
}

export function changeTimeZone(simulation: Simulation, { timeZone }: StepOf<'changeTimeZone'>) {
  simulation.services.clock.setTimeZone(timeZone);
  simulation.applyChange((model) => ({ ...model, utcOffsetMin: UTC_OFFSETS_MIN[timeZone] }));
}

export function returnToForeground({ services }: Simulation) {
  services.appState.setForeground(false);
  services.appState.setForeground(true);
}

export async function repairStorage(simulation: Simulation, { trigger }: StepOf<'repairStorage'>) {
  const { application, services, hasStorageFault } = simulation;
  services.database.isDiskFull = false;
  services.database.unreadableTableName = undefined;
  if (!application || !hasStorageFault) return;
  if (trigger === 'foreground' || application.storage.loadStatus.get() === 'loaded') {
    return returnToForeground(simulation);
  }
  // A write that no screen asked for, such as that of fetched flags, retries a failed load too.
  const write = application.storage.runTransaction(() => {});
  await simulation.trackUseCase(write, (model) => model);
}

function getWidgetTimer({ models, nowMs }: Simulation) {
  return updateTimer(models[0]!, nowMs).timer;
}

/** On iOS, native code schedules the notifications of a command before JavaScript receives it. */
async function scheduleNativeNotifications(simulation: Simulation) {
  const { notifications } = simulation.services;
  // The notifications follow the first model, which may not be the true one.
  if (simulation.models.length > 1) simulation.mayLackNotifications = true;
  // A command that leaves the timer interrupted did not apply, and changes no notification.
  if (getWidgetTimer(simulation)?.interruptedAtMs !== undefined) return;
  for (const { id } of notifications.pending) await notifications.cancelNotification(id);
  const alerts = listChosenAlerts(
    getWidgetTimer(simulation),
    simulation.settings,
    simulation.nowMs,
  );
  for (const { timestampMs, sound } of alerts) {
    const id = `phase-end_${timestampMs}_native`;
    await notifications.scheduleNotification({ id, timestampMs, title: '', body: '', sound });
  }
}

export async function pressWidget(simulation: Simulation, { action }: StepOf<'pressWidget'>) {
  const { commandQueue, device } = simulation.services;
  // A widget that is out of date still shows the stored session.
  const shownId = (getWidgetTimer(simulation) ?? simulation.models[0]!.timer)?.id ?? buildUuid(0);
  const command = {
    id: device.createUuid(),
    type: action,
    sessionId: action === 'start' ? device.createUuid() : shownId,
    timestampMs: simulation.nowMs,
  };
  simulation.applyChange((model) => ({
    ...model,
    queuedCommands: [...model.queuedCommands, command],
  }));
  await scheduleNativeNotifications(simulation);
  simulation.sentCommands.push(command);
  void commandQueue.sendCommand(command);
}

/** The queue delivers a command again when its removal failed. */
export function repeatWidgetCommands({ services, sentCommands }: Simulation) {
  for (const command of sentCommands) void services.commandQueue.sendCommand(command);
}

/** The same `sessionIndex` sends the same session again. */
export function sendWatchSession(simulation: Simulation, step: StepOf<'sendWatchSession'>) {
  const session = buildExternalSession(step.sessionIndex);
  simulation.applyChange((model) => ({ ...model, watchInbox: [...model.watchInbox, session] }));
  simulation.services.watchLink.deliverMessage({
    id: session.id,
    json: JSON.stringify({ ...session, plannedSec: session.actualSec, utcOffsetMin: -240 }),
  });
}
