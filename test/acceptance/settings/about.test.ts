import { screen } from 'expo-router/testing-library';

import release from '../../../release.json';
import { createAbout } from '../../../src/platform/device/about';
import { createFakeServices } from '../../harness/fake-services';
import { pressButton, renderApp } from '../../harness/render-app';

async function renderSettings() {
  const linking = { openURL: jest.fn().mockResolvedValue(undefined) };
  const about = createAbout({ constants: { expoConfig: { version: '4.5.6' } }, linking });
  await renderApp({ ...createFakeServices(), about }, '/settings');
  return linking;
}

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('4.5.6')).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', release.privacyPolicyUrl],
  ['Contact support', `mailto:${release.supportEmail}`],
])('"%s" opens %s', async (label, expectedUrl) => {
  const linking = await renderSettings();

  await pressButton(label);

  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('names the support address when no mail app opens', async () => {
  const linking = await renderSettings();
  linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await pressButton('Contact support');

  expect(
    screen.getByText(`No mail app could be opened. Write to ${release.supportEmail}.`),
  ).toBeOnTheScreen();
});
