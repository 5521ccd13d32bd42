import type { AlertSound } from '../../../src/domain/notifications/phase-notifications';
import { listChosenAlerts } from './alert-model';
import { updateTimer } from './app-model';
import type { Simulation } from './simulation';

/** On a silenced phone, a notification only vibrates. */
function listNotificationAlerts({ services, isSilenced }: Simulation, timestampMs: number) {
  return services.notifications.delivered
    .filter((notification) => notification.timestampMs === timestampMs)
    .filter(({ sound }) => sound !== 'silent')
    .map(({ sound }) => (isSilenced ? 'vibration' : sound));
}

/** Each item lists everything that the user may hear or feel at one phase end. */
function listAllowedOutcomes(simulation: Simulation, chosenSound: AlertSound): AlertSound[][] {
  const { settings, services, isSilenced, mayLackAudio } = simulation;
  if (chosenSound === 'silent') return [[]];
  const canRingItself = !services.audio.isMediaMuted && !mayLackAudio;
  const mustRing = !isSilenced || (settings.ringsWhenSilenced && canRingItself);
  return mustRing ? [[chosenSound]] : [[chosenSound], ['vibration']];
}

/** Checks that each phase end during `passTime` gives exactly one alert, of the chosen kind. */
export async function checkAlertsDuring(simulation: Simulation, passTime: () => unknown) {
  const { models, settings, services, nowMs: startMs } = simulation;
  const wasRunning = simulation.application !== undefined;
  const heardBells = await services.audio.recordBells(passTime);
  const wasKilledInUpdate = wasRunning && !simulation.application;
  if (simulation.mayHaveStaleNotifications || wasKilledInUpdate) return;

  const { timer } = updateTimer(models[0]!, startMs);
  for (const { timestampMs, sound } of listChosenAlerts(timer, settings, startMs)) {
    if (timestampMs > simulation.nowMs || timestampMs <= simulation.uncheckedUntilMs) continue;
    const outcome = [
      ...heardBells.filter((heard) => heard.timestampMs === timestampMs).map(({ bell }) => bell),
      ...listNotificationAlerts(simulation, timestampMs),
    ];
    expect(listAllowedOutcomes(simulation, sound)).toContainEqual(outcome);
  }
}
