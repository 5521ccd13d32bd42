import type { Mix } from '../../src/domain/sound/sound-plan';

/** Every stem is off unless `stems` gives its kind, and at volume 100 unless it gives a volume. */
export function buildStems(stems: { [Stem in keyof Mix]?: Partial<Mix[Stem]> }): Mix {
  return {
    beat: { kind: 'off', band: 'theta', carrierHz: 200, vol: 100, ...stems.beat },
    ambience: { kind: 'off', vol: 100, ...stems.ambience },
    accent: { kind: 'off', rate: 'frequent', vol: 100, ...stems.accent },
  };
}
