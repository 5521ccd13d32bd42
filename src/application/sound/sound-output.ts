import type { Mix } from '../../domain/sound/mix-recipe';
import { applyMixPreview } from '../../domain/sound/sound-plan';
import {
  BELL_LEAD_MS,
  planSound,
  type PlannedSound,
  type PlannerState,
} from '../../domain/sound/sound-planner';
import { SECOND_MS } from '../../domain/time/units';
import {
  createObservable,
  type Observable,
  type WritableObservable,
} from '../../primitives/observable';
import type { AudioEvent } from '../../services/audio';
import type { Core } from '../core';
import { createAudioUse } from './audio-use';
import { muteSoundscape, ringManualEndBell } from './sound-actions';

// Just before a bell, the output checks this often that the bell will still be heard.
const BELL_CHECK_INTERVAL_MS = SECOND_MS;

// A bell has rung once it has played for this long. The shortest bell lasts about 600 ms.
const MIN_RING_MS = 200;

export interface Sound {
  /** The phase end, if any, at which the app is about to ring an audible bell. */
  imminentBellAtMs: Observable<number | undefined>;
  /** The latest phase end whose bell the app has rung audibly. */
  rungBellAtMs: Observable<number | undefined>;
  /** True from a session's first background sound until its last one has ended. */
  isSessionUsingAudio: Observable<boolean>;
  /** True while there is something to play and the audio device has stopped or could not start. */
  hasFailed: Observable<boolean>;
  /** Also true after a mute that could not be stored. */
  isSoundscapeMuted: Observable<boolean>;
  /** While it is set, this mix plays instead of the session's. */
  previewMix: WritableObservable<Mix | undefined>;
  retryPlayback: () => void;
}

export function addSoundOutput(core: Core): Sound {
  const { services, storage, outputs, errorReporter, isForeground, sessionController } = core;
  const { audio, clock } = services;
  const { audibleSession } = sessionController;
  const imminentBellAtMs = createObservable<number | undefined>(undefined);
  const rungBellAtMs = createObservable<number | undefined>(undefined);
  const audioUse = createAudioUse(core);
  const hasFailed = createObservable(false);
  const isSoundscapeMuted = createObservable(false);
  const previewMix = createObservable<Mix | undefined>(undefined);
  let plannerState: PlannerState = {};
  let cancelBellTimer: (() => void) | undefined;

  const reportError = errorReporter.createHandler('sound');

  /** The timer then runs on, so only a retry can replace an end that the system does not report. */
  function isInterruptionUnsaved(): boolean {
    const isRunning = storage.getValue('activeSession')?.status === 'running';
    return isRunning && audibleSession.get()?.interruptedAtMs !== undefined;
  }

  function scheduleBellConfirmation(bellAtMs: number): void {
    audio.startPlaybackTimer(Math.max(0, bellAtMs - clock.getNowMs()) + MIN_RING_MS, () => {
      if (audio.isAudible()) rungBellAtMs.set(bellAtMs);
    });
  }

  function trackPhaseEnd({ plan, phaseEndAtMs }: PlannedSound): void {
    if (phaseEndAtMs === undefined) return imminentBellAtMs.set(undefined);
    const untilLeadMs = phaseEndAtMs - BELL_LEAD_MS - clock.getNowMs();
    const isImminent = untilLeadMs <= 0;
    const hasBell = plan.bellCues.some(({ startMs }) => startMs === phaseEndAtMs);
    const ringsBell = isImminent && hasBell && audio.isAudible();
    imminentBellAtMs.set(ringsBell ? phaseEndAtMs : undefined);
    if (ringsBell) scheduleBellConfirmation(phaseEndAtMs);
    const delayMs = isImminent ? BELL_CHECK_INTERVAL_MS : untilLeadMs;
    cancelBellTimer = clock.startTimer(delayMs, requestRun);
  }

  const requestRun = outputs.addOutput('sound', async () => {
    cancelBellTimer?.();
    const nowMs = clock.getNowMs();
    const session = audibleSession.get();
    isSoundscapeMuted.set(session?.isSoundscapeMuted ?? false);
    const sound = planSound(plannerState, {
      session,
      settings: storage.getValue('settings'),
      nowMs,
      isForeground: isForeground.get(),
      isDeviceHeld: audio.isDeviceHeld(),
    });
    plannerState = sound.state;
    const mix = previewMix.get();
    try {
      await audio.setPlan(mix ? applyMixPreview(sound.plan, mix, nowMs) : sound.plan);
    } catch (error) {
      hasFailed.set(true);
      throw error;
    }
    if (!isInterruptionUnsaved()) hasFailed.set(false);
    if (sound.playsInBackground && audio.isDeviceHeld()) audioUse.beginUse();
    else audioUse.endIdleUse();
    trackPhaseEnd(sound);
  });

  async function handleAudioEvent(event: AudioEvent): Promise<void> {
    switch (event.type) {
      case 'released':
        imminentBellAtMs.set(undefined);
        return audioUse.endIdleUse();
      case 'interrupted':
        // A bell that was about to ring would restart the device during the call.
        if (imminentBellAtMs.get() !== undefined) cancelBellTimer?.();
        previewMix.set(undefined);
        return audioUse.pauseForInterruption().finally(() => {
          if (isInterruptionUnsaved()) hasFailed.set(true);
        });
      case 'interruptionEnded':
        return audioUse.resumeAfterInterruption();
      case 'headphonesDisconnected':
        previewMix.set(undefined);
        return muteSoundscape(core);
      case 'stalled':
        return requestRun();
      case 'playbackFailed':
        hasFailed.set(true);
        return reportError(event.error);
      case 'releaseFailed':
        return reportError(event.error);
    }
  }

  function retryPlayback(): void {
    if (isInterruptionUnsaved()) audioUse.resumeAfterInterruption().catch(reportError);
    else requestRun();
  }

  audio.setEventListener((event) => void handleAudioEvent(event).catch(reportError));
  previewMix.subscribe(requestRun);
  audibleSession.subscribe(requestRun);
  isForeground.subscribe(() => previewMix.set(undefined));
  sessionController.subscribeToEvents((event) => {
    if (event.type === 'started') previewMix.set(undefined);
    else if (event.session.endChoice !== 'discard')
      ringManualEndBell(core, event.result).catch(reportError);
  });

  return {
    imminentBellAtMs,
    rungBellAtMs,
    isSessionUsingAudio: audioUse.isInUse,
    hasFailed,
    isSoundscapeMuted,
    previewMix,
    retryPlayback,
  };
}
