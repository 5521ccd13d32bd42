/* eslint-disable translation/no-literal-text -- These names are stored. src/text translates them. */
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

function buildAmbienceMix(
  kind: MixRecipe['ambience']['kind'],
  name: string,
  id: string,
): MixRecipe {
  return { ...SILENT_MIX, id, name, ambience: { ...SILENT_MIX.ambience, kind } };
}

export const RAIN_MIX = buildAmbienceMix('rain', 'Rain', '0d5c7a52-6f1b-4c0e-9a34-51b8e2f7c601');

/** Each ambience alone. They are in no table, so they reserve no name and need no backup. */
export const AMBIENCE_MIXES: MixRecipe[] = [
  RAIN_MIX,
  buildAmbienceMix('surf', 'Ocean surf', '7be4419d-20a6-4d83-b1f5-c93a06d8e472'),
  buildAmbienceMix('thunder', 'Distant thunder', 'a91f38c6-5e07-47b2-8d6c-2f40b7e9135a'),
  buildAmbienceMix('wind', 'Canyon wind', '46c0e8b3-d972-4a15-a7e8-0b63f5d2c984'),
  buildAmbienceMix('white', 'White noise', 'e2738f0a-1c4d-4e69-93b0-8a5d7c61f2be'),
  buildAmbienceMix('pink', 'Pink noise', '58ad62e7-b3f8-4091-8c27-d4e19a0b6f35'),
  buildAmbienceMix('brown', 'Brown noise', 'c36b95f4-87e2-4b5a-be41-6d0c28f3a7d9'),
];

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
