import type { Mix } from '../../domain/sound/sound-plan';
import type { Voice } from '../graph/voice';
import type { Random } from '../random';
import { playNoiseColor } from './noise-colors';
import { playRain } from './rain';
import { playSurf } from './surf';
import { playThunder } from './thunder';
import { playWind } from './wind';

type AmbienceKind = Exclude<Mix['ambience']['kind'], 'off'>;

export function playAmbience(voice: Voice, kind: AmbienceKind, random: Random): void {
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
