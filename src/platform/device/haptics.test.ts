import { ImpactFeedbackStyle } from 'expo-haptics';

import { createHaptics } from './haptics';

test.each([
  [0, []],
  [1, ['soft', 'light', 'medium']],
  [2, ['light', 'medium', 'heavy']],
  [3, ['medium', 'rigid', 'heavy']],
])('plays a rising train at strength %i as %j', async (strength, expectedStyles) => {
  const styles: unknown[] = [];
  const haptics = createHaptics({
    ImpactFeedbackStyle,
    impactAsync: async (style) => void styles.push(style),
  });

  for (const intensity of ['weak', 'medium', 'strong'] as const)
    await haptics.playPulse(intensity, strength);

  expect(styles).toEqual(expectedStyles);
});
