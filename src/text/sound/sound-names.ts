import type { BellChoice } from '../../domain/sound/bell';
import { findMix } from '../../domain/sound/mix-list';
import { isMixSilent, type MixRecipe } from '../../domain/sound/mix-recipe';
import { i18n } from '../../i18n/i18n';
import { getEditedLabel } from '../presets/preset-names';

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

/** The keys are the stored names. */
const BUILT_IN_NAMES = new Map(
  Object.entries({
    Rain: () => i18n.t('Rain', {}, { comment: 'A sound, on a tile about 9 letters wide' }),
    'Ocean surf': () => i18n.t('Ocean surf', {}, { comment: 'On a tile about 9 letters wide' }),
    'Distant thunder': () => i18n.t('Distant thunder', {}, { comment: 'On a narrow tile' }),
    'Canyon wind': () => i18n.t('Canyon wind', {}, { comment: 'On a tile about 9 letters wide' }),
    'White noise': () => i18n.t('White noise'),
    'Pink noise': () => i18n.t('Pink noise'),
    'Brown noise': () => i18n.t('Brown noise'),
    'Study Rain': () => i18n.t('Study Rain', {}, { comment: 'A mix: rain for studying' }),
    'Low Tide': () => i18n.t('Low Tide', {}, { comment: 'The name of a mix' }),
    'Canyon Temple': () => i18n.t('Canyon Temple', {}, { comment: 'The name of a mix' }),
    'Night Storm': () => i18n.t('Night Storm', {}, { comment: 'The name of a mix' }),
    'Unsaved mix': () => i18n.t('Unsaved mix'),
  }),
);

/** A built-in mix's name follows the language. */
export function getMixName({ name, builtIn }: MixRecipe): string {
  const getName = builtIn ? BUILT_IN_NAMES.get(name) : undefined;
  return getName?.() ?? name;
}

/** `mix` can be a copy, whose recipe has since been renamed or deleted. */
export function getMixLabel(mix: MixRecipe, recipes: readonly MixRecipe[]): string {
  const recipe = findMix(recipes, mix.id);
  if (!recipe) return i18n.t('Unsaved mix');
  return mix.isUnsaved ? getEditedLabel(getMixName(recipe)) : getMixName(recipe);
}

/** Names what is heard. */
export function getSoundLabel(mix: MixRecipe | undefined, recipes: readonly MixRecipe[]): string {
  return mix && !isMixSilent(mix)
    ? getMixLabel(mix, recipes)
    : i18n.t('Sound off', {}, { comment: 'A state: no soundscape plays' });
}

/** Returns the user's recipes, then the built-in ones, each by name. */
export function sortMixes(recipes: readonly MixRecipe[]): MixRecipe[] {
  return [...recipes].sort(
    (left, right) =>
      Number(left.builtIn) - Number(right.builtIn) ||
      getMixName(left).localeCompare(getMixName(right), i18n.locale),
  );
}
