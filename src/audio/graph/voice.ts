import type {
  SynthesisBuffer,
  SynthesisContext,
  SynthesisNode,
  SynthesisSource,
} from '../synthesis-context';
import { LOOKAHEAD_SEC } from './audio-clock';
import { setEndedListener } from './ended-event';
import { createConstantEnvelope, type Envelope } from './envelope';
import { createFader } from './fader';

const LEVEL_TRANSITION_SEC = 0.25;

/** Schedules whatever is still missing before `untilSec` on the audio clock. */
type Scheduler = (untilSec: number) => void;

/** One stem or one note: a tree of looping sources behind one fader, which stop together. */
export interface Voice {
  audioContext: SynthesisContext;
  /** The root of the tree. */
  output: SynthesisNode;
  /** Without `startSec`, the loop starts with the next block. */
  playLoop(buffer: SynthesisBuffer, destination: SynthesisNode, startSec?: number): SynthesisSource;
  /** Runs `scheduler` now and at each `extendSchedule`. */
  addScheduler(scheduler: Scheduler): void;
  extendSchedule(): void;
  setEnvelope(envelope: Envelope): void;
  /** Only the first stop time counts. */
  stopAt(timeSec: number): void;
  fadeOut(durationSec: number): void;
}

export type VoiceFactory = (initialLevel: number) => Voice;

export function createVoice(
  audioContext: SynthesisContext,
  destinationNode: SynthesisNode,
  initialLevel: number,
  onEnded?: () => void,
): Voice {
  const fader = createFader(audioContext, initialLevel);
  fader.node.connect(destinationNode);
  const sources: SynthesisSource[] = [];
  const schedulers: Scheduler[] = [];
  let lastStartSec = 0;
  let isStopped = false;

  function stopAt(timeSec: number): void {
    if (isStopped) return;
    isStopped = true;
    let playingCount = sources.length;
    for (const source of sources) {
      setEndedListener(audioContext, source, () => {
        playingCount -= 1;
        // The phone's engine never frees a source that is disconnected before it has ended.
        if (playingCount > 0) return;
        fader.node.disconnect();
        onEnded?.();
      });
      source.stop(Math.max(timeSec, lastStartSec));
    }
  }

  return {
    audioContext,
    output: fader.node,
    playLoop(buffer, destination, startSec = 0) {
      const source = audioContext.createBufferSource();
      source.buffer = buffer;
      source.loop = true;
      source.connect(destination);
      source.start(startSec);
      sources.push(source);
      lastStartSec = Math.max(lastStartSec, startSec);
      return source;
    },
    addScheduler(scheduler) {
      schedulers.push(scheduler);
      scheduler(audioContext.currentTime + LOOKAHEAD_SEC);
    },
    extendSchedule() {
      for (const scheduler of schedulers) scheduler(audioContext.currentTime + LOOKAHEAD_SEC);
    },
    setEnvelope(envelope) {
      fader.followEnvelope(envelope, LEVEL_TRANSITION_SEC);
    },
    stopAt,
    fadeOut(durationSec) {
      if (!isStopped) stopAt(fader.followEnvelope(createConstantEnvelope(0), durationSec));
    },
  };
}
