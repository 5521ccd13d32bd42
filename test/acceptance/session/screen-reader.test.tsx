import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '../../../src/domain/time/units';
import { createFakeServices } from '../../harness/fake-services';
import { adjustControl, pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp, suspendApp } from '../../harness/render-app';

test.each([
  ['Focus', 'Work dial', 115, /^Focus, 1 h 36 min, .*Clarity \+2$/],
  ['Meditate', 'Length dial', 10, /^Meditate, 9 min, .*Clarity \+2$/],
  ['Breathe', 'Length', 4, /^Breathe, 3 min 12 s, .*Clarity \+2$/],
])(
  'a whole %s session runs by roles and labels alone',
  async (tabName, lengthLabel, elapsedMin, expectedRowName) => {
    const services = createFakeServices();
    services.device.hasScreenReader = true;
    await renderApp(services);

    await pressControl('tab', tabName);
    await adjustControl(lengthLabel, 'decrement');
    await pressButton('Start');
    await adjustControl('Clarity', 'decrement');
    await pressButton('Continue');
    await pressButton('Pause');
    await pressButton('Resume');
    await suspendApp(services, elapsedMin * MINUTE_MS);
    await adjustControl('Clarity', 'increment');
    await pressButton('Continue');
    await pressButton('Done');
    await pressControl('tab', 'History');

    expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  },
);
