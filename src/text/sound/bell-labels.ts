import type { BellChoice } from '../../domain/sound/bell';
import { i18n } from '../../i18n/i18n';

const BELL_LABELS: Record<BellChoice, () => string> = {
  bowl: () => i18n.t('Singing bowl'),
  gong: () => i18n.t('Temple gong'),
  tingsha: () => i18n.t('Tingsha', {}, { comment: 'A pair of small Tibetan cymbals' }),
  woodblock: () => i18n.t('Woodblock', {}, { comment: 'The percussion instrument' }),
  none: () => i18n.t('None (bell)', {}, { message: 'None' }),
};

export function getBellLabel(bell: BellChoice): string {
  return BELL_LABELS[bell]();
}
