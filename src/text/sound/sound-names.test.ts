import { buildMix } from '../../../test/builders/records';
import { BUILT_IN_MIXES, RAIN_MIX } from '../../domain/sound/built-in-mixes';
import { switchStem, type MixRecipe } from '../../domain/sound/mix-recipe';
import { activateLocale, i18n } from '../../i18n/i18n';
import { getMixName, getSoundLabel, sortMixes } from './sound-names';

const DRIZZLE = buildMix({ name: 'Drizzle', ambience: { kind: 'rain', vol: 30 } });
const RECIPES = [...BUILT_IN_MIXES, DRIZZLE];

afterEach(() => activateLocale(['en-US']));

test("lists the user's recipes before the built-in ones", () => {
  expect(sortMixes(RECIPES).map(({ name }) => name)).toEqual([
    'Drizzle',
    'Canyon Temple',
    'Low Tide',
    'Night Storm',
    'Study Rain',
  ]);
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

test.each([
  ['a built-in mix', RAIN_MIX, 'Regen'],
  ["a user's mix", buildMix({ name: 'Rain' }), 'Rain'],
])('names %s in German', (_description, mix, expectedName) => {
  i18n.load('de', { Rain: 'Regen' });
  activateLocale(['de-DE']);

  expect(getMixName(mix)).toBe(expectedName);
});
