import type { Bell } from '../domain/sound/bell';
import { type BellCue, SILENT_PLAN, type SoundPlan } from '../domain/sound/sound-plan';
import { createClockTracker, getEarliestStartSec } from './graph/audio-clock';
import { removeEndedListeners, startAudioTimer } from './graph/ended-event';
import { applyVolume, createConstantEnvelope } from './graph/envelope';
import { createVoice, type Voice } from './graph/voice';
import { createCueScheduler } from './player/cue-scheduler';
import { createMixer } from './player/mixer';
import { getCueEnvelope, getMixEnvelope, isMixActive, MIX_FADE_SEC } from './player/plan-envelopes';
import type { Random } from './random';
import type { SynthesisContext } from './synthesis-context';
import { playNote } from './tones/resonator';
import { getBellTimbre, getBreathTimbre } from './tones/timbres';

/** An audio clock that is off by 500 ppm drifts 5 ms from the wall clock in this time. */
const CUE_SYNC_INTERVAL_SEC = 10;
const MIX_SYNC_INTERVAL_SEC = 30;
const PENDING_BELL_COUNT = 2;
const PENDING_BREATH_TONE_COUNT = 6;
/** A mix is muted when headphones disconnect, and must not go on from the speaker. */
const MUTE_FADE_SEC = 0.05;
const PREVIEW_FADE_OUT_SEC = 0.2;

interface SoundPlayerOptions {
  /** It must be running whenever `setPlan` or `previewBell` is called. */
  audioContext: SynthesisContext;
  getNowMs: () => number;
  /** Called each time the last sound has ended and none is pending. */
  onIdle?: () => void;
  /** Receives an error in an audio event's handler, which the phone's engine would discard. */
  onError?: (error: unknown) => void;
  random?: Random;
}

export interface SoundPlayer {
  /** Changes only what differs from the previous plan. A bell that is ringing or due rings out. */
  setPlan(plan: SoundPlan): void;
  /** Strikes `bell` at once, and fades out the previous preview. */
  previewBell(bell: Bell, bellVolume: number, strikeCount?: number): void;
  isIdle(): boolean;
  /** Call it before the context is closed. The player must not be used afterwards. */
  dispose(): void;
}

/** Plays a plan on the audio clock. It uses no JavaScript timer. */
export function createSoundPlayer(options: SoundPlayerOptions): SoundPlayer {
  const { audioContext, getNowMs, onIdle, onError, random = Math.random } = options;
  let plan = SILENT_PLAN;
  let voiceCount = 0;
  let isBusy = false;
  let nextSyncSec = Infinity;
  let previewVoice: Voice | undefined;

  const clockTracker = createClockTracker(audioContext, getNowMs);
  const mixer = createMixer(audioContext, addVoice, random);
  const bells = createCueScheduler<BellCue>({
    audioContext,
    addVoice,
    getTimbre: getBellTimbre,
    maxPendingCount: PENDING_BELL_COUNT,
  });
  const breathTones = createCueScheduler({
    audioContext,
    addVoice,
    getTimbre: getBreathTimbre,
    maxPendingCount: PENDING_BREATH_TONE_COUNT,
  });

  function addVoice(initialLevel: number): Voice {
    voiceCount += 1;
    isBusy = true;
    return createVoice(audioContext, audioContext.destination, initialLevel, () => {
      voiceCount -= 1;
      handleAudioEvent();
    });
  }

  function hasUpcomingCue(): boolean {
    return bells.hasUpcomingCue() || breathTones.hasUpcomingCue();
  }

  function scheduleSync(delaySec: number): void {
    const syncSec = audioContext.currentTime + delaySec;
    if (nextSyncSec <= syncSec) return;
    nextSyncSec = syncSec;
    startAudioTimer(audioContext, syncSec, () => {
      if (nextSyncSec !== syncSec) return;
      nextSyncSec = Infinity;
      clockTracker.resetOffset();
      handleAudioEvent();
    });
  }

  function handleAudioEvent(): void {
    try {
      syncGraph();
    } catch (error) {
      if (!onError) throw error;
      onError(error);
    }
  }

  /** Makes the graph match the plan. */
  function syncGraph(): void {
    const clock = clockTracker.readClocks();
    // Cues come first, because starting a stem takes long enough to delay a due bell.
    const { bellCues, bellVolume, breathToneCues, breathToneVolume } = plan;
    bells.setCues(bellCues, getCueEnvelope(plan, bellVolume, clock), clock);
    breathTones.setCues(breathToneCues, getCueEnvelope(plan, breathToneVolume, clock), clock);
    if (!isMixActive(plan, clock)) mixer.stopMix(MIX_FADE_SEC);
    else if (!plan.mix) mixer.stopMix(MUTE_FADE_SEC);
    else mixer.playMix(plan.mix, getMixEnvelope(plan, clock));

    const wasBusy = isBusy;
    isBusy = voiceCount > 0 || hasUpcomingCue();
    if (isBusy) scheduleSync(hasUpcomingCue() ? CUE_SYNC_INTERVAL_SEC : MIX_SYNC_INTERVAL_SEC);
    else if (wasBusy) onIdle?.();
  }

  return {
    setPlan(nextPlan) {
      plan = nextPlan;
      if (!hasUpcomingCue()) clockTracker.resetOffset();
      syncGraph();
    },
    previewBell(bell, bellVolume, strikeCount) {
      previewVoice?.fadeOut(PREVIEW_FADE_OUT_SEC);
      const envelope = applyVolume(createConstantEnvelope(1), bellVolume);
      const startSec = getEarliestStartSec(audioContext);
      previewVoice = playNote(addVoice, getBellTimbre({ bell, strikeCount }), startSec, envelope);
    },
    isIdle: () => !isBusy,
    dispose: () => removeEndedListeners(audioContext),
  };
}
