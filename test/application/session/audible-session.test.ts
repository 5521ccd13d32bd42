import { startSession } from '../../../src/application/session/start-session';
import type { SessionAction } from '../../../src/domain/session/command';
import { BUILT_IN_MIXES } from '../../../src/domain/sound/built-in-mixes';
import { isMixSilent } from '../../../src/domain/sound/mix-recipe';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

const AUDIBLE_MIX = BUILT_IN_MIXES.find((mix) => !isMixSilent(mix));

/** The disk fills up two minutes into a session with a soundscape. */
async function launchWithFullDisk() {
  const services = createFakeServices();
  const application = await launchApplication(services);
  await startSession(application, { preset: buildFocusPreset({ workMin: 25 }), mix: AUDIBLE_MIX });
  await services.clock.advanceTime(2 * MINUTE_MS);
  services.database.isDiskFull = true;
  return {
    ...services,
    storage: application.storage,
    sound: application.sound,
    tryAction: async (action: SessionAction) => {
      void Promise.allSettled([application.sessionController.dispatchAction(action)]);
      await flushPromises();
    },
  };
}

test.each(['pause', 'end'] as const)('a failed %s stops the soundscape', async (type) => {
  const { audio, tryAction } = await launchWithFullDisk();

  await tryAction({ type });

  expect(audio.audibleMix).toBeUndefined();
});

test('a failed pause leaves the stored session running', async () => {
  const { storage, tryAction } = await launchWithFullDisk();

  await tryAction({ type: 'pause' });

  expect(storage.getValue('activeSession')?.status).toBe('running');
});

test('a failed extension leaves the soundscape playing', async () => {
  const { audio, tryAction } = await launchWithFullDisk();

  await tryAction({ type: 'extend' });

  expect(audio.audibleMix).toBeDefined();
});

test('a pause stops the soundscape before its write settles', async () => {
  const { audio, database, tryAction } = await launchWithFullDisk();
  jest.spyOn(database, 'writeChanges').mockReturnValue(new Promise(() => undefined));

  await tryAction({ type: 'pause' });

  expect(audio.audibleMix).toBeUndefined();
});

test("a widget's pause stops the soundscape", async () => {
  const { audio, clock, commandQueue, storage } = await launchWithFullDisk();
  const sessionId = storage.getValue('activeSession')!.id;

  await commandQueue.sendCommand(buildQueuedCommand('pause', clock.getNowMs(), sessionId));

  expect(audio.audibleMix).toBeUndefined();
});

test('disconnected headphones stop the soundscape', async () => {
  const { audio } = await launchWithFullDisk();

  audio.disconnectHeadphones();
  await flushPromises();

  expect(audio.audibleMix).toBeUndefined();
});

test.each<[string, SessionAction[]]>([
  ['extension', [{ type: 'extend' }]],
  ['change of the mix', [{ type: 'setMix', mix: AUDIBLE_MIX }]],
  ['pause and resume', [{ type: 'pause' }, { type: 'resume' }]],
])('a stored %s does not restart the soundscape on the speaker', async (_name, actions) => {
  const { audio, database, tryAction } = await launchWithFullDisk();
  audio.disconnectHeadphones();
  await flushPromises();
  database.isDiskFull = false;

  for (const action of actions) await tryAction(action);

  expect(audio.audibleMix).toBeUndefined();
});

test('reopening the app does not restart the soundscape', async () => {
  const { appState, audio, tryAction } = await launchWithFullDisk();
  await tryAction({ type: 'pause' });

  appState.setForeground(false);
  appState.setForeground(true);
  await flushPromises();

  expect(audio.audibleMix).toBeUndefined();
});

test('a stored pause and resume restart the soundscape', async () => {
  const { audio, database, tryAction } = await launchWithFullDisk();
  await tryAction({ type: 'end' });
  database.isDiskFull = false;

  await tryAction({ type: 'pause' });
  await tryAction({ type: 'resume' });

  expect(audio.audibleMix).toBeDefined();
});

test('a call whose pause is stored never shows a failure', async () => {
  const { audio, database, sound } = await launchWithFullDisk();
  database.isDiskFull = false;
  const listener = jest.fn();
  sound.hasFailed.subscribe(listener);

  audio.receiveCall();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

describe('after a call whose pause was not stored', () => {
  test('the soundscape plays again in the foreground, however long the call was', async () => {
    const { audio, clock } = await launchWithFullDisk();
    audio.receiveCall();
    await flushPromises();
    await clock.advanceTime(10 * MINUTE_MS);

    audio.endCall();
    await flushPromises();

    expect(audio.audibleMix).toBeDefined();
  });

  test('the silence is shown as a failure until the call ends', async () => {
    const { appState, audio, sound } = await launchWithFullDisk();
    const values: boolean[] = [];
    sound.hasFailed.subscribe(() => values.push(sound.hasFailed.get()));
    audio.receiveCall();
    await flushPromises();
    appState.setForeground(false);
    await flushPromises();
    expect(values).toEqual([true]);

    audio.endCall();
    await flushPromises();

    expect(values).toEqual([true, false]);
  });

  test('a retry restarts the soundscape when the system reports no end', async () => {
    const { audio, clock, sound } = await launchWithFullDisk();
    audio.receiveCall();
    await flushPromises();
    await clock.advanceTime(10 * MINUTE_MS);

    sound.retryPlayback();
    await flushPromises();

    expect(audio.audibleMix).toBeDefined();
  });

  test.each<SessionAction>([
    { type: 'pause' },
    { type: 'end' },
    { type: 'setSoundscapeMuted', isMuted: true },
  ])('a failed $type from during the call keeps the soundscape off', async (action) => {
    const { audio, tryAction } = await launchWithFullDisk();
    audio.receiveCall();
    await flushPromises();
    await tryAction(action);

    audio.endCall();
    await flushPromises();

    expect(audio.audibleMix).toBeUndefined();
  });
});
