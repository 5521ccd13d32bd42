import type { Mix } from '../../domain/sound/mix-recipe';
import { playNoiseColor } from '../ambience/noise';
import { playRain } from '../ambience/rain';
import { playSurf } from '../ambience/surf';
import { playThunder } from '../ambience/thunder';
import { playWind } from '../ambience/wind';
import { getEarliestStartSec } from '../graph/audio-clock';
import { applyVolume, type Envelope, getEnvelopeLevel, multiplyEnvelopes } from '../graph/envelope';
import type { Voice, VoiceFactory } from '../graph/voice';
import type { Random } from '../random';
import type { SynthesisContext } from '../synthesis-context';
import { playAccent } from '../tones/accent';
import { playBeat } from '../tones/beat';
import { MIX_FADE_SEC } from './plan-envelopes';

const STEM_FADE_OUT_SEC = 0.25;

interface Stem {
  /** Stems with one key differ at most in volume. */
  key: string;
  volume: number;
  play: (voice: Voice) => void;
}

type AmbienceKind = Exclude<Mix['ambience']['kind'], 'off'>;

function playAmbience(voice: Voice, kind: AmbienceKind, random: Random): void {
  switch (kind) {
    case 'rain':
      return playRain(voice, random);
    case 'surf':
      return playSurf(voice, random);
    case 'thunder':
      return playThunder(voice, random);
    case 'wind':
      return playWind(voice, random);
    default:
      return playNoiseColor(voice, kind, random);
  }
}

function listStems({ beat, ambience, accent }: Mix, random: Random): Stem[] {
  const stems: Stem[] = [];
  if (beat.kind !== 'off') {
    const tuning = beat.kind === 'binaural' ? `${beat.band}:${beat.carrierHz}` : beat.solfeggioHz;
    const key = `${beat.kind}:${tuning}`;
    stems.push({ key, volume: beat.vol, play: (voice) => playBeat(voice, beat) });
  }
  if (ambience.kind !== 'off') {
    const { kind, vol } = ambience;
    stems.push({ key: kind, volume: vol, play: (voice) => playAmbience(voice, kind, random) });
  }
  if (accent.kind !== 'off') {
    const key = `${accent.kind}:${accent.rate}`;
    stems.push({ key, volume: accent.vol, play: (voice) => playAccent(voice, accent, random) });
  }
  return stems;
}

/** Returns `envelope` with a fade-in from the level that `previousEnvelope` has at `startSec`. */
function applyFadeIn(envelope: Envelope, previousEnvelope: Envelope, startSec: number): Envelope {
  const startLevel = getEnvelopeLevel(previousEnvelope, startSec);
  const targetLevel = getEnvelopeLevel(envelope, startSec);
  if (startLevel >= targetLevel) return envelope;
  return multiplyEnvelopes(envelope, [
    { timeSec: startSec, level: startLevel / targetLevel },
    { timeSec: startSec + MIX_FADE_SEC * (targetLevel - startLevel), level: 1 },
  ]);
}

interface Mixer {
  /** Starts, replaces or stops only the stems that differ from those that are playing. */
  playMix(mix: Mix, envelope: Envelope): void;
  stopMix(fadeSec: number): void;
}

export function createMixer(
  audioContext: SynthesisContext,
  addVoice: VoiceFactory,
  random: Random,
): Mixer {
  const voicesByKey = new Map<string, Voice>();
  let mixEnvelope: Envelope = [];

  function startStem({ key, play }: Stem): Voice {
    const voice = addVoice(0);
    play(voice);
    voicesByKey.set(key, voice);
    return voice;
  }

  function stopOtherStems(keptStems: Stem[], fadeSec: number): void {
    for (const [key, voice] of voicesByKey) {
      if (keptStems.some((stem) => stem.key === key)) continue;
      voice.fadeOut(fadeSec);
      voicesByKey.delete(key);
    }
  }

  return {
    playMix(mix, envelope) {
      const stems = listStems(mix, random);
      const channels = stems.map((stem) => ({
        voice: voicesByKey.get(stem.key) ?? startStem(stem),
        volume: stem.volume,
      }));
      stopOtherStems(stems, STEM_FADE_OUT_SEC);

      mixEnvelope = applyFadeIn(envelope, mixEnvelope, getEarliestStartSec(audioContext));
      for (const { voice, volume } of channels) {
        voice.setEnvelope(applyVolume(mixEnvelope, volume));
        voice.extendSchedule();
      }
    },
    stopMix(fadeSec) {
      stopOtherStems([], fadeSec);
      mixEnvelope = [];
    },
  };
}
