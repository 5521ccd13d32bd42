import type { AlertSound } from '../../../src/domain/notifications/phase-notifications';
import { FALLBACK_DELAY_MS, listChosenAlerts } from './alert-model';
import { updateTimer } from './app-model';
import { STRIKE_MS } from './recording-audio';
import type { Simulation } from './simulation';

/** How long before a phase end each event can still affect its alert. */
const FAULT_WINDOWS_MS = {
  // The app makes the notification silent this long before its own bell.
  kill: 12_000,
  killInUpdate: 12_000,
  interruption: 0,
  // The app reads the media volume once a second.
  mute: 1000,
  unmute: 1000,
};

export type AlertFault = keyof typeof FAULT_WINDOWS_MS;

export interface ExpectedAlert {
  timestampMs: number;
  sound: AlertSound;
  /** On a silenced phone, a notification would only vibrate. */
  requiresAppBell: boolean;
}

function requiresAppBell(simulation: Simulation, sound: AlertSound) {
  const { settings, services, isSilenced, mayLackAudio } = simulation;
  if (sound === 'silent' || sound === 'vibration' || !settings.ringsWhenSilenced) return false;
  return isSilenced && !services.audio.isMediaMuted && !mayLackAudio;
}

function listNotificationSounds({ services }: Simulation, deliveredAtMs: number) {
  return services.notifications.delivered
    .filter(({ timestampMs, sound }) => timestampMs === deliveredAtMs && sound !== 'silent')
    .map(({ sound }) => sound);
}

function checkAlert(simulation: Simulation, expected: ExpectedAlert) {
  const { timestampMs, sound } = expected;
  const hasFault = (...types: AlertFault[]) =>
    simulation.alertFaults
      .filter(({ type, atMs }) => types.includes(type) && atMs <= timestampMs + STRIKE_MS)
      .some(({ type, atMs }) => atMs >= timestampMs - FAULT_WINDOWS_MS[type]);
  const appBells = simulation.services.audio.heardBells
    .filter(({ startMs }) => startMs === timestampMs)
    .map(({ bell }) => bell);
  const lateSounds = listNotificationSounds(simulation, timestampMs + FALLBACK_DELAY_MS);
  const sounds = [...appBells, ...listNotificationSounds(simulation, timestampMs), ...lateSounds];

  const mayRepeat = hasFault('killInUpdate', 'unmute');
  expect(mayRepeat ? [...new Set(sounds)] : sounds).toEqual(sound === 'silent' ? [] : [sound]);
  if (hasFault('kill', 'killInUpdate', 'interruption', 'mute')) return;
  expect(lateSounds).toEqual([]);
  if (expected.requiresAppBell) expect(appBells).toEqual([sound]);
}

/**
 * Checks that each phase end during `passTime` gives exactly one alert, of the chosen kind and on
 * time. An `AlertFault` may delay or repeat the alert, but must not lose it. A phase end is checked
 * once its fallback notification would be due, which can be in a later call.
 */
export async function checkAlertsDuring(simulation: Simulation, passTime: () => unknown) {
  const { models, settings, services, nowMs: startMs } = simulation;
  await services.audio.recordBells(passTime);

  const { timer } = updateTimer(models[0]!, startMs);
  const newAlerts = listChosenAlerts(timer, settings, startMs)
    .filter(({ timestampMs }) => timestampMs <= simulation.nowMs)
    .map((alert) => ({ ...alert, requiresAppBell: requiresAppBell(simulation, alert.sound) }));
  const alerts = simulation.uncheckedAlerts.concat(
    simulation.mayLackNotifications ? [] : newAlerts,
  );
  const isDue = (alert: ExpectedAlert) => alert.timestampMs + FALLBACK_DELAY_MS <= simulation.nowMs;
  for (const alert of alerts.filter(isDue)) checkAlert(simulation, alert);
  simulation.uncheckedAlerts = alerts.filter((alert) => !isDue(alert));
}

/** After a clock change, the recorded instants cannot be compared with later ones. */
export function resetAlertChecks(simulation: Simulation) {
  simulation.uncheckedAlerts = [];
  simulation.services.audio.clearRecording();
}
