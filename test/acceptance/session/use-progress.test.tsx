import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset } from '../../builders/records';
import { openSessionOverTabs, trackRenders } from '../../harness/count-renders';
import { pressStart } from '../../harness/operate-controls';
import { advanceTime, pressButton, runAndFlush } from '../../harness/render-app';

const ONE_ROUND = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });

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
