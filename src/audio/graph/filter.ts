import type { SynthesisContext, SynthesisFilter, SynthesisNode } from '../synthesis-context';

/** The `q` of a lowpass or highpass filter is in decibels. This value gives no resonance. */
export const FLAT_Q_DB = -3;

export interface FilterOptions {
  type: SynthesisFilter['type'];
  /** Omitted when the frequency is modulated. */
  frequencyHz?: number;
  q?: number;
  gainDb?: number;
}

/** Returns a filter that is connected to `destination`. */
export function createFilter(
  audioContext: SynthesisContext,
  destination: SynthesisNode,
  { type, frequencyHz, q = 1, gainDb = 0 }: FilterOptions,
): SynthesisFilter {
  const filter = audioContext.createBiquadFilter();
  filter.type = type;
  filter.frequency.automationRate = 'k-rate';
  filter.gain.automationRate = 'k-rate';
  if (frequencyHz !== undefined) filter.frequency.value = frequencyHz;
  filter.Q.value = q;
  filter.gain.value = gainDb;
  filter.connect(destination);
  return filter;
}
