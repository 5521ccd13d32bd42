import { shortenText } from '../text/format-text';
import { getFieldError, type FieldErrorCode } from '../validation/field-errors';
import { isSameName, MAX_NAME_LENGTH, nameSchema } from '../validation/field-schemas';
import { AMBIENCE_MIXES } from './built-in-mixes';
import type { MixRecipe } from './mix-recipe';

/** Finds one of `recipes` or of `AMBIENCE_MIXES`. */
export function findMix(recipes: readonly MixRecipe[], mixId?: string): MixRecipe | undefined {
  return [...recipes, ...AMBIENCE_MIXES].find(({ id }) => id === mixId);
}

/** Returns `name`, or else the first of "`name` (2)", "`name` (3)" and so on that is not taken. */
export function getUniqueName(name: string, isTaken: (name: string) => boolean): string {
  let uniqueName = name;
  for (let suffixNumber = 2; isTaken(uniqueName); suffixNumber++) {
    const suffix = ` (${suffixNumber})`;
    uniqueName = shortenText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

export function findMixByName(recipes: readonly MixRecipe[], name: string): MixRecipe | undefined {
  return recipes.find((recipe) => isSameName(recipe.name, name));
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
  const matches = recipes.filter((recipe) => !recipe.builtIn && isSameName(recipe.name, name));
  return matches.length === 1 ? matches[0] : matches.find(({ id }) => id === mixId);
}

/** Returns the error of a name that is invalid, or that one of `otherRecipes` has. */
export function getMixNameError(
  otherRecipes: readonly MixRecipe[],
  name: string,
): FieldErrorCode | undefined {
  const existingRecipe = findMixByName(otherRecipes, name);
  if (existingRecipe) return existingRecipe.builtIn ? 'builtInMixName' : 'duplicateMixName';
  return getFieldError(nameSchema, name);
}
