import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { pressButton, renderApp } from '../../harness/render-app';

function getSelectedTab() {
  return screen.getByRole('tab', { selected: true });
}

test('opens on the last-used mode', async () => {
  const services = createFakeServices();
  await seedDatabase(services, (transaction) => transaction.setValue('lastMode', 'meditate'));

  await renderApp(services);

  expect(getSelectedTab()).toHaveAccessibleName('Meditate');
});

test('opens on the mode of a link, and not on the last-used mode', async () => {
  const services = createFakeServices();
  await seedDatabase(services, (transaction) => transaction.setValue('lastMode', 'breathe'));

  await renderApp(services, '/focus');

  expect(getSelectedTab()).toHaveAccessibleName('Focus');
});

test('lets the Android back button leave the app from the first tab', async () => {
  await renderApp(createFakeServices());

  expect(router.canGoBack()).toBe(false);
});

test('limits the iOS back gesture to the edge of the screen', async () => {
  await renderApp(createFakeServices(), '/check-in');

  expect(screen.UNSAFE_getByType(ScreenStackItem).props).toHaveProperty(
    'fullScreenSwipeEnabled',
    false,
  );
});

test("gives the tab bar the role that the system's screen reader supports", async () => {
  await renderApp(createFakeServices());

  const accessibilityRole = Platform.select({ ios: 'tabbar', android: 'tablist' });
  expect(screen.UNSAFE_queryAllByProps({ accessibilityRole })).not.toHaveLength(0);
});

test('navigates from an unknown link to the tabs', async () => {
  await renderApp(createFakeServices(), '/unknown');

  await pressButton('Go back');

  expect(getSelectedTab()).toHaveAccessibleName('Focus');
});

describe('a failed load', () => {
  async function renderWithFailedLoad() {
    const services = createFakeServices();
    await seedDatabase(services, (transaction) => transaction.setValue('lastMode', 'breathe'));
    services.database.unreadableTableName = 'presets';
    await renderApp(services);
    return services;
  }

  test('is shown again when a retry fails', async () => {
    await renderWithFailedLoad();

    await pressButton('Try again');

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  });

  test('opens the stored data when a retry succeeds', async () => {
    const services = await renderWithFailedLoad();
    services.database.unreadableTableName = undefined;

    await pressButton('Try again');

    expect(getSelectedTab()).toHaveAccessibleName('Breathe');
  });
});
