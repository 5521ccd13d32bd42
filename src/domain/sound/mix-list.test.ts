import { buildMix } from '../../../test/builders/records';
import { AMBIENCE_MIXES, BUILT_IN_MIXES, SILENT_MIX } from './built-in-mixes';
import { getMixNameError } from './mix-list';
import { mixRecipeSchema } from './mix-recipe';

const DRIZZLE = buildMix({ name: 'Drizzle', ambience: { kind: 'rain', vol: 30 } });
const RECIPES = [...BUILT_IN_MIXES, DRIZZLE];

test.each([...AMBIENCE_MIXES, ...BUILT_IN_MIXES, SILENT_MIX])(
  '$name is a valid recipe',
  (recipe) => {
    expect(mixRecipeSchema.parse(recipe)).toEqual(recipe);
  },
);

test.each([
  ['   ', 'nameMissing'],
  ['x'.repeat(40), undefined],
  ['x'.repeat(41), 'nameTooLong'],
  [' drizzle ', 'duplicateMixName'],
  ['Low Tide', 'builtInMixName'],
])('the name %j has the error %j', (name, expectedError) => {
  expect(getMixNameError(RECIPES, name)).toBe(expectedError);
});
