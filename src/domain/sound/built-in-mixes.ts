import { EPOCH_ISO } from '../time/updated-at';
import type { MixRecipe } from './mix-recipe';

// The ids are stored in users' databases and backups, and must never change.

const BUILT_IN = { builtIn: true, updatedAt: EPOCH_ISO };
const NO_ACCENT: MixRecipe['accent'] = { kind: 'off', rate: 'sparse', vol: 40 };

/** The mixer's state without a recipe: every stem is off. It is never stored as a recipe. */
export const SILENT_MIX: MixRecipe = {
  ...BUILT_IN,
  id: '3f0c6d1e-8a47-4b52-9c35-7e1d2a90b6f4',
  name: 'Unsaved mix',
  beat: { kind: 'off', carrierHz: 200, vol: 25 },
  ambience: { kind: 'off', vol: 60 },
  accent: NO_ACCENT,
};

export const BUILT_IN_MIXES: MixRecipe[] = [
  {
    ...BUILT_IN,
    id: 'b66404cd-db4c-4e36-be8d-d21a37c5425f',
    name: 'Study Rain',
    beat: { kind: 'binaural', band: 'alpha', carrierHz: 200, vol: 25 },
    ambience: { kind: 'rain', vol: 65 },
    accent: NO_ACCENT,
  },
  {
    ...BUILT_IN,
    id: 'bc6362da-d072-41dd-a715-1a4bb480d332',
    name: 'Low Tide',
    beat: { kind: 'binaural', band: 'theta', carrierHz: 160, vol: 25 },
    ambience: { kind: 'surf', vol: 70 },
    accent: NO_ACCENT,
  },
  {
    ...BUILT_IN,
    id: '62ce61f4-c464-4c56-ad9c-5aa892ed5ad1',
    name: 'Canyon Temple',
    beat: { kind: 'solfeggio', solfeggioHz: 396, carrierHz: 200, vol: 20 },
    ambience: { kind: 'wind', vol: 55 },
    accent: { kind: 'chime', rate: 'sparse', vol: 45 },
  },
  {
    ...BUILT_IN,
    id: 'e760d93a-20dd-4d88-88c6-35386fadc5b1',
    name: 'Night Storm',
    beat: { kind: 'binaural', band: 'delta', carrierHz: 120, vol: 20 },
    ambience: { kind: 'thunder', vol: 70 },
    accent: NO_ACCENT,
  },
];
