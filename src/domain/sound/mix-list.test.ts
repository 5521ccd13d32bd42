import { buildMix } from '../../../test/builders/records';
import { AMBIENCE_MIXES, BUILT_IN_MIXES, RAIN_MIX, SILENT_MIX } from './built-in-mixes';
import { getMixNameError, getSoundLabel, sortMixes } from './mix-list';
import { mixRecipeSchema, switchStem, type MixRecipe } from './mix-recipe';

const DRIZZLE = buildMix({ name: 'Drizzle', ambience: { kind: 'rain', vol: 30 } });
const RECIPES = [...BUILT_IN_MIXES, DRIZZLE];

test.each([...AMBIENCE_MIXES, ...BUILT_IN_MIXES, SILENT_MIX])(
  '$name is a valid recipe',
  (recipe) => {
    expect(mixRecipeSchema.parse(recipe)).toEqual(recipe);
  },
);

test("lists the user's recipes before the built-in ones", () => {
  expect(sortMixes(RECIPES).map(({ name }) => name)).toEqual([
    'Drizzle',
    'Canyon Temple',
    'Low Tide',
    'Night Storm',
    'Study Rain',
  ]);
});

test.each([
  ['   ', 'nameMissing'],
  ['x'.repeat(40), undefined],
  ['x'.repeat(41), 'nameTooLong'],
  [' drizzle ', 'duplicateMixName'],
  ['Low Tide', 'builtInMixName'],
])('the name %j has the error %j', (name, expectedError) => {
  expect(getMixNameError(RECIPES, name)).toBe(expectedError);
});

test.each<[string, MixRecipe, string]>([
  ['a copy of a renamed recipe', { ...DRIZZLE, name: 'Old name' }, 'Drizzle'],
  ['a changed copy', { ...DRIZZLE, isUnsaved: true }, 'Drizzle (edited)'],
  ['an ambience', RAIN_MIX, 'Rain'],
  ['a copy with every stem off', switchStem(DRIZZLE, 'ambience', false), 'Sound off'],
  ['a copy of a deleted recipe', buildMix({ ambience: DRIZZLE.ambience }), 'Unsaved mix'],
])('labels %s', (_description, mix, expectedLabel) => {
  expect(getSoundLabel(mix, RECIPES)).toBe(expectedLabel);
});
