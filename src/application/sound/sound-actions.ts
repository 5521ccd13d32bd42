import type { SessionResult } from '../../domain/session/session-result';
import type { BellRing } from '../../domain/sound/bell';
import { getManualEndRing } from '../../domain/sound/session-cues';
import { hasContinuousSound, planSessionSound } from '../../domain/sound/session-sound';
import { isPlanSilent } from '../../domain/sound/sound-plan';
import { MAX_COMMAND_AGE_MS } from '../../domain/sound/sound-planner';
import type { Core } from '../core';

/** `bellVolume` defaults to the setting. It rejects when audio cannot start. */
export async function ringBell(
  { services, storage }: Core,
  { bell, strikeCount }: BellRing,
  bellVolume = storage.getValue('settings').bellVolume,
): Promise<void> {
  if (bell !== 'none' && bellVolume > 0)
    await services.audio.playBell(bell, bellVolume, strikeCount);
}

export async function ringManualEndBell(core: Core, result: SessionResult): Promise<void> {
  const commandAgeMs = core.services.clock.getNowMs() - result.endedAtMs;
  const ring = getManualEndRing(result);
  if (ring && commandAgeMs < MAX_COMMAND_AGE_MS) await ringBell(core, ring);
}

/** A session with no sound ahead, or with only a foreground bell, keeps running. */
export async function pauseAudibleSession(core: Core): Promise<void> {
  const { services, storage, sessionController } = core;
  const session = storage.getValue('activeSession');
  if (!session) return;
  const plan = planSessionSound(session, storage.getValue('settings'), services.clock.getNowMs());
  if (!isPlanSilent(plan)) await sessionController.dispatchAction({ type: 'beginInterruption' });
}

/** Mutes breath tones too. Playback has nothing else to play, so it is left paused instead. */
export async function muteSoundscape({ storage, sessionController }: Core): Promise<void> {
  const session = storage.getValue('activeSession');
  if (!session || !hasContinuousSound(session, storage.getValue('settings'))) return;
  await sessionController.dispatchAction({ type: 'setSoundscapeMuted', isMuted: true });
  if (session.kind !== 'playback') return;
  // The mute comes first, because a pause would fade out on the speaker.
  await sessionController.dispatchAction({ type: 'pause' });
  await sessionController.dispatchAction({ type: 'setSoundscapeMuted', isMuted: false });
}

export function unmuteSoundscape({ sessionController }: Core): Promise<void> {
  return sessionController.dispatchAction({ type: 'setSoundscapeMuted', isMuted: false });
}
