import { screen } from 'expo-router/testing-library';

import { adjustSetup } from '../../../src/application/presets/setups';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { createFakeServices } from '../../harness/fake-services';
import { getAdjustable, pressControl, typeText } from '../../harness/operate-controls';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndFlush,
  suspendApp,
} from '../../harness/render-app';

async function typeDialMinutes(text: string) {
  await pressButton('Type the minutes');
  await typeText('Minutes', text);
  await pressButton('Set');
}

test("sets the dial's number from typed digits", async () => {
  await renderApp(createFakeServices());

  await typeDialMinutes('٤٥');

  expect(getAdjustable('Work')).toHaveAccessibilityValue({ text: '45 min' });
});

test('rejects typed minutes outside the range', async () => {
  await renderApp(createFakeServices());

  await typeDialMinutes('181');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 180');
});

test.each([
  ['on screen', advanceTime],
  ['suspended', suspendApp],
])('updates the end time after a minute %s', async (_, passTime) => {
  const services = createFakeServices();
  await renderApp(services);

  await passTime(services, MINUTE_MS);

  expect(screen.getByText(/^4 rounds · ends 10:56/)).toBeOnTheScreen();
});

test('marks the end time of a session with waits as approximate', async () => {
  await renderApp(createFakeServices());
  await pressButton('Options');

  await pressControl('switch', 'Wait between phases');
  await pressButton('Done');

  expect(screen.getByText(/^4 rounds · ends ≈ 10:55/)).toBeOnTheScreen();
});

test('has no dial or stepper for open-ended Focus', async () => {
  await renderApp(createFakeServices());
  await pressButton('Options');

  await pressControl('switch', 'Open-ended');
  await pressButton('Done');

  expect(screen.queryAllByRole('adjustable')).toEqual([]);
});

test('shows a failed write in the sheet that covers the screen', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await pressButton('Options');
  services.database.isDiskFull = true;

  await pressControl('switch', 'Open-ended');

  expect(screen.getAllByText(/could not be saved/)).toHaveLength(2);
});

test('shows a drift-off of 300 seconds as "5 min"', async () => {
  const services = createFakeServices();
  const application = await renderApp(services, '/meditate');
  await runAndFlush(() => adjustSetup(application, 'meditate', { fadeSec: 300 }));

  await pressButton('Options');

  expect(getAdjustable('Drift-off')).toHaveAccessibilityValue({ text: '5 min' });
});
