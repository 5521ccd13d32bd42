import type { ErrorUtils } from 'react-native';

import { FakeClock } from '../../../test/fakes/fake-clock';
import { createCrashHandler } from './crash-handler';

const ERROR = new TypeError('undefined is not a function');

function throwFatalError(listenerDurationMs: number) {
  const clock = new FakeClock();
  const defaultHandler = jest.fn();
  const listener = jest.fn(
    () => new Promise<void>((resolve) => clock.startTimer(listenerDurationMs, resolve)),
  );
  const errorUtils: ErrorUtils = {
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler: (handler) => handler(ERROR, true),
  };
  createCrashHandler(errorUtils, clock).setCrashListener(listener);
  return { clock, defaultHandler, listener };
}

test('passes an uncaught error to the listener', () => {
  expect(throwFatalError(0).listener).toHaveBeenCalledWith(ERROR, true);
});

test('delays the default handler while the listener runs', async () => {
  const { clock, defaultHandler } = throwFatalError(50);

  await clock.advanceTime(49);

  expect(defaultHandler).not.toHaveBeenCalled();
});

test.each([
  [50, 50],
  [1000, Infinity],
])(
  'runs the default handler after %d ms when the listener takes %d ms',
  async (elapsedMs, listenerDurationMs) => {
    const { clock, defaultHandler } = throwFatalError(listenerDurationMs);

    await clock.advanceTime(elapsedMs);

    expect(defaultHandler.mock.calls).toEqual([[ERROR, true]]);
  },
);
