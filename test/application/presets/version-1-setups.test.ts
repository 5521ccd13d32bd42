import * as fc from 'fast-check';

import { adjustSetup } from '../../../src/application/presets/setups';
import { getCurrentSound } from '../../../src/application/sound/current-sound';
import { deleteMix } from '../../../src/application/sound/mixes';
import { MODES } from '../../../src/domain/session/session';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { BUILT_IN_MIXES, SILENT_MIX } from '../../../src/domain/sound/built-in-mixes';
import {
  isMixSilent,
  switchStem,
  updateStem,
  type MixRecipe,
} from '../../../src/domain/sound/mix-recipe';
import { buildMix } from '../../builders/records';
import { launchApplication, seedDatabase } from '../../harness/launch-application';
import { createSeededServices } from '../../harness/launch-with-data';

const RAINY = buildMix({ name: 'Rainy', ambience: { kind: 'rain', vol: 60 } });
const DELETED_MIX = buildMix({ name: 'Deleted', ambience: { kind: 'wind', vol: 30 } });
const STORED_MIXES = [RAINY, ...BUILT_IN_MIXES];

const recipeArbitrary = fc.constantFrom(...STORED_MIXES, DELETED_MIX);
const mixIdArbitrary = fc.option(
  recipeArbitrary.map(({ id }) => id),
  { nil: undefined, freq: 3 },
);

const mixerStateArbitrary = fc.oneof(
  fc.constantFrom(undefined, undefined, SILENT_MIX, switchStem(SILENT_MIX, 'beat', true)),
  recipeArbitrary,
  recipeArbitrary.map((mix) => switchStem(mix, 'ambience', false)),
  fc.tuple(recipeArbitrary, fc.nat(100)).map(([mix, vol]) => updateStem(mix, 'ambience', { vol })),
);

const version1StateArbitrary = fc.record({
  mode: fc.constantFrom(...MODES),
  mix: mixerStateArbitrary,
  presetMixId: mixIdArbitrary,
  defaultMixId: mixIdArbitrary,
});

interface Version1State {
  mode: (typeof MODES)[number];
  mix?: MixRecipe;
  presetMixId?: string;
  defaultMixId?: string;
}

function getVersion1Mix({ mix, presetMixId, defaultMixId }: Version1State) {
  const findStoredMix = (mixId?: string) => STORED_MIXES.find(({ id }) => id === mixId);
  return mix ?? findStoredMix(presetMixId) ?? findStoredMix(defaultMixId);
}

function listAudibleStems(mix: MixRecipe | undefined) {
  return mix && !isMixSilent(mix) ? [mix.beat, mix.ambience, mix.accent] : [];
}

async function launchWithState({ mode, mix, presetMixId, defaultMixId }: Version1State) {
  const preset = { ...DEFAULT_PRESETS[mode], mixId: presetMixId };
  const settings = { defaultMixId };
  const services = await createSeededServices({ presets: [preset], mixes: [RAINY], settings });
  await seedDatabase(services, ({ putRecords }) =>
    putRecords('setups', [{ id: mode, preset, mix }]),
  );
  return launchApplication(services);
}

test('each mode plays what it played in version 1, also once its setup is written again', () =>
  fc.assert(
    fc.asyncProperty(version1StateArbitrary, fc.boolean(), async (state, isRewritten) => {
      const application = await launchWithState(state);
      if (isRewritten) await adjustSetup(application, state.mode, {});

      const { mix } = getCurrentSound(application, { mode: state.mode });

      expect(listAudibleStems(mix)).toEqual(listAudibleStems(getVersion1Mix(state)));
    }),
    { seed: 1, numRuns: 200 },
  ));

test('a mix that version 1 selected stops playing when it is deleted', async () => {
  const application = await launchWithState({ mode: 'focus', mix: RAINY });

  await deleteMix(application, RAINY.id);

  expect(getCurrentSound(application, { mode: 'focus' }).mix).toBeUndefined();
});
