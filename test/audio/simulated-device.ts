import { createAudio } from '../../src/platform/audio/audio';
import type { AudioSession, AudioSessionEvent } from '../../src/platform/audio/audio-session';
import { START_MS, type FakeClock } from '../fakes/fake-clock';
import { flushPromises } from '../fakes/flush-promises';
import { createSimulatedContext } from './simulated-context';

const STEP_MS = 250;

/** The phone's audio service and the real player, on contexts that render no samples. */
export function createSimulatedDevice(clock: FakeClock, audioSession?: AudioSession) {
  const phone = { isSessionActive: false, isMediaMuted: false, failsToResume: false };
  const contexts: ReturnType<typeof createContext>[] = [];
  let listener: ((event: AudioSessionEvent) => void) | undefined;

  function createContext() {
    const context = Object.assign(createSimulatedContext(), {
      createdAtMs: clock.getNowMs(),
      state: 'suspended',
      resume: async () => {
        if (phone.failsToResume) throw new Error('Failed to resume audio context.');
        context.state = 'running';
      },
      close: async () => {
        context.state = 'closed';
      },
    });
    return context;
  }

  const audio = createAudio({
    clock,
    createContext: () => {
      const context = createContext();
      contexts.push(context);
      return context;
    },
    audioSession: audioSession ?? {
      activate: async () => void (phone.isSessionActive = true),
      deactivate: async () => void (phone.isSessionActive = false),
      isMediaMuted: () => phone.isMediaMuted,
      setEventListener: (newListener) => (listener = newListener),
    },
  });

  const listRunningContexts = () => contexts.filter(({ state }) => state === 'running');

  return {
    audio,
    phone,
    contexts,
    emitEvent: async (event: AudioSessionEvent) => {
      listener?.(event);
      await flushPromises();
    },
    /** The stream stops, as it does when a restart after a route change fails. */
    stopStream: () => {
      for (const context of listRunningContexts()) context.state = 'suspended';
    },
    /** Advances the wall clock and the audio clock together. */
    advanceTime: async (durationMs: number) => {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
        for (const context of listRunningContexts())
          context.advanceTimeWithoutEvents(STEP_MS / 1000);
        await clock.advanceTime(STEP_MS);
        for (const context of listRunningContexts()) context.advanceTime(0);
      }
      await flushPromises();
    },
    /** Returns the whole seconds after `START_MS` at which a bell or a tone has sounded. */
    listStrikeSeconds: () =>
      contexts.flatMap((context) =>
        context
          .listStrikeTimesSec()
          .map((timeSec) => Math.round(timeSec + (context.createdAtMs - START_MS) / 1000)),
      ),
  };
}
