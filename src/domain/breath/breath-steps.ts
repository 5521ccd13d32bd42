import type { BreathePreset, BreathPattern } from '../presets/preset';
import { MINUTE_MS, SECOND_MS } from '../time/units';

const ACCELERATION_PERCENTS = [100, 85, 70];
const BREATHS_PER_STAGE = 10;
const FULLNESS_BEFORE_SECOND_INHALE = 0.75;

export type BreathStepKind = 'inhale' | 'secondInhale' | 'hold' | 'exhale';

export interface BreathStep {
  kind: BreathStepKind;
  /** Zero-based, counted from the start of the session. */
  breathIndex: number;
  /** Offsets from the first breath's start. */
  startMs: number;
  endMs: number;
  /** Lung volume from 0 to 1. */
  startFullness: number;
  endFullness: number;
}

type StepTemplate = Pick<BreathStep, 'kind' | 'startFullness' | 'endFullness'> & {
  durationSec: number;
};

function listStepTemplates(pattern: BreathPattern): StepTemplate[] {
  const { inhale, secondInhale = 0, hold1, exhale, hold2 } = pattern;
  const fullness = secondInhale > 0 ? FULLNESS_BEFORE_SECOND_INHALE : 1;
  const templates: StepTemplate[] = [
    { kind: 'inhale', durationSec: inhale, startFullness: 0, endFullness: fullness },
    { kind: 'secondInhale', durationSec: secondInhale, startFullness: fullness, endFullness: 1 },
    { kind: 'hold', durationSec: hold1, startFullness: 1, endFullness: 1 },
    { kind: 'exhale', durationSec: exhale, startFullness: 1, endFullness: 0 },
    { kind: 'hold', durationSec: hold2, startFullness: 0, endFullness: 0 },
  ];
  return templates.filter(({ durationSec }) => durationSec > 0);
}

/** The steps that repeat for the whole session: one breath, or 30 of an accelerating pattern. */
export interface BreathLoop {
  steps: BreathStep[];
  breathCount: number;
  durationMs: number;
}

export function buildBreathLoop(pattern: BreathPattern): BreathLoop {
  const breathPercents = pattern.accelerates
    ? ACCELERATION_PERCENTS.flatMap((percent) => Array<number>(BREATHS_PER_STAGE).fill(percent))
    : [100];
  const steps: BreathStep[] = [];
  let startMs = 0;
  for (const [breathIndex, percent] of breathPercents.entries()) {
    for (const { kind, durationSec, startFullness, endFullness } of listStepTemplates(pattern)) {
      const endMs = startMs + (durationSec * SECOND_MS * percent) / 100;
      steps.push({ kind, breathIndex, startMs, endMs, startFullness, endFullness });
      startMs = endMs;
    }
  }
  return { steps, breathCount: breathPercents.length, durationMs: startMs };
}

/** Returns the step that contains `elapsedMs`. Pass a step's `endMs` to get the next one. */
export function getBreathStep(loop: BreathLoop, elapsedMs: number): BreathStep {
  const loopIndex = Math.floor(elapsedMs / loop.durationMs);
  const loopStartMs = loopIndex * loop.durationMs;
  const step = loop.steps.find(({ endMs }) => loopStartMs + endMs > elapsedMs);
  if (!step) throw new RangeError(`no breath step contains elapsedMs ${elapsedMs}`);
  return {
    ...step,
    breathIndex: loopIndex * loop.breathCount + step.breathIndex,
    startMs: loopStartMs + step.startMs,
    endMs: loopStartMs + step.endMs,
  };
}

/** A length in minutes is rounded up to a whole breath. */
export function countBreaths(preset: BreathePreset): number {
  const { cycles, durationMin = 0 } = preset;
  if (cycles !== undefined) return cycles;
  return getBreathStep(buildBreathLoop(preset), durationMin * MINUTE_MS - 1).breathIndex + 1;
}

export function getBreatheDurationMs(preset: BreathePreset): number {
  const loop = buildBreathLoop(preset);
  const breathCount = countBreaths(preset);
  const wholeLoopCount = Math.floor(breathCount / loop.breathCount);
  const extraBreathCount = breathCount % loop.breathCount;
  const lastExtraStep = loop.steps.findLast(({ breathIndex }) => breathIndex < extraBreathCount);
  return wholeLoopCount * loop.durationMs + (lastExtraStep?.endMs ?? 0);
}
