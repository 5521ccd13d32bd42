import type { Application } from '../../../src/application/create-application';
import { startSession } from '../../../src/application/session/start-session';
import { buildMix } from '../../builders/records';
import { FakeDevice } from '../../fakes/fake-device';
import { applyAction, startTimer, updateTimer } from './app-model';
import { PLANS } from './plans';
import type { Simulation } from './simulation';
import type { StepOf } from './steps';

const RAIN = buildMix({ ambience: { kind: 'rain', vol: 60 } });
const PLAYBACK = { mode: 'focus', presetId: PLANS.pomodoro.preset.id, durationMin: 15 } as const;

export function pressStart(
  simulation: Simulation,
  application: Application,
  { planName, hasSoundscape }: StepOf<'start'>,
) {
  const { nowMs } = simulation;
  const sessionId = simulation.services.device.createUuid();
  const device = Object.assign(new FakeDevice(), { createUuid: () => sessionId });
  return simulation.trackUseCase(
    startSession(
      { ...application, services: { ...application.services, device } },
      {
        preset: PLANS[planName].preset,
        mix: hasSoundscape || planName === 'playback' ? RAIN : undefined,
        playback: planName === 'playback' ? PLAYBACK : undefined,
        isFinalBreak: planName === 'finalBreak',
      },
    ),
    (model) => startTimer(updateTimer(model, nowMs), sessionId, planName, nowMs),
  );
}

export function pressControl(
  simulation: Simulation,
  { sessionController }: Application,
  { action }: StepOf<'pressControl'>,
) {
  const { nowMs } = simulation;
  return simulation.trackUseCase(sessionController.dispatchAction({ type: action }), (model) =>
    applyAction(updateTimer(model, nowMs), action, nowMs),
  );
}
