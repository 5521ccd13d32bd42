import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { pressControl } from '../../harness/operate-controls';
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

test("gives the tab bar the role that the system's screen reader knows", async () => {
  await renderApp(createFakeServices());

  const accessibilityRole = Platform.select({ ios: 'tabbar', android: 'tablist' });
  expect(screen.UNSAFE_queryAllByProps({ accessibilityRole })).not.toHaveLength(0);
});

test('leads from an unknown link to the tabs', async () => {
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

describe('Settings', () => {
  test('turns check-ins off', async () => {
    const { storage } = await renderApp(createFakeServices(), '/settings');

    await pressControl('switch', 'Check-ins');

    expect(storage.getValue('settings').checkinsOn).toBe(false);
  });

  test('shows a failed write beside the stored value', async () => {
    const services = createFakeServices();
    await renderApp(services, '/settings');
    services.database.isDiskFull = true;

    await pressControl('switch', 'Check-ins');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByRole('switch', { name: 'Check-ins' })).toBeChecked();
  });

  test('plays a pulse at the chosen haptics strength', async () => {
    const services = createFakeServices();
    await renderApp(services, '/settings');

    await pressControl('radio', 'Gentle');

    expect(services.haptics.pulses).toEqual([{ intensity: 'strong', strength: 1 }]);
  });

  test('applies the chosen theme to the system views', async () => {
    const services = createFakeServices();
    await renderApp(services, '/settings');

    await pressControl('radio', 'Black');

    expect(services.appearance.theme).toEqual({ colorScheme: 'dark', backgroundColor: '#000000' });
  });

  test('requests notifications that were never requested', async () => {
    await renderApp(createFakeServices(), '/settings');

    await pressButton('Notifications');

    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveAccessibilityValue({
      text: 'On',
    });
  });

  test('opens the system settings for denied notifications', async () => {
    const services = createFakeServices();
    services.notifications.promptResponse = 'denied';
    await renderApp(services, '/settings');
    await pressButton('Notifications');

    await pressButton('Notifications');

    expect(services.notifications.settingsOpenCount).toBe(1);
  });
});
