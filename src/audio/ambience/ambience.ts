import type { Mix } from '../../domain/sound/sound-plan';
import type { Voice } from '../graph/voice';
import type { Random } from '../random';
import { playBrownNoise, playPinkNoise, playWhiteNoise } from './noise-colors';
import { playRain } from './rain';
import { playSurf } from './surf';
import { playThunder } from './thunder';
import { playWind } from './wind';

type AmbienceKind = Exclude<Mix['ambience']['kind'], 'off'>;

const PLAYERS: Record<AmbienceKind, (voice: Voice, random: Random) => void> = {
  rain: playRain,
  surf: playSurf,
  thunder: playThunder,
  wind: playWind,
  white: playWhiteNoise,
  pink: playPinkNoise,
  brown: playBrownNoise,
};

export function playAmbience(voice: Voice, kind: AmbienceKind, random: Random): void {
  PLAYERS[kind](voice, random);
}
