import { EventEmitter } from 'node:events';

import { FakeDevice } from '../../test/fakes/fake-device';
import { createIosSurfaces } from './ios-surfaces';

function createSystem() {
  const nativeModule = Object.assign(new EventEmitter(), {
    publishSnapshot: jest.fn(),
    readCommands: jest.fn(),
    removeCommands: jest.fn(),
  });
  return { nativeModule, ...createIosSurfaces(nativeModule, new FakeDevice()) };
}

test('hands the snapshot to Swift as JSON', async () => {
  const { nativeModule, surfaces } = createSystem();

  await surfaces.publishSnapshot({ streakHistory: { streaks: [], dayStartHour: 4 } });

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(
    '{"streakHistory":{"streaks":[],"dayStartHour":4}}',
  );
});

test('calls the listener when Swift has queued a command', () => {
  const { nativeModule, commandQueue } = createSystem();
  const listener = jest.fn();
  commandQueue.setCommandListener(listener);

  nativeModule.emit('onCommand');

  expect(listener).toHaveBeenCalledTimes(1);
});
