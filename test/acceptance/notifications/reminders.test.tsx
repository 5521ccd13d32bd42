import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { completeSession } from '../../harness/launch-with-session';
import { pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const BREATHE_REMINDER_ID = 'reminder_2_breathe_1';

async function turnOnMeditateReminder(services = createFakeServices()) {
  await renderApp(services, '/settings');
  await pressButton('Reminders');
  await pressControl('switch', 'Meditate');
  return services;
}

test('reminds on the chosen weekdays', async () => {
  const { notifications } = await turnOnMeditateReminder();

  await runAndFlush(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' })));

  expect(notifications.pending[0]).toMatchObject({
    title: 'Time to meditate',
    timestampMs: Date.parse('2026-06-17T07:30-04:00'),
  });
});

test('says that a reminder needs the denied permission', async () => {
  const services = createFakeServices();
  services.notifications.promptResponse = 'denied';

  await turnOnMeditateReminder(services);

  expect(screen.getByText('Turn them on to get your reminders')).toBeOnTheScreen();
});

test.each(['/history', '/badges'])('opens the mode of a reminder tapped on %s', async (url) => {
  const services = createFakeServices();
  await renderApp(services, url);

  await runAndFlush(() => services.notifications.pressNotification(BREATHE_REMINDER_ID));

  expect(screen.getByRole('header', { name: 'Breathe' })).toBeOnTheScreen();
});

test('opens the mode of a reminder that launches the app', async () => {
  const services = createFakeServices();
  services.notifications.initialNotificationId = BREATHE_REMINDER_ID;

  await renderApp(services);

  expect(screen.getByRole('header', { name: 'Breathe' })).toBeOnTheScreen();
});

test('opens the mode instead of an unread summary', async () => {
  const services = createFakeServices();
  await completeSession(await launchApplication(services), services);
  services.notifications.initialNotificationId = BREATHE_REMINDER_ID;

  await renderApp(services);

  expect(screen.getByRole('header', { name: 'Breathe' })).toBeOnTheScreen();
});

test('closes the screens above the tabs when a reminder is tapped', async () => {
  const services = createFakeServices();
  await renderApp(services, '/settings');
  await runAndFlush(() => router.navigate('/badges'));

  await runAndFlush(() => services.notifications.pressNotification(BREATHE_REMINDER_ID));

  expect(router.canDismiss()).toBe(false);
});

test('selects the tab of a reminder tapped on a screen above another tab', async () => {
  const services = createFakeServices();
  await renderApp(services, '/settings');
  await runAndFlush(() => router.navigate('/badges'));

  await runAndFlush(() => services.notifications.pressNotification(BREATHE_REMINDER_ID));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Breathe');
});

test('selects the tab of a reminder again after the user has left it', async () => {
  const services = createFakeServices();
  services.notifications.initialNotificationId = BREATHE_REMINDER_ID;
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await runAndFlush(() => router.navigate('/badges'));

  await runAndFlush(() => services.notifications.pressNotification(BREATHE_REMINDER_ID));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Breathe');
});

test('closes its sheet when a reminder is tapped', async () => {
  const { notifications } = await turnOnMeditateReminder();

  await runAndFlush(() => notifications.pressNotification(BREATHE_REMINDER_ID));

  expect(screen.queryByLabelText('Tuesday', { includeHiddenElements: true })).toBeNull();
});
