import assert from 'node:assert/strict';

import type {
  SynthesisBuffer,
  SynthesisFilter,
  SynthesisSource,
} from '../../src/audio/synthesis-context';
import { assertWholeArray, type ParamContext, SimulatedParam } from './simulated-param';

interface NodeContext extends ParamContext {
  sampleRate: number;
  countGraphCall(): void;
}

export class SimulatedBuffer implements SynthesisBuffer {
  readonly duration: number;
  readonly byteCount: number;

  constructor(
    channelCount: number,
    readonly frameCount: number,
    readonly sampleRate: number,
  ) {
    this.duration = frameCount / sampleRate;
    this.byteCount = channelCount * frameCount * Float32Array.BYTES_PER_ELEMENT;
  }

  copyToChannel(samples: Float32Array) {
    assertWholeArray(samples);
  }
}

export class SimulatedNode {
  output: SimulatedNode | undefined;
  readonly inputs = new Set<SimulatedNode>();

  constructor(protected readonly context: NodeContext) {
    context.countGraphCall();
  }

  connect(destination: SimulatedNode) {
    assert.ok(!this.output, 'a node must feed only one node');
    this.context.countGraphCall();
    this.output = destination;
    destination.inputs.add(this);
  }

  disconnect() {
    const haveEnded = this.listSources().every(({ endSec }) => endSec <= this.context.currentTime);
    assert.ok(haveEnded, 'a source must end before it is disconnected');
    this.output?.inputs.delete(this);
  }

  /** Returns this node and every node that feeds it. */
  listTree(): SimulatedNode[] {
    return [this, ...[...this.inputs].flatMap((input) => input.listTree())];
  }

  listSources(): SimulatedSource[] {
    return this.listTree().filter((node) => node instanceof SimulatedSource);
  }
}

export class SimulatedGain extends SimulatedNode {
  readonly gain = new SimulatedParam(this.context);
}

// Synthesis never reads `detune`, but constructing each parameter counts toward the command queue.
export class SimulatedFilter extends SimulatedNode implements SynthesisFilter {
  type: SynthesisFilter['type'] = 'lowpass';
  readonly frequency = new SimulatedParam(this.context);
  readonly detune = new SimulatedParam(this.context);
  readonly Q = new SimulatedParam(this.context);
  readonly gain = new SimulatedParam(this.context);
}

export class SimulatedSource extends SimulatedNode implements SynthesisSource {
  buffer: SimulatedBuffer | null = null;
  loop = false;
  readonly playbackRate = new SimulatedParam(this.context);
  readonly detune = new SimulatedParam(this.context);
  onEnded: (() => void) | null = null;
  startSec = Infinity;
  endSec = Infinity;

  start(timeSec: number) {
    assert.ok(this.buffer, 'buffer must be set before start');
    assert.ok(Number.isFinite(timeSec) && timeSec >= 0, `invalid start time ${timeSec}`);
    const { duration, frameCount, sampleRate } = this.buffer;
    assert.equal(sampleRate, this.context.sampleRate, "a buffer must have the context's rate");
    assert.ok(!this.loop || duration * sampleRate >= frameCount, 'the loop loses its last frame');
    // One each for `buffer`, `loop` and this call.
    this.context.countCommands(3);
    this.startSec = Math.max(timeSec, this.context.currentTime);
    if (!this.loop) this.endSec = this.startSec + duration;
  }

  stop(timeSec: number) {
    assert.equal(this.endSec, Infinity, 'a source must be stopped only once');
    this.context.countCommands(1);
    this.endSec = Math.max(timeSec, this.startSec, this.context.currentTime);
  }
}
