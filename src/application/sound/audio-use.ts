import { getAutoResumeRemainingMs } from '../../domain/session/active-session';
import { createObservable, type Observable } from '../../primitives/observable';
import { createTaskQueue } from '../../primitives/task-queue';
import type { Core } from '../core';
import { pauseAudibleSession } from './sound-actions';

interface AudioUse {
  isInUse: Observable<boolean>;
  beginUse: () => void;
  /** Ends the use, unless the device is held or the session can still resume by itself. */
  endIdleUse: () => void;
  pauseForInterruption: () => Promise<void>;
  resumeAfterInterruption: () => Promise<void>;
}

/**
 * Tracks whether the session uses audio, for which Android runs a foreground service. The use
 * lasts through a short interruption, because that service cannot start again in the background.
 */
export function createAudioUse(core: Core): AudioUse {
  const { audio, clock } = core.services;
  const isInUse = createObservable(false);
  // The device's release and the interruption's end can both arrive before the pause is stored.
  const enqueueTask = createTaskQueue();
  let cancelTimer: (() => void) | undefined;

  function endIdleUse(): void {
    void enqueueTask(async () => {
      cancelTimer?.();
      if (!isInUse.get() || audio.isDeviceHeld()) return;
      const session = core.sessionController.audibleSession.get();
      const remainingMs = getAutoResumeRemainingMs(session, clock.getNowMs());
      if (remainingMs > 0) cancelTimer = clock.startTimer(remainingMs, endIdleUse);
      else isInUse.set(false);
    });
  }

  return {
    isInUse,
    beginUse: () => isInUse.set(true),
    endIdleUse,
    pauseForInterruption: () => enqueueTask(() => pauseAudibleSession(core)),
    resumeAfterInterruption: () =>
      enqueueTask(() => core.sessionController.dispatchAction({ type: 'endInterruption' })),
  };
}
