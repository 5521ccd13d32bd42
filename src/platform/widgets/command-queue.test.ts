import { buildUuid } from '../../../test/builders/records';
import { createCommandQueue } from './command-queue';

const VALID_COMMAND = { id: 'valid', type: 'start', sessionId: buildUuid(), timestampMs: 1 };
const INVALID_COMMAND = { ...VALID_COMMAND, id: 'invalid', type: 'rewind' };

function createQueue() {
  const nativeModule = {
    readCommands: async () => JSON.stringify([INVALID_COMMAND, VALID_COMMAND]),
    removeCommands: jest.fn(),
  };
  const logError = jest.fn();
  const queue = createCommandQueue(nativeModule, logError, {
    isAppliedNatively: true,
    setCommandListener: jest.fn(),
  });
  return { nativeModule, logError, queue };
}

test('returns the commands after an invalid one', async () => {
  expect(await createQueue().queue.readCommands()).toEqual([VALID_COMMAND]);
});

test('removes only the invalid command on reading', async () => {
  const { nativeModule, queue } = createQueue();

  await queue.readCommands();

  expect(nativeModule.removeCommands.mock.calls).toEqual([[['invalid']]]);
});

test('logs the invalid command', async () => {
  const { logError, queue } = createQueue();

  await queue.readCommands();

  expect(logError).toHaveBeenCalledTimes(1);
});
