import type { SynthesisContext, SynthesisSource } from '../synthesis-context';

const TIMER_FRAME_COUNT = 128;

// The phone's engine drops the ended event of a source that was garbage-collected.
const observedSourcesByContext = new WeakMap<SynthesisContext, Set<SynthesisSource>>();

function setHandler(source: SynthesisSource, handler: (() => void) | null): void {
  source['onEnded' in source ? 'onEnded' : 'onended'] = handler;
}

export function setEndedListener(
  audioContext: SynthesisContext,
  source: SynthesisSource,
  listener: () => void,
): void {
  const observedSources = observedSourcesByContext.get(audioContext) ?? new Set();
  observedSourcesByContext.set(audioContext, observedSources.add(source));
  setHandler(source, () => {
    setHandler(source, null);
    observedSources.delete(source);
    listener();
  });
}

/**
 * The phone's engine holds a handler until it is cleared, also after `close`. One handler keeps its
 * whole context in memory, with that context's buffers, threads and worklet runtime.
 */
export function removeEndedListeners(audioContext: SynthesisContext): void {
  for (const source of observedSourcesByContext.get(audioContext) ?? []) setHandler(source, null);
  observedSourcesByContext.delete(audioContext);
}

/** Calls `listener` at `timeSec` on the audio clock, also while JavaScript timers are suspended. */
export function startAudioTimer(
  audioContext: SynthesisContext,
  timeSec: number,
  listener: () => void,
): void {
  const silence = audioContext.createBufferSource();
  silence.buffer = audioContext.createBuffer(1, TIMER_FRAME_COUNT, audioContext.sampleRate);
  silence.connect(audioContext.destination);
  setEndedListener(audioContext, silence, () => {
    silence.disconnect();
    listener();
  });
  silence.start(timeSec);
}
