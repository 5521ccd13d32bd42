import { startAudioTimer } from '../../audio/graph/ended-event';
import { createSoundPlayer, type SoundPlayer } from '../../audio/sound-player';
import type { SynthesisContext } from '../../audio/synthesis-context';
import { isPlanSilent } from '../../domain/sound/sound-plan';
import { SECOND_MS } from '../../domain/time/units';
import { createTaskQueue } from '../../primitives/task-queue';
import type { Audio, AudioEvent } from '../../services/audio';
import type { Clock } from '../../services/clock';
import type { AudioSession } from './audio-session';
import { startStreamMonitor, type StreamMonitor } from './stream-monitor';

type DeviceContext = SynthesisContext & {
  readonly state: string;
  resume: () => Promise<void>;
  close: () => Promise<void>;
};

interface AudioDependencies {
  createContext: () => DeviceContext;
  audioSession: AudioSession;
  clock: Clock;
}

export function createAudio({ createContext, audioSession, clock }: AudioDependencies): Audio {
  let audioContext: DeviceContext | undefined;
  let player: SoundPlayer | undefined;
  let streamMonitor: StreamMonitor | undefined;
  let listener: ((event: AudioEvent) => void) | undefined;
  const enqueueTask = createTaskQueue();

  // `suspend` would keep Android's stream open, and the library restarts it at a route change.
  async function closeContext(): Promise<void> {
    const closingContext = audioContext;
    streamMonitor?.stop();
    player?.dispose();
    audioContext = undefined;
    streamMonitor = undefined;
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

  async function releaseUnusedSession(): Promise<void> {
    if (!player) await releaseDevice();
  }

  async function openPlayer(): Promise<SoundPlayer> {
    await closeContext();
    await audioSession.activate();
    audioContext = createContext();
    await audioContext.resume();
    streamMonitor = startStreamMonitor(audioContext, clock, () => listener?.({ type: 'stalled' }));
    return createSoundPlayer({
      audioContext,
      getNowMs: () => clock.getNowMs(),
      onIdle: () => void enqueueTask(releaseIdleDevice),
      onError: (error) => {
        void enqueueTask(releaseDevice);
        listener?.({ type: 'playbackFailed', error });
      },
    });
  }

  async function playSound(startSound: (soundPlayer: SoundPlayer) => void): Promise<void> {
    try {
      if (!player || streamMonitor?.isStalled()) player = await openPlayer();
      startSound(player);
    } catch (error) {
      await releaseDevice();
      throw error;
    }
    await releaseIdleDevice();
  }

  audioSession.setEventListener((type) => {
    if (type === 'enteredBackground') return void enqueueTask(releaseUnusedSession);
    if (type === 'interrupted') {
      // iOS also reports an interruption to an app that was merely suspended.
      if (!audioContext) return;
      // An interrupted context renders nothing, so its player would never become idle.
      void enqueueTask(releaseDevice);
    }
    listener?.({ type });
  });

  return {
    setPlan: (plan) =>
      enqueueTask(async () => {
        if (isPlanSilent(plan) && streamMonitor?.isStalled()) await releaseDevice();
        if (player || !isPlanSilent(plan))
          await playSound((soundPlayer) => soundPlayer.setPlan(plan));
      }),
    playBell: (bell, bellVolume, strikeCount) =>
      enqueueTask(() =>
        playSound((soundPlayer) => soundPlayer.previewBell(bell, bellVolume, strikeCount)),
      ),
    startPlaybackTimer: (delayMs, onTimeout) => {
      if (!audioContext) return;
      startAudioTimer(audioContext, audioContext.currentTime + delayMs / SECOND_MS, onTimeout);
    },
    isDeviceHeld: () => player !== undefined,
    isAudible: () => audioContext?.state === 'running' && !audioSession.isMediaMuted(),
    setEventListener: (newListener) => {
      listener = newListener;
    },
  };
}
