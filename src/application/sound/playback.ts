import { playbackSchema } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { isMixSilent } from '../../domain/sound/mix-recipe';
import { PLAYBACK_PRESET } from '../../domain/sound/playback';
import { MAX_COMMAND_AGE_MS } from '../../domain/sound/sound-planner';
import { HOUR_MS } from '../../domain/time/units';
import type { Core } from '../core';
import { getSetup, getSetupMix } from '../presets/setups';
import { startSession } from '../session/start-session';

const PAUSE_TIMEOUT_MS = HOUR_MS;

/** Plays the mode's sound without a timer. Without `durationMin`, it plays until it is stopped. */
export async function startPlayback(core: Core, mode: Mode, durationMin?: number): Promise<void> {
  const setup = getSetup(core, mode);
  const mix = getSetupMix(core, setup);
  if (isMixSilent(mix)) throw new RangeError(`mode ${mode} has no sound to play`);
  const playback = playbackSchema.parse({ mode, presetId: setup.preset.id, durationMin });
  await startSession(core, { preset: PLAYBACK_PRESET, mix, playback });
}

export function stopPlayback({ sessionController }: Core): Promise<void> {
  return sessionController.dispatchAction({ type: 'stopPlayback' });
}

/** Playback stops when the app is killed, and must not start again when the app is next opened. */
export function stopStalePlaybackAtLaunch(core: Core): void {
  const { storage, services, sessionController, errorReporter } = core;
  const unsubscribe = sessionController.subscribeToUpdates(() => {
    unsubscribe();
    const session = storage.getValue('activeSession');
    if (session?.kind !== 'playback' || session.status !== 'running') return;
    // A widget's Resume also launches the app.
    if (services.clock.getNowMs() - session.anchorAtMs < MAX_COMMAND_AGE_MS) return;
    stopPlayback(core).catch(errorReporter.createHandler('sound'));
  });
}

/** Paused playback has nothing to log, so it ends instead of staying on the lock screen. */
export function stopPlaybackAfterLongPause(core: Core): void {
  const { storage, services, sessionController, errorReporter } = core;
  const { clock } = services;
  let cancelTimer: (() => void) | undefined;
  sessionController.subscribeToUpdates(() => {
    cancelTimer?.();
    const session = storage.getValue('activeSession');
    if (session?.kind !== 'playback' || session.status !== 'paused') return;
    const remainingMs = session.anchorAtMs + PAUSE_TIMEOUT_MS - clock.getNowMs();
    if (remainingMs <= 0) stopPlayback(core).catch(errorReporter.createHandler('sound'));
    // The refresh replays a queued Resume, which can be what woke a suspended app.
    else cancelTimer = clock.startTimer(remainingMs, () => void sessionController.refreshSession());
  });
}
