import { buildBreathLoop } from '../breath/breath-steps';
import { isDriftOff, type MeditatePreset } from '../presets/preset';
import { getTimeline, getTimestampMs, type ActiveSession } from '../session/active-session';
import { isBreak, isPractice, type Phase } from '../session/timeline';
import { MINUTE_MS } from '../time/units';
import type { BellChoice } from './bell';
import type { BellCue, BreathToneCue, Cue } from './sound-plan';

/** A sound on the session's timeline. Its times are offsets, as those of a `Phase` are. */
interface TimelineCue {
  name: string;
  offsetMs: number;
  repeat?: { periodMs: number; endMs: number };
}

interface TimelineBell extends TimelineCue {
  bell: BellChoice;
}

/** Moves a cue to the wall clock, without the occurrences before the anchor or up to `afterMs`. */
function buildCue(
  session: ActiveSession,
  { name, offsetMs, repeat }: TimelineCue,
  afterMs: number,
): Cue | undefined {
  const id = `${session.id}:${name}`;
  const firstMs = getTimestampMs(session, offsetMs);
  const earliestMs = Math.max(session.anchorAtMs, afterMs + 1);
  if (!repeat) return firstMs >= earliestMs ? { id, startMs: firstMs } : undefined;

  const { periodMs } = repeat;
  const pastCount = Math.max(0, Math.ceil((earliestMs - firstMs) / periodMs));
  const startMs = firstMs + pastCount * periodMs;
  const endMs = getTimestampMs(session, repeat.endMs);
  if (startMs >= endMs) return undefined;
  // The player counts an id's occurrences from `startMs`, so a shortened series needs its own id.
  return { id: `${id}:${pastCount}`, startMs, repeat: { periodMs, endMs } };
}

function listSitBells(preset: MeditatePreset, { startMs, endMs }: Phase): TimelineBell[] {
  const bells: TimelineBell[] = [{ name: 'start', bell: preset.startBell, offsetMs: startMs }];
  if (preset.intervalMin !== undefined) {
    const periodMs = preset.intervalMin * MINUTE_MS;
    bells.push({
      name: 'interval',
      bell: preset.intervalBell,
      offsetMs: startMs + periodMs,
      repeat: { periodMs, endMs },
    });
  }
  if (endMs !== Infinity && !isDriftOff(preset)) {
    bells.push({ name: 'end', bell: preset.endBell, offsetMs: endMs });
  }
  return bells;
}

function listTimelineBells(session: ActiveSession, phaseBell: BellChoice): TimelineBell[] {
  const { preset, durationOverrides } = session;
  const timeline = getTimeline(session);
  if (preset.mode === 'meditate') {
    return timeline.filter(isPractice).flatMap((sit) => listSitBells(preset, sit));
  }
  const isSkipped = (phase: Phase): boolean => isBreak(phase) && phase.index in durationOverrides;
  return timeline
    .filter((phase) => !isSkipped(phase))
    .map(({ index, endMs }) => ({ name: `phase:${index}`, bell: phaseBell, offsetMs: endMs }));
}

export function listBellCues(
  session: ActiveSession,
  phaseBell: BellChoice,
  afterMs: number,
): BellCue[] {
  // A bell at the anchor has rung before the command, unless that command was the start.
  const rungUntilMs = session.anchorElapsedMs > 0 ? Math.max(afterMs, session.anchorAtMs) : afterMs;
  return listTimelineBells(session, phaseBell).flatMap(({ bell, ...timelineCue }) => {
    const cue = buildCue(session, timelineCue, rungUntilMs);
    return cue && bell !== 'none' ? [{ ...cue, bell }] : [];
  });
}

export function listBreathToneCues(session: ActiveSession, afterMs: number): BreathToneCue[] {
  const [phase] = getTimeline(session);
  if (session.preset.mode !== 'breathe' || !phase) return [];
  const loop = buildBreathLoop(session.preset);
  const repeat = { periodMs: loop.durationMs, endMs: phase.endMs };
  return loop.steps.flatMap(({ kind, startMs, endMs }, index) => {
    const cue = buildCue(session, { name: `breath:${index}`, offsetMs: startMs, repeat }, afterMs);
    return cue ? [{ ...cue, kind, durationMs: endMs - startMs }] : [];
  });
}
