import { AMBIENCE_MIXES } from '../../domain/sound/built-in-mixes';
import {
  isMixSilent,
  SOLFEGGIO_FREQUENCIES_HZ,
  STEM_DEFAULTS,
  type Mix,
} from '../../domain/sound/mix-recipe';
import type { Option } from '../../ui/inputs/option-list';
import type { IconName } from '../../ui/theme/icon';

export const BEAT_OPTIONS: Option<Mix['beat']['kind']>[] = [
  { value: 'binaural', label: 'Binaural' },
  { value: 'solfeggio', label: 'Solfeggio' },
];

export const BAND_OPTIONS: Option<Mix['beat']['band']>[] = [
  { value: 'delta', label: 'Delta 2 Hz' },
  { value: 'theta', label: 'Theta 6 Hz' },
  { value: 'alpha', label: 'Alpha 10 Hz' },
  { value: 'gamma', label: 'Gamma 40 Hz' },
];

export const SOLFEGGIO_OPTIONS: Option<Mix['beat']['solfeggioHz']>[] = SOLFEGGIO_FREQUENCIES_HZ.map(
  (value) => ({ value, label: `${value} Hz` }),
);

export const AMBIENCE_OPTIONS: Option<Mix['ambience']['kind']>[] = AMBIENCE_MIXES.map(
  ({ ambience, name }) => ({ value: ambience.kind, label: name }),
);

export const ACCENT_OPTIONS: Option<Mix['accent']['kind']>[] = [
  { value: 'bowl', label: 'Singing bowl' },
  { value: 'chime', label: 'Chime' },
];

export const RATE_OPTIONS: Option<Mix['accent']['rate']>[] = [
  { value: 'sparse', label: 'Sparse' },
  { value: 'medium', label: 'Medium' },
  { value: 'frequent', label: 'Frequent' },
];

function findLabel<Value>(options: Option<Value>[], value: Value): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

/** Returns the stems that are on, such as "Rain · Theta 6 Hz". */
export function describeMix({ beat, ambience, accent }: Mix): string {
  const { band, solfeggioHz } = { ...STEM_DEFAULTS.beat, ...beat };
  const labels = [
    findLabel(AMBIENCE_OPTIONS, ambience.kind),
    beat.kind === 'binaural' && findLabel(BAND_OPTIONS, band),
    beat.kind === 'solfeggio' && findLabel(SOLFEGGIO_OPTIONS, solfeggioHz),
    findLabel(ACCENT_OPTIONS, accent.kind),
  ];
  return labels.filter(Boolean).join(' · ');
}

export function getMixIcon(mix: Mix | undefined): IconName {
  if (!mix || isMixSilent(mix)) return 'mute';
  return mix.ambience.kind === 'off' ? 'mixer' : mix.ambience.kind;
}
