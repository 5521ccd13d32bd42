import { EventEmitter } from 'node:events';

import { FakeDevice } from '../../../test/fakes/fake-device';
import { flushPromises } from '../../../test/fakes/flush-promises';
import { createIosWidgets } from './ios-widgets';

function setUpWidgets() {
  const nativeModule = Object.assign(new EventEmitter(), {
    publishSnapshot: jest.fn(),
    readCommands: jest.fn(),
    removeCommands: jest.fn(),
    finishReplay: jest.fn(),
  });
  return { nativeModule, ...createIosWidgets(nativeModule, new FakeDevice()) };
}

test('passes the snapshot to Swift as JSON', async () => {
  const { nativeModule, widgets } = setUpWidgets();

  await widgets.publishSnapshot({ streakHistory: { streaks: [], dayStartHour: 4 } });

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(
    '{"streakHistory":{"streaks":[],"dayStartHour":4}}',
  );
});

test('finishes a replay request after the listener has run', async () => {
  const { nativeModule, commandQueue } = setUpWidgets();
  commandQueue.setCommandListener(async () => {});

  nativeModule.emit('onReplayRequest', { requestId: 'a' });
  await flushPromises();

  expect(nativeModule.finishReplay.mock.calls).toEqual([['a']]);
});

test('keeps a replay request open while the listener is running', async () => {
  const { nativeModule, commandQueue } = setUpWidgets();
  commandQueue.setCommandListener(() => new Promise(() => {}));

  nativeModule.emit('onReplayRequest', { requestId: 'a' });
  await flushPromises();

  expect(nativeModule.finishReplay).not.toHaveBeenCalled();
});
