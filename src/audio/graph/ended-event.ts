import type { SynthesisContext, SynthesisSource } from '../synthesis-context';

const TIMER_FRAME_COUNT = 128;

export function setEndedListener(source: SynthesisSource, listener: () => void): void {
  const handlerName = 'onEnded' in source ? 'onEnded' : 'onended';
  // The phone's engine holds the handler until it is cleared, and drops the event of a source that
  // was garbage-collected. The handler's reference to `source` prevents that.
  source[handlerName] = () => {
    source[handlerName] = null;
    listener();
  };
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
  setEndedListener(silence, () => {
    silence.disconnect();
    listener();
  });
  silence.start(timeSec);
}
