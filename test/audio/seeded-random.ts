import type { Random } from '../../src/audio/random';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. `seed` is a positive whole number. */
export function createSeededRandom(seed: number): Random {
  let state = (seed * MULTIPLIER ** 2) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
