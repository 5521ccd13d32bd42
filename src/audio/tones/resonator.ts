import { getEarliestStartSec } from '../graph/audio-clock';
import { startAudioTimer } from '../graph/ended-event';
import { type Envelope, getEnvelopeLevel } from '../graph/envelope';
import type { Voice, VoiceFactory } from '../graph/voice';
import type { SynthesisParam } from '../synthesis-context';
import type { Timbre, TimbrePartial } from './timbres';
import { createToneLoop, type Tone } from './tone-loop';

/** The share of a beating partial's amplitude in its detuned tone. It gives a 6 dB pulse. */
const DETUNED_SHARE = 0.25;
const TIME_CONSTANTS_PER_T60 = Math.log(1000);
/** After this many T60 a strike is 72 dB down, and its sources can stop without a click. */
const AUDIBLE_T60_COUNT = 1.2;

/** The gain of the partials that decay at one rate. */
interface Decay {
  gain: SynthesisParam;
  t60Sec: number;
}

export interface Resonator {
  /** `velocity` is from 0 to 1. Throws unless the previous strike is inaudible by `timeSec`. */
  scheduleStrike(timeSec: number, velocity: number): void;
}

function getRelativeAmplitude(partial: TimbrePartial): number {
  return 10 ** (partial.levelDb / 20);
}

function listTones(timbre: Timbre, partial: TimbrePartial): Tone[] {
  const { pan = 0 } = timbre;
  const amplitudeSum = timbre.partials
    .map(getRelativeAmplitude)
    .reduce((sum, value) => sum + value, 0);
  const amplitude = (timbre.amplitude * getRelativeAmplitude(partial)) / amplitudeSum;
  const createTone = (detuneHz: number, share: number): Tone => ({
    frequencyHz: timbre.baseHz * partial.ratio + detuneHz,
    leftAmplitude: amplitude * share * Math.min(1, 1 - pan),
    rightAmplitude: amplitude * share * Math.min(1, 1 + pan),
    waveform: partial.waveform,
  });
  if (partial.beatHz === undefined) return [createTone(0, 1)];
  // The phase shift makes the pulse reach the ears at different times, which widens the sound.
  const detunedTone = { ...createTone(partial.beatHz, DETUNED_SHARE), rightPhaseRad: Math.PI / 2 };
  return [createTone(0, 1 - DETUNED_SHARE), detunedTone];
}

/**
 * A loop starts almost at once, because the phone's engine cannot end a source before its start
 * time. It starts a whole number of loops before `zeroPhaseSec`, so every strike begins alike.
 */
function getLoopStartSec(earliestSec: number, loopSec: number, zeroPhaseSec?: number): number {
  if (zeroPhaseSec === undefined) return 0;
  const silentLoopCount = Math.floor(Math.max(0, zeroPhaseSec - earliestSec) / loopSec);
  return zeroPhaseSec - silentLoopCount * loopSec;
}

/** Additive synthesis: steady partials behind gains that rise at a strike and then decay. */
function playPartials(voice: Voice, timbre: Timbre, zeroPhaseSec?: number): Decay[] {
  const { audioContext } = voice;
  const nyquistHz = audioContext.sampleRate / 2;
  const partials = timbre.partials.filter(({ ratio }) => timbre.baseHz * ratio < nyquistHz);
  // Partials that decay at one rate share a gain, which is the most expensive node.
  return [...new Set(partials.map(({ t60Sec }) => t60Sec))].map((t60Sec) => {
    const node = audioContext.createGain();
    node.gain.value = 0;
    node.connect(voice.output);
    const tones = partials
      .filter((partial) => partial.t60Sec === t60Sec)
      .flatMap((partial) => listTones(timbre, partial));
    for (const tone of tones) {
      const loop = createToneLoop(audioContext, tone);
      const earliestSec = getEarliestStartSec(audioContext);
      voice.playLoop(loop, node, getLoopStartSec(earliestSec, loop.duration, zeroPhaseSec));
    }
    return { gain: node.gain, t60Sec };
  });
}

/** The points are `attackSec` apart. The last is 0, so the gain is constant between strikes. */
function createStrikeCurve(velocity: number, attackSec: number, t60Sec: number): Float32Array {
  const lastIndex = Math.ceil((AUDIBLE_T60_COUNT * t60Sec) / attackSec);
  const decayPerPoint = Math.exp((-TIME_CONSTANTS_PER_T60 * attackSec) / t60Sec);
  const curve = new Float32Array(lastIndex + 1);
  let level = velocity;
  for (let index = 1; index < lastIndex; index++) {
    curve[index] = level;
    level *= decayPerPoint;
  }
  return curve;
}

/** Plays every strike of `timbre` on the same nodes. */
export function createResonator(voice: Voice, timbre: Timbre): Resonator {
  const decays = playPartials(voice, timbre);
  return {
    scheduleStrike(timeSec, velocity) {
      for (const { gain, t60Sec } of decays) {
        const curve = createStrikeCurve(velocity, timbre.attackSec, t60Sec);
        // Without this event, node-web-audio-api applies the curve before its start time.
        gain.setValueAtTime(0, timeSec);
        gain.setValueCurveAtTime(curve, timeSec, (curve.length - 1) * timbre.attackSec);
      }
    },
  };
}

/**
 * Strikes `timbre`, and returns the time at which it has become inaudible. A further strike raises
 * the same partials to full level again, so it needs no more nodes and no more headroom.
 */
export function scheduleNote(voice: Voice, timbre: Timbre, startSec: number): number {
  const { attackSec, strikeOffsetsSec = [0] } = timbre;
  const decays = playPartials(voice, timbre, startSec);
  let peakSec = -Infinity;
  for (const offsetSec of strikeOffsetsSec) {
    const strikeSec = startSec + offsetSec;
    const decayedSec = strikeSec - peakSec;
    peakSec = strikeSec + attackSec;
    for (const { gain, t60Sec } of decays) {
      const timeConstantSec = t60Sec / TIME_CONSTANTS_PER_T60;
      // Unlike a value curve, these events cannot throw if `startSec` has just passed.
      gain.setValueAtTime(Math.exp(-decayedSec / timeConstantSec), strikeSec);
      gain.linearRampToValueAtTime(1, peakSec);
      gain.setTargetAtTime(0, peakSec, timeConstantSec);
    }
  }
  const longestT60Sec = Math.max(...timbre.partials.map(({ t60Sec }) => t60Sec));
  return peakSec + AUDIBLE_T60_COUNT * longestT60Sec;
}

/** Schedules a note that stops by itself, and that `voice.fadeOut` can stop sooner. */
export function playNote(
  addVoice: VoiceFactory,
  timbre: Timbre,
  startSec: number,
  envelope: Envelope,
): Voice {
  const voice = addVoice(getEnvelopeLevel(envelope, startSec));
  const endSec = scheduleNote(voice, timbre, startSec);
  voice.setEnvelope(envelope);
  // A voice takes one stop time, so it gets this one only when it has come.
  startAudioTimer(voice.audioContext, endSec, () => voice.stopAt(endSec));
  return voice;
}
