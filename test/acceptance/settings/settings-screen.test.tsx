import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../harness/fake-services';
import { pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp } from '../../harness/render-app';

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
