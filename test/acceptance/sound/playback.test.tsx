import { createFakeServices } from '../../harness/fake-services';
import { pressControl } from '../../harness/operate-controls';
import { pressButton, renderApp } from '../../harness/render-app';
import { openMixerWithDrizzle } from './open-mixer';

describe('Play', () => {
  async function playForOneHour() {
    const { services, application } = await openMixerWithDrizzle();
    await pressButton('Play');
    await pressButton('1 h');
    await pressButton('Done');
    return { audio: services.audio, storage: application.storage };
  }

  test('goes on after Done', async () => {
    const { audio } = await playForOneHour();

    expect(audio.audibleMix?.ambience.kind).toBe('rain');
  });

  test('can be stopped through the bar above the tabs', async () => {
    const { audio } = await playForOneHour();

    await pressButton('Open the sound controls');
    await pressButton('Stop');

    expect(audio.audibleMix).toBeUndefined();
  });

  test('follows the mixer that its screen opens', async () => {
    const { audio } = await playForOneHour();
    await pressButton('Open the sound controls');

    await pressButton('Mixer: Drizzle');
    await pressControl('radio', 'Ocean surf');
    await pressButton('Done');

    expect(audio.audibleMix?.ambience.kind).toBe('surf');
  });

  test('has no gap from Start through the check-in to the timer', async () => {
    const { audio } = await playForOneHour();
    const setPlan = jest.spyOn(audio, 'setPlan');

    await pressButton('Start');
    await pressButton('Skip');

    const ambienceKinds = setPlan.mock.calls.map(([{ mix }]) => mix?.ambience.kind);
    expect(new Set(ambienceKinds)).toEqual(new Set(['rain']));
  });

  test('lets Start run a timer, after its check-in', async () => {
    const { storage } = await playForOneHour();

    await pressButton('Start');
    await pressButton('Skip');

    expect(storage.getValue('activeSession')?.kind).toBe('practice');
  });
});

test('Drift Off starts its rain without a check-in', async () => {
  const services = createFakeServices();
  await renderApp(services, '/meditate');
  await pressButton('Preset');
  await pressControl('radio', 'Drift Off');

  await pressButton('Start');

  expect(services.audio.audibleMix?.ambience.kind).toBe('rain');
});
