import fc from 'fast-check';

import { buildFocusPreset } from '../../../test/builders/records';
import { listPresets, reorderPresets } from './preset-order';

test('moving a preset down swaps it with the next one, whatever the stored orders', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: -2, max: 6 }), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(ordersArbitrary, fc.nat(), (orders, randomIndex) => {
      const presets = listPresets(
        orders.map((order) => buildFocusPreset({ order })),
        'focus',
      );
      const index = randomIndex % (presets.length - 1);
      const ids = presets.map(({ id }) => id);

      const changedPresets = reorderPresets(presets, presets[index]!, 1);

      const storedPresets = presets.map(
        (preset) => changedPresets.find(({ id }) => id === preset.id) ?? preset,
      );
      expect(listPresets(storedPresets, 'focus').map(({ id }) => id)).toEqual([
        ...ids.slice(0, index),
        ids[index + 1],
        ids[index],
        ...ids.slice(index + 2),
      ]);
    }),
    { seed: 2 },
  );
});

test('moving the first preset up changes nothing', () => {
  const first = buildFocusPreset({ order: 0 });

  expect(reorderPresets([first, buildFocusPreset({ order: 1 })], first, -1)).toEqual([]);
});
