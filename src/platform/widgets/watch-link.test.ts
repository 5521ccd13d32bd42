import type { WatchLinkModule } from '../../../modules/watch-link/watch-link-module';
import { createWatchLink } from './watch-link';

function setUpIosLink() {
  const listeners = new Set<Parameters<WatchLinkModule['addListener']>[1]>();
  const nativeModule = {
    hasWatchApp: () => true,
    readMessages: async () => ({ first: '{"a":1}' }),
    removeMessages: jest.fn(async () => {}),
    sendContext: jest.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies WatchLinkModule;
  return { nativeModule, listeners, watchLink: createWatchLink('ios', () => nativeModule) };
}

describe('on iOS', () => {
  test('reports an installed watch app', () => {
    expect(setUpIosLink().watchLink.hasWatchApp()).toBe(true);
  });

  test('lists the native inbox', async () => {
    const { watchLink } = setUpIosLink();

    expect(await watchLink.readMessages()).toEqual([{ id: 'first', json: '{"a":1}' }]);
  });

  test('removes messages from the native inbox', async () => {
    const { watchLink, nativeModule } = setUpIosLink();

    await watchLink.removeMessages(['first']);

    expect(nativeModule.removeMessages).toHaveBeenCalledWith(['first']);
  });

  test('rejects when the native module cannot send the context', async () => {
    const { watchLink, nativeModule } = setUpIosLink();
    nativeModule.sendContext.mockRejectedValue(new Error('payload is too large'));

    await expect(watchLink.sendContext('{}')).rejects.toThrow('payload is too large');
  });

  test('passes a change to the latest listener only', () => {
    const { watchLink, listeners } = setUpIosLink();
    const calls: string[] = [];
    watchLink.setChangeListener((change) => calls.push(`first ${change}`));
    watchLink.setChangeListener((change) => calls.push(`second ${change}`));

    for (const listener of listeners) listener({ change: 'inbox' });

    expect(calls).toEqual(['second inbox']);
  });
});

describe('on Android', () => {
  const watchLink = createWatchLink('android', () => {
    throw new Error('the native module WatchLink does not exist');
  });

  test('reports no watch app', () => {
    expect(watchLink.hasWatchApp()).toBe(false);
  });

  test('has an empty inbox', async () => {
    expect(await watchLink.readMessages()).toEqual([]);
  });

  test('rejects a context', async () => {
    await expect(watchLink.sendContext('{}')).rejects.toThrow('this platform has no watch app');
  });
});
