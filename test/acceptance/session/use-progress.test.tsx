import { screen } from 'expo-router/testing-library';

import { startSetup } from '../../../src/application/session/start-session';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { buildFocusPreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { pressControl, pressStart } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });

/** A native element gets a new props object each time that it renders. */
function trackRenders() {
  const listElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listElements().map(({ props }) => props));
  return () =>
    listElements()
      .filter(({ props }) => !previousProps.has(props))
      .map(({ type }) => type);
}

test('renders nothing between two seconds', async () => {
  const { services } = await pressStart(ONE_ROUND);
  const listRenderedTypes = trackRenders();

  await advanceTime(services, 999);

  expect(listRenderedTypes()).toEqual([]);
});

test('renders only the time at the next second', async () => {
  const { services } = await pressStart(ONE_ROUND);
  const listRenderedTypes = trackRenders();

  await advanceTime(services, 1000);

  expect(listRenderedTypes()).toEqual(['Text']);
});

test('does not tick in the background', async () => {
  const { services } = await pressStart(ONE_ROUND);
  await runAndFlush(() => services.appState.setForeground(false));
  const startTimer = jest.spyOn(services.clock, 'startTimer');

  await advanceTime(services, 20 * MINUTE_MS);

  expect(startTimer).not.toHaveBeenCalled();
});

describe('ten seconds of a Focus session, with every tab mounted,', () => {
  async function openSessionOverTabs() {
    const services = createFakeServices();
    const onCommit = jest.fn();
    const application = await renderApp(services, '/', onCommit);
    for (const tabName of ['Meditate', 'Breathe', 'History', 'Settings']) {
      await pressControl('tab', tabName);
    }
    await runAndFlush(() => startSetup(application, 'focus'));
    await pressButton('Open the running session');

    /** Advances in short steps, because React merges all updates of one step into one commit. */
    async function advanceTenSeconds() {
      onCommit.mockClear();
      for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
        await advanceTime(services, SECOND_MS / 4);
      }
    }
    return { onCommit, advanceTenSeconds };
  }

  test.each([
    ['on the session screen', [], 10],
    ['on a tab', ['Back'], 10],
    ['while paused', ['Pause'], 0],
  ])('%s, after pressing %j, make %i commits', async (_state, buttonNames, expectedCommitCount) => {
    const { onCommit, advanceTenSeconds } = await openSessionOverTabs();
    for (const name of buttonNames) await pressButton(name);

    await advanceTenSeconds();

    expect(onCommit).toHaveBeenCalledTimes(expectedCommitCount);
  });

  test('render the time, and neither a hidden tab nor the End dialog', async () => {
    const { advanceTenSeconds } = await openSessionOverTabs();
    await pressButton('End');
    const listRenderedTypes = trackRenders();

    await advanceTenSeconds();

    expect(listRenderedTypes()).toEqual(['Text']);
  });
});
