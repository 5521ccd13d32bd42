import { buildMix } from '../../../test/builders/records';
import { isMixSilent, mixRecipeSchema, switchStem } from './mix-recipe';

test('a stem that is switched off, stored and switched on keeps its type', () => {
  const wind = buildMix({ ambience: { kind: 'wind', vol: 35 } });

  const storedMix = mixRecipeSchema.parse(switchStem(wind, 'ambience', false));

  expect(switchStem(storedMix, 'ambience', true).ambience).toEqual({ kind: 'wind', vol: 35 });
});

test('a beat that was never on starts as an alpha binaural beat', () => {
  expect(switchStem(buildMix(), 'beat', true).beat).toMatchObject({
    kind: 'binaural',
    band: 'alpha',
  });
});

test('a mix whose only stem is at volume 0 is silent', () => {
  expect(isMixSilent(buildMix({ ambience: { kind: 'rain', vol: 0 } }))).toBe(true);
});
