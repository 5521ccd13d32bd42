import type { Application } from '../../../src/application/create-application';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { flushPromises } from '../../fakes/flush-promises';
import { applyAction, updateTimer, type AppModel } from './app-model';
import type { Simulation } from './simulation';
import type { StepOf } from './steps';

// The app reads the media volume once a second.
const VOLUME_POLL_INTERVAL_MS = 1000;

/** A timer that keeps running must still alert, and one that pauses must say so. */
export function beginInterruption(simulation: Simulation, step: StepOf<'beginInterruption'>) {
  const { nowMs, services } = simulation;
  simulation.mayLackAudio = true;
  services.audio.shouldFailToStart = step.blocksAudio;
  if (!services.audio.isDeviceHeld()) return;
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

export function setPhoneVolume(simulation: Simulation, step: StepOf<'setPhoneVolume'>) {
  simulation.isSilenced = step.isSilenced;
  simulation.services.audio.isMediaMuted = step.isMediaMuted;
  simulation.skipAlertChecks(VOLUME_POLL_INTERVAL_MS);
}

export function changeSoundSettings(
  simulation: Simulation,
  application: Application,
  { changes }: StepOf<'changeSoundSettings'>,
) {
  return simulation.trackUseCase(updateSettings(application, changes), (model) => model);
}
