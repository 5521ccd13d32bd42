import type { Application } from '../../../src/application/create-application';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { flushPromises } from '../../fakes/flush-promises';
import { applyAction, updateTimer, type AppModel } from './app-model';
import type { Simulation } from './simulation';
import type { StepOf } from './steps';

/** A timer that keeps running must still alert, and one that pauses must say so. */
export function beginInterruption(simulation: Simulation, step: StepOf<'beginInterruption'>) {
  const { nowMs, services } = simulation;
  simulation.mayLackAudio = true;
  services.audio.shouldFailToStart = step.blocksAudio;
  if (!services.audio.isDeviceHeld()) return;
  simulation.recordAlertFault('interruption');
  services.audio.receiveCall();
  simulation.allowChange((model) =>
    applyAction(updateTimer(model, nowMs), 'beginInterruption', nowMs),
  );
}

/** To the app, an interruption whose end is not reported never ends. */
export async function endInterruption(simulation: Simulation, step: StepOf<'endInterruption'>) {
  const { nowMs, services } = simulation;
  services.audio.shouldFailToStart = false;
  if (!step.isReported || !simulation.application) return;
  services.audio.endCall();
  await flushPromises();

  const resumeTimer = (model: AppModel) =>
    applyAction(updateTimer(model, nowMs), 'endInterruption', nowMs);
  if (simulation.application && !simulation.hasStorageFault) simulation.applyChange(resumeTimer);
  else simulation.allowChange(resumeTimer);
}

/** Playback pauses, and a timer keeps running. */
export async function disconnectHeadphones(simulation: Simulation) {
  const { nowMs, services } = simulation;
  services.audio.disconnectHeadphones();
  await flushPromises();

  const pausePlayback = (model: AppModel) =>
    model.timer?.planName === 'playback'
      ? applyAction(updateTimer(model, nowMs), 'pause', nowMs)
      : model;
  if (simulation.application && !simulation.hasStorageFault) simulation.applyChange(pausePlayback);
  else simulation.allowChange(pausePlayback);
}

export function setPhoneVolume(simulation: Simulation, step: StepOf<'setPhoneVolume'>) {
  const { audio } = simulation.services;
  simulation.isSilenced = step.isSilenced;
  if (audio.isMediaMuted === step.isMediaMuted) return;
  audio.isMediaMuted = step.isMediaMuted;
  simulation.recordAlertFault(step.isMediaMuted ? 'mute' : 'unmute');
}

export function changeSoundSettings(
  simulation: Simulation,
  application: Application,
  { changes }: StepOf<'changeSoundSettings'>,
) {
  return simulation.trackUseCase(updateSettings(application, changes), (model) => model);
}
