import { useEffect } from 'react';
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
import { getProgress } from '../../domain/session/progress';
import { DAY_MS } from '../../domain/time/units';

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
