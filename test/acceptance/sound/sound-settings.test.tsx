import { createFakeServices } from '../../harness/fake-services';
import { moveSlider, pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp } from '../../harness/render-app';

test('rings a bell when it is selected', async () => {
  const services = createFakeServices();
  await renderApp(services, '/settings');
  await pressButton('Phase bell');

  await pressControl('radio', 'Temple gong');

  expect(services.audio.playedBells).toEqual([{ bell: 'gong', bellVolume: 80 }]);
});

test('rings the bell at a new volume', async () => {
  const services = createFakeServices();
  await renderApp(services, '/settings');

  await moveSlider('Bell volume', 'slidingComplete', 35);

  expect(services.audio.playedBells).toEqual([{ bell: 'bowl', bellVolume: 35 }]);
});

test('"Ring when silenced" is off until it is pressed', async () => {
  const { storage } = await renderApp(createFakeServices(), '/settings');

  await pressControl('switch', 'Ring when silenced');

  expect(storage.getValue('settings').ringsWhenSilenced).toBe(true);
});

test('breath tones have their own volume', async () => {
  const { storage } = await renderApp(createFakeServices(), '/breathe');
  await pressButton('Guidance');
  await pressControl('switch', 'Breath tones');

  await moveSlider('Tone volume', 'slidingComplete', 35);

  expect(storage.getValue('settings')).toMatchObject({ breathToneVolume: 35, bellVolume: 80 });
});
