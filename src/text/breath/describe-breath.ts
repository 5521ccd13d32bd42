import type { BreathStepKind } from '../../domain/breath/breath-steps';
import type { Preset } from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';

const STEP_LABELS: Record<BreathStepKind, () => string> = {
  inhale: () => i18n.t('Inhale'),
  secondInhale: () => i18n.t('Inhale again'),
  hold: () => i18n.t('Hold', {}, { comment: 'A breathing step: hold the breath' }),
  exhale: () => i18n.t('Exhale'),
};

export function getBreathStepLabel(kind: BreathStepKind): string {
  return STEP_LABELS[kind]();
}

// These say when people use a pattern. They must not claim an effect on health.
const USES_BY_PRESET_ID: Partial<Record<string, () => string>> = {
  'ad77721e-03ea-4995-a464-7521c9d1997d': () => i18n.t('Before a meeting or a hard task'),
  'fc66e555-68fb-43e3-9ffd-98c1bae76bcf': () => i18n.t('In the evening, or in bed'),
  '1ca818eb-6d51-46e3-a714-6ce2ea2aacdf': () => i18n.t('For a short pause in a busy day'),
  'f593bf95-d3f0-48d8-91cc-cf0a7880437a': () => i18n.t('For a slow, even daily practice'),
  'c7582717-7f8a-4bc0-a943-c9d7857692d5': () => i18n.t('In the morning, or after lunch'),
};

/** Returns a few words on when people use a built-in pattern, and undefined for another preset. */
export function describePatternUse({ id }: Preset): string | undefined {
  return USES_BY_PRESET_ID[id]?.();
}
