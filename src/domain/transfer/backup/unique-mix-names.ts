import type { MixRecipe } from '../../sound/mix-recipe';
import { shortenText } from '../../text/format-text';
import { MAX_NAME_LENGTH } from '../../validation/field-schemas';

export interface MixRename {
  oldName: string;
  newName: string;
}

function appendNumber(name: string, suffixNumber: number): string {
  const suffix = ` (${suffixNumber})`;
  return shortenText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Numbers each of `writtenMixes` whose name, in any letter case, a kept or earlier mix has. */
export function assignUniqueMixNames(
  writtenMixes: readonly MixRecipe[],
  keptMixes: readonly MixRecipe[],
): { mixes: MixRecipe[]; renames: MixRename[] } {
  // A map keeps the last entry of a key, so after reversing it holds the first mix of each name.
  const idsByName = new Map(
    [...keptMixes, ...writtenMixes].reverse().map(({ id, name }) => [name.toLowerCase(), id]),
  );
  const renames: MixRename[] = [];
  const mixes = writtenMixes.map((mix) => {
    if (idsByName.get(mix.name.toLowerCase()) === mix.id) return mix;
    let suffixNumber = 2;
    while (idsByName.has(appendNumber(mix.name, suffixNumber).toLowerCase())) suffixNumber += 1;
    const name = appendNumber(mix.name, suffixNumber);
    idsByName.set(name.toLowerCase(), mix.id);
    renames.push({ oldName: mix.name, newName: name });
    return { ...mix, name };
  });
  return { mixes, renames };
}
