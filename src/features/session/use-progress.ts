import isEqual from 'fast-deep-equal/es6';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import type { ActiveSession } from '../../domain/session/active-session';
import { getProgress, type Progress } from '../../domain/session/progress';
import { getActivity, type Activity } from '../../domain/session/session-controls';
import type { Phase } from '../../domain/session/timeline';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { createObservable } from '../../primitives/observable';

/** Returns the time from one sample of the progress to the next, or `Infinity` for none. */
type GetDelayMs = (progress: Progress) => number;

// The duration is longer than any session's timeline.
const TIMING_CONFIG = {
  duration: 7 * DAY_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function getMsUntilPhaseEnd({ remainingMs }: Progress): number {
  return remainingMs;
}

function getMsUntilNextSecond({ phase, elapsedMs, remainingMs }: Progress): number {
  if (phase.end === 'open') return SECOND_MS - (elapsedMs % SECOND_MS);
  return remainingMs % SECOND_MS || SECOND_MS;
}

/** In a pause or a wait, only `isLongStop` and the minutes since the bell change. */
function getStoppedDelayMs({ isLongStop, sinceBellSec = 0 }: Progress): number {
  return isLongStop ? Infinity : MINUTE_MS - ((sinceBellSec * SECOND_MS) % MINUTE_MS);
}

/**
 * Calls `onSample` at the mount, after each session update and after each `getDelayMs`.
 * No timer runs while the app is in the background.
 */
function useProgressSamples(
  session: ActiveSession,
  getDelayMs: GetDelayMs,
  onSample: (progress: Progress, isAdvancing: boolean) => void,
): void {
  const application = useApplication();
  const clock = useClock();
  const isForeground = useObservable(application.isForeground);
  const emitSample = useEffectEvent(onSample);
  const getNextDelayMs = useEffectEvent(getDelayMs);

  // A layout effect, so that no frame shows a changed session with its previous progress.
  useLayoutEffect(() => {
    let cancelTimer: (() => void) | undefined;

    function sampleProgress(): void {
      const progress = getProgress(session, clock.getNowMs());
      const isLive = isForeground && !progress.isOver;
      const isAdvancing = isLive && session.status === 'running' && !progress.isWaiting;
      const delayMs = isAdvancing ? getNextDelayMs(progress) : getStoppedDelayMs(progress);
      cancelTimer?.();
      if (isLive && delayMs !== Infinity) cancelTimer = clock.startTimer(delayMs, sampleProgress);
      emitSample(progress, isAdvancing);
    }

    sampleProgress();
    // Timers and animations are monotonic, and do not follow a change of the wall clock.
    const unsubscribe = application.sessionController.subscribeToUpdates(sampleProgress);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [application, clock, isForeground, session]);
}

/** Returns a value of the current progress, and renders the caller only when that value changes. */
export function useProgress<Value>(
  session: ActiveSession,
  selectValue: (progress: Progress) => Value,
  getDelayMs: GetDelayMs = getMsUntilNextSecond,
): Value {
  const clock = useClock();
  const [selection] = useState(() =>
    createObservable(selectValue(getProgress(session, clock.getNowMs()))),
  );
  useProgressSamples(session, getDelayMs, (progress) => {
    const value = selectValue(progress);
    if (!isEqual(value, selection.get())) selection.set(value);
  });
  return useObservable(selection);
}

export interface PhaseProps {
  session: ActiveSession;
  phase: Phase;
  activity: Activity;
}

export function usePhaseProps(session: ActiveSession): PhaseProps {
  const selection = useProgress(
    session,
    (progress) => ({ phase: progress.phase, activity: getActivity(session, progress) }),
    getMsUntilPhaseEnd,
  );
  return { session, ...selection };
}

/** The session's offset on its timeline. It advances on the UI thread, without rendering. */
export function useAnimatedElapsedMs(session: ActiveSession): SharedValue<number> {
  const clock = useClock();
  const animatedElapsedMs = useSharedValue(() => getProgress(session, clock.getNowMs()).elapsedMs);
  useProgressSamples(session, getMsUntilPhaseEnd, ({ elapsedMs }, isAdvancing) => {
    animatedElapsedMs.set(elapsedMs);
    if (isAdvancing) {
      animatedElapsedMs.set(withTiming(elapsedMs + TIMING_CONFIG.duration, TIMING_CONFIG));
    }
  });
  return animatedElapsedMs;
}
