import { AMBIENCE_MIXES } from '../../domain/sound/built-in-mixes';
import {
  isMixSilent,
  SOLFEGGIO_FREQUENCIES_HZ,
  STEM_DEFAULTS,
  type Mix,
} from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { getMixName } from '../../text/sound/sound-names';
import type { Option } from '../../ui/inputs/option-list';
import type { IconName } from '../../ui/theme/icon';

export function formatFrequency(frequencyHz: number): string {
  return i18n.t('{frequencyHz, number} Hz', { frequencyHz });
}

export function getBeatOptions(): Option<Mix['beat']['kind']>[] {
  return [
    { value: 'binaural', label: i18n.t('Binaural') },
    {
      value: 'solfeggio',
      label: i18n.t('Solfeggio', {}, { comment: 'A steady tone at a solfeggio frequency' }),
    },
  ];
}

export function getBandOptions(): Option<Mix['beat']['band']>[] {
  return [
    { value: 'delta', label: i18n.t('Delta 2 Hz') },
    { value: 'theta', label: i18n.t('Theta 6 Hz') },
    { value: 'alpha', label: i18n.t('Alpha 10 Hz') },
    { value: 'gamma', label: i18n.t('Gamma 40 Hz') },
  ];
}

export function getSolfeggioOptions(): Option<Mix['beat']['solfeggioHz']>[] {
  return SOLFEGGIO_FREQUENCIES_HZ.map((value) => ({ value, label: formatFrequency(value) }));
}

export function getAmbienceOptions(): Option<Mix['ambience']['kind']>[] {
  return AMBIENCE_MIXES.map((mix) => ({ value: mix.ambience.kind, label: getMixName(mix) }));
}

export function getAccentOptions(): Option<Mix['accent']['kind']>[] {
  return [
    { value: 'bowl', label: i18n.t('Singing bowl') },
    {
      value: 'chime',
      label: i18n.t('Chime', {}, { comment: 'A noun: the sound of a wind chime' }),
    },
  ];
}

export function getRateOptions(): Option<Mix['accent']['rate']>[] {
  return [
    { value: 'sparse', label: i18n.t('Sparse', {}, { comment: 'How often the accent sounds' }) },
    { value: 'medium', label: i18n.t('Medium', {}, { comment: 'How often the accent sounds' }) },
    {
      value: 'frequent',
      label: i18n.t('Frequent', {}, { comment: 'How often the accent sounds' }),
    },
  ];
}

function findOptionLabel<Value>(options: Option<Value>[], value: Value): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

export function listStemLabels({ beat, ambience, accent }: Mix): string[] {
  const { band, solfeggioHz } = { ...STEM_DEFAULTS.beat, ...beat };
  const labels = [
    findOptionLabel(getAmbienceOptions(), ambience.kind),
    beat.kind === 'binaural' && findOptionLabel(getBandOptions(), band),
    beat.kind === 'solfeggio' && findOptionLabel(getSolfeggioOptions(), solfeggioHz),
    findOptionLabel(getAccentOptions(), accent.kind),
  ];
  return labels.filter((label) => typeof label === 'string');
}

/** Returns the stems that are on, such as "Rain · Theta 6 Hz". */
export function describeMix(mix: Mix): string {
  return listStemLabels(mix).join(' · ');
}

export function getMixIcon(mix: Mix | undefined): IconName {
  if (!mix || isMixSilent(mix)) return 'mute';
  return mix.ambience.kind === 'off' ? 'mixer' : mix.ambience.kind;
}
