import { nameSchema } from '../validation/field-schemas';
import { SILENT_MIX } from './built-in-mixes';
import { isMixSilent, isSameSound, type MixRecipe } from './mix-recipe';

export const SILENCE_LABEL = 'No soundscape';

/** Returns the user's recipes, then the built-in ones, each by name. */
export function sortMixes(recipes: readonly MixRecipe[]): MixRecipe[] {
  return [...recipes].sort(
    (left, right) =>
      Number(left.builtIn) - Number(right.builtIn) || left.name.localeCompare(right.name),
  );
}

function hasName(recipe: MixRecipe, name: string): boolean {
  return recipe.name.toLowerCase() === name.trim().toLowerCase();
}

export function findMixByName(recipes: readonly MixRecipe[], name: string): MixRecipe | undefined {
  return recipes.find((recipe) => hasName(recipe, name));
}

/**
 * Returns the custom recipe that saving the mix `mixId` as `name` replaces. Version 1 could store
 * several recipes under one name. Of those, only the recipe with `mixId` is ever replaced.
 */
export function findReplacedMix(
  recipes: readonly MixRecipe[],
  mixId: string,
  name: string,
): MixRecipe | undefined {
  const matches = recipes.filter((recipe) => !recipe.builtIn && hasName(recipe, name));
  return matches.length === 1 ? matches[0] : matches.find(({ id }) => id === mixId);
}

/** Returns the message for a name that is invalid, or that one of `otherRecipes` has. */
export function getMixNameError(
  otherRecipes: readonly MixRecipe[],
  name: string,
): string | undefined {
  const existingRecipe = findMixByName(otherRecipes, name);
  if (existingRecipe)
    return `${existingRecipe.builtIn ? 'A built-in' : 'Another'} mix has this name`;
  return nameSchema.safeParse(name).error?.issues[0]?.message;
}

/** `mix` is a copy in a setup or a session. Its recipe can since have been renamed or deleted. */
export function findUneditedRecipe(
  mix: MixRecipe,
  recipes: readonly MixRecipe[],
): MixRecipe | undefined {
  return recipes.find((recipe) => recipe.id === mix.id && isSameSound(recipe, mix));
}

export function getMixLabel(mix: MixRecipe, recipes: readonly MixRecipe[]): string {
  if (isMixSilent(mix)) return SILENCE_LABEL;
  const recipe = recipes.find(({ id }) => id === mix.id);
  if (!recipe) return SILENT_MIX.name;
  return isSameSound(recipe, mix) ? recipe.name : `${recipe.name} (edited)`;
}
