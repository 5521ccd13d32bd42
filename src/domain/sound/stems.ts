import isEqual from 'fast-deep-equal';

import type { MixRecipe, Mix } from './mix-recipe';

const STEM_NAMES = ['beat', 'ambience', 'accent'] as const;
export type StemName = (typeof STEM_NAMES)[number];

/** What the mixer offers for a field that a recipe leaves out. */
export const STEM_DEFAULTS = {
  beat: { kind: 'binaural', band: 'alpha', solfeggioHz: 528 },
  ambience: { kind: 'rain' },
  accent: { kind: 'bowl' },
} as const;

export function isMixSilent(mix: Mix | undefined): boolean {
  return !mix || STEM_NAMES.every((name) => mix[name].kind === 'off' || mix[name].vol === 0);
}

export function updateStem<Name extends StemName>(
  mix: MixRecipe,
  stemName: Name,
  changes: Partial<Mix[Name]>,
): MixRecipe {
  return { ...mix, [stemName]: { ...mix[stemName], ...changes } };
}

/** A stem that is switched on again has the type that it had before. */
export function switchStem(mix: MixRecipe, stemName: StemName, isOn: boolean): MixRecipe {
  const { lastKind, ...stem } = mix[stemName];
  if (isOn === (stem.kind !== 'off')) return mix;
  const defaults = STEM_DEFAULTS[stemName];
  return {
    ...mix,
    [stemName]: isOn
      ? { ...defaults, ...stem, kind: lastKind ?? defaults.kind }
      : { ...stem, kind: 'off', lastKind: stem.kind },
  };
}

function listAudibleValues({ beat, ambience, accent }: Mix): unknown[] {
  return [
    beat.kind === 'binaural' && [beat.band, beat.carrierHz, beat.vol],
    beat.kind === 'solfeggio' && [beat.solfeggioHz, beat.vol],
    ambience.kind !== 'off' && [ambience.kind, ambience.vol],
    accent.kind !== 'off' && [accent.kind, accent.rate, accent.vol],
  ];
}

/** Ignores the fields that are not heard, such as the volume of a stem that is off. */
export function isSameSound(left: Mix, right: Mix): boolean {
  return isEqual(listAudibleValues(left), listAudibleValues(right));
}
