import type { BreathStepKind } from '../../domain/breath/breath-steps';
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
