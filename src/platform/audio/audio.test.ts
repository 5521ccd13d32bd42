import { createSimulatedDevice } from '../../../test/audio/simulated-device';
import { FakeClock, START_MS } from '../../../test/fakes/fake-clock';
import { SILENT_PLAN, type SoundPlan } from '../../domain/sound/sound-plan';

const BELL_IN_ONE_MINUTE: SoundPlan = {
  ...SILENT_PLAN,
  bellCues: [{ id: 'end', bell: 'woodblock', startMs: START_MS + 60_000 }],
  bellVolume: 80,
};

function createDevice() {
  const device = createSimulatedDevice(new FakeClock());
  const eventTypes: string[] = [];
  device.audio.setEventListener(({ type }) => eventTypes.push(type));
  return { ...device, eventTypes };
}

test('opens no context for a silent plan', async () => {
  const { audio, contexts } = createDevice();

  await audio.setPlan(SILENT_PLAN);

  expect(contexts).toHaveLength(0);
});

test('opens one context for two simultaneous calls', async () => {
  const { audio, contexts } = createDevice();

  await Promise.all([audio.setPlan(BELL_IN_ONE_MINUTE), audio.playBell('bowl', 80)]);

  expect(contexts).toHaveLength(1);
});

test('closes the context and the audio session after the last sound', async () => {
  const { audio, advanceTime, contexts, phone } = createDevice();
  await audio.playBell('woodblock', 80);

  await advanceTime(3000);

  expect([contexts[0]?.state, phone.isSessionActive]).toEqual(['closed', false]);
});

test('leaves no ended listener on a context that it closes', async () => {
  const { audio, advanceTime, contexts } = createDevice();
  await audio.setPlan(BELL_IN_ONE_MINUTE);

  await audio.setPlan(SILENT_PLAN);
  await advanceTime(1000);

  expect(contexts[0]?.countEndedListeners()).toBe(0);
});

test.each([
  ['is deactivated when nothing plays', SILENT_PLAN, false],
  ['stays active for a pending bell', BELL_IN_ONE_MINUTE, true],
])('in the background, the audio session %s', async (_description, plan, expectedValue) => {
  const { audio, emitEvent, phone } = createDevice();
  phone.isSessionActive = true;
  await audio.setPlan(plan);

  await emitEvent('enteredBackground');

  expect(phone.isSessionActive).toBe(expectedValue);
});

test('rejects and releases the audio session when the context does not start', async () => {
  const { audio, phone } = createDevice();
  phone.failsToResume = true;

  await expect(audio.setPlan(BELL_IN_ONE_MINUTE)).rejects.toThrow('Failed to resume');

  expect(phone.isSessionActive).toBe(false);
});

test('releases the device at an interruption', async () => {
  const { audio, emitEvent, eventTypes } = createDevice();
  await audio.setPlan(BELL_IN_ONE_MINUTE);

  await emitEvent('interrupted');

  expect(eventTypes).toEqual(['interrupted', 'released']);
});

test('ignores an interruption while nothing plays', async () => {
  const { emitEvent, eventTypes } = createDevice();

  await emitEvent('interrupted');

  expect(eventTypes).toEqual([]);
});

test.each([
  [1000, ['suspended']],
  [3000, ['closed', 'running']],
])(
  'a stream that has been stopped for %i ms leaves the contexts %j',
  async (stoppedMs, expectedStates) => {
    const { audio, advanceTime, contexts, stopStream } = createDevice();
    await audio.setPlan(BELL_IN_ONE_MINUTE);
    await advanceTime(20_000);
    stopStream();
    await advanceTime(stoppedMs);

    await audio.setPlan(BELL_IN_ONE_MINUTE);

    expect(contexts.map(({ state }) => state)).toEqual(expectedStates);
  },
);

test('closes a stalled context for a silent plan, and opens no other', async () => {
  const { audio, advanceTime, contexts, stopStream } = createDevice();
  await audio.setPlan(BELL_IN_ONE_MINUTE);
  stopStream();
  await advanceTime(3000);

  await audio.setPlan(SILENT_PLAN);

  expect(contexts.map(({ state }) => state)).toEqual(['closed']);
});
