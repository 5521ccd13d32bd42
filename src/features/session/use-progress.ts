import { useEffect, useReducer } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/storage-hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import { getProgress, type Progress } from '../../domain/session/progress';
import { DAY_MS, SECOND_MS } from '../../domain/time/units';

/**
 * Returns the current progress, and renders the caller again after `getRefreshDelayMs`.
 * No timer runs while the session is paused or the app is in the background.
 */
export function useProgress(
  session: ActiveSession,
  getRefreshDelayMs: (progress: Progress) => number,
): Progress {
  const application = useApplication();
  const { clock } = application.services;
  const isForeground = useObservable(application.isForeground);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const nowMs = clock.getNowMs();
  const progress = getProgress(session, nowMs);
  const isAdvancing = isForeground && session.status === 'running' && !progress.isOver;
  const refreshAtMs = isAdvancing ? nowMs + getRefreshDelayMs(progress) : Infinity;

  useEffect(() => {
    if (refreshAtMs === Infinity) return undefined;
    return clock.startTimer(refreshAtMs - clock.getNowMs(), requestRender);
  });

  return progress;
}

export function getMsUntilPhaseEnd({ remainingMs }: Progress): number {
  return remainingMs;
}

export function getMsUntilNextSecond({ elapsedMs, remainingMs }: Progress): number {
  if (remainingMs === Infinity) return SECOND_MS - (elapsedMs % SECOND_MS);
  return remainingMs % SECOND_MS || SECOND_MS;
}

// Longer than any session's timeline.
const ANIMATION = { duration: 7 * DAY_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** The session's offset on its timeline. It advances on the UI thread, without rendering. */
export function useAnimatedElapsedMs(session: ActiveSession): SharedValue<number> {
  const application = useApplication();
  const { clock } = application.services;
  const isForeground = useObservable(application.isForeground);
  const animatedElapsedMs = useSharedValue(getProgress(session, clock.getNowMs()).elapsedMs);

  useEffect(() => {
    function restartAnimation(): void {
      const { elapsedMs } = getProgress(session, clock.getNowMs());
      animatedElapsedMs.set(elapsedMs);
      if (isForeground && session.status === 'running') {
        animatedElapsedMs.set(withTiming(elapsedMs + ANIMATION.duration, ANIMATION));
      }
    }
    restartAnimation();
    // The animation's clock is monotonic, and does not follow a change of the wall clock.
    return application.sessionController.subscribeToUpdates(restartAnimation);
  }, [animatedElapsedMs, application, clock, isForeground, session]);

  return animatedElapsedMs;
}
