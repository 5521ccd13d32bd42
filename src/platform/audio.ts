import { createSoundPlayer, type SoundPlayer } from '../audio/sound-player';
import type { SynthesisContext } from '../audio/synthesis-context';
import { isPlanSilent } from '../domain/sound/plan-operations';
import type { Audio, AudioEvent } from '../services/audio';
import type { Clock } from '../services/clock';
import type { AudioSession } from './audio-session';

// Android reports `suspended` while its stream is starting, and a second `resume` then fails.
const MAX_STREAM_START_MS = 2000;

type DeviceContext = SynthesisContext & {
  readonly state: string;
  resume: () => Promise<void>;
  close: () => Promise<void>;
};

interface AudioLibraries {
  createContext: () => DeviceContext;
  audioSession: AudioSession;
  clock: Pick<Clock, 'getNowMs'>;
}

export function createAudio({ createContext, audioSession, clock }: AudioLibraries): Audio {
  let audioContext: DeviceContext | undefined;
  let player: SoundPlayer | undefined;
  let openedAtMs = 0;
  let listener: ((event: AudioEvent) => void) | undefined;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function isStalled(): boolean {
    return audioContext?.state !== 'running' && clock.getNowMs() - openedAtMs > MAX_STREAM_START_MS;
  }

  // `suspend` would keep Android's stream open, and the library restarts it at a route change.
  async function closeContext(): Promise<void> {
    const closingContext = audioContext;
    audioContext = undefined;
    player = undefined;
    await closingContext?.close();
  }

  async function releaseDevice(): Promise<void> {
    try {
      await closeContext().finally(audioSession.deactivate);
    } catch (error) {
      listener?.({ type: 'releaseFailed', error });
    }
    listener?.({ type: 'released' });
  }

  async function releaseIdleDevice(): Promise<void> {
    if (player?.isIdle()) await releaseDevice();
  }

  async function openPlayer(): Promise<SoundPlayer> {
    await closeContext();
    await audioSession.activate();
    audioContext = createContext();
    await audioContext.resume();
    openedAtMs = clock.getNowMs();
    return createSoundPlayer({
      audioContext,
      getNowMs: () => clock.getNowMs(),
      onIdle: () => void enqueueOperation(releaseIdleDevice),
    });
  }

  async function playSound(startSound: (soundPlayer: SoundPlayer) => void): Promise<void> {
    try {
      if (!player || isStalled()) player = await openPlayer();
      startSound(player);
    } catch (error) {
      await releaseDevice();
      throw error;
    }
    await releaseIdleDevice();
  }

  audioSession.setEventListener((type) => {
    if (type === 'interrupted') {
      // iOS also reports an interruption to an app that was merely suspended.
      if (!audioContext) return;
      // An interrupted context renders nothing, so its player would never become idle.
      void enqueueOperation(releaseDevice);
    }
    listener?.({ type });
  });

  return {
    setPlan: (plan) =>
      enqueueOperation(async () => {
        if (player || !isPlanSilent(plan)) await playSound((opened) => opened.setPlan(plan));
      }),
    playBell: (bell, bellVolume) =>
      enqueueOperation(() => playSound((opened) => opened.previewBell(bell, bellVolume))),
    isDeviceHeld: () => player !== undefined,
    isAudible: () => audioContext?.state === 'running' && !audioSession.isMediaMuted(),
    setEventListener: (newListener) => {
      listener = newListener;
    },
  };
}
