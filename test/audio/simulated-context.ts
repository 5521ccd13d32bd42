import assert from 'node:assert/strict';

import type { SynthesisContext } from '../../src/audio/synthesis-context';
import {
  SimulatedBuffer,
  SimulatedFilter,
  SimulatedGain,
  SimulatedNode,
  SimulatedSource,
} from './simulated-nodes';

const MAX_QUEUED_GRAPH_CALL_COUNT = 1024;
/** The patch of react-native-audio-api raises this from 1,024. */
const MAX_QUEUED_COMMAND_COUNT = 8192;

class SimulatedContext implements SynthesisContext {
  currentTime = 0;
  private queuedGraphCallCount = 0;
  private queuedCommandCount = 0;
  readonly destination: SimulatedNode = new SimulatedNode(this);
  private readonly gains: SimulatedGain[] = [];
  private readonly unendedSources = new Set<SimulatedSource>();

  constructor(readonly sampleRate: number) {}

  createGain() {
    const gain = new SimulatedGain(this);
    this.gains.push(gain);
    return gain;
  }

  createBiquadFilter() {
    return new SimulatedFilter(this);
  }

  createBufferSource() {
    const source = new SimulatedSource(this);
    this.unendedSources.add(source);
    return source;
  }

  createBuffer(channelCount: number, frameCount: number, sampleRate: number) {
    return new SimulatedBuffer(channelCount, frameCount, sampleRate);
  }

  countGraphCall() {
    this.queuedGraphCallCount += 1;
    assert.ok(this.queuedGraphCallCount < MAX_QUEUED_GRAPH_CALL_COUNT, 'the graph queue is full');
  }

  countCommands(commandCount: number) {
    this.queuedCommandCount += commandCount;
    assert.ok(this.queuedCommandCount < MAX_QUEUED_COMMAND_COUNT, 'the command queue is full');
  }

  /** Advances the audio clock, and dispatches each ended event at its time. */
  advanceTime(durationSec: number) {
    const targetSec = this.currentTime + durationSec;
    for (;;) {
      this.queuedGraphCallCount = 0;
      this.queuedCommandCount = 0;
      const sources = [...this.unendedSources];
      const nextEndSec = Math.min(...sources.map(({ endSec }) => endSec));
      if (nextEndSec > targetSec) break;
      this.currentTime = Math.max(this.currentTime, nextEndSec);
      for (const source of sources.filter(({ endSec }) => endSec === nextEndSec)) {
        this.unendedSources.delete(source);
        source.onEnded?.();
      }
    }
    this.currentTime = targetSec;
  }

  /** Advances the audio clock while JavaScript is stalled. Ended events wait for `advanceTime`. */
  advanceTimeWithoutEvents(durationSec: number) {
    this.currentTime += durationSec;
  }

  countLiveNodes() {
    return this.destination.listTree().length - 1;
  }

  countEndedListeners() {
    return [...this.unendedSources].filter(({ onEnded }) => onEnded).length;
  }

  /** Counts each live source's buffer twice, because the phone's engine copies it. */
  countBufferBytes() {
    const sources = this.destination.listSources();
    return sources.reduce((sum, { buffer }) => sum + 2 * (buffer?.byteCount ?? 0), 0);
  }

  /** Advances the audio clock, and returns the highest counts of one reading per minute. */
  measurePeakUsage(durationMin: number) {
    const peak = { nodeCount: 0, bufferBytes: 0, listenerCount: 0 };
    for (let elapsedMin = 0; elapsedMin < durationMin; elapsedMin++) {
      this.advanceTime(60);
      peak.nodeCount = Math.max(peak.nodeCount, this.countLiveNodes());
      peak.bufferBytes = Math.max(peak.bufferBytes, this.countBufferBytes());
      peak.listenerCount = Math.max(peak.listenerCount, this.countEndedListeners());
    }
    return peak;
  }

  /** Returns the audio time of each bell, breath tone and accent note that has sounded so far. */
  listStrikeTimesSec() {
    const timesByOutput = new Map<SimulatedNode | undefined, Set<number>>();
    for (const node of this.gains) {
      const endSec = Math.min(this.currentTime, node.listSources()[0]?.endSec ?? 0);
      const timesSec = timesByOutput.get(node.output) ?? new Set();
      timesByOutput.set(node.output, timesSec);
      for (const timeSec of node.gain.listStrikeTimesSec()) {
        if (timeSec < endSec) timesSec.add(timeSec);
      }
    }
    const allTimesSec = [...timesByOutput.values()].flatMap((timesSec) => [...timesSec]);
    return allTimesSec.sort((left, right) => left - right);
  }
}

/** Renders no samples, and throws when a graph breaks a rule of the phone's engine. */
export function createSimulatedContext(sampleRate = 48000): SimulatedContext {
  return new SimulatedContext(sampleRate);
}
