import {
  isDriftOff,
  MEDITATE_MINUTES_RANGE,
  type MeditatePreset,
  type TimedBell,
} from '../presets/preset';
import type { Bell, BellChoice } from './bell';

export const DEFAULT_INTERVAL_MIN = 5;
const DEFAULT_INTERVAL_BELL = 'tingsha';
// More times than these do not fit a row's summary.
const MAX_LISTED_TIME_COUNT = 4;

export type IntervalKind = 'off' | 'periodic' | 'timed';

export function getIntervalKind(preset: MeditatePreset): IntervalKind {
  if (preset.usesTimedBells) return 'timed';
  return preset.intervalMin === undefined || preset.intervalBell === 'none' ? 'off' : 'periodic';
}

export function getIntervalBell({ intervalBell }: MeditatePreset): Bell {
  return intervalBell === 'none' ? DEFAULT_INTERVAL_BELL : intervalBell;
}

/** Returns `Infinity` for an open-ended meditation. */
export function getMeditationLengthMin({ kind, durationMin = Infinity }: MeditatePreset): number {
  return kind === 'open' ? Infinity : durationMin;
}

/** Returns the timed bells before `lengthMin`, by time. Of two with one time, the first rings. */
export function listRingingTimedBells(preset: MeditatePreset, lengthMin: number): TimedBell[] {
  const { usesTimedBells, timedBells = [] } = preset;
  if (!usesTimedBells) return [];
  return timedBells
    .filter(({ offsetMin }) => offsetMin < lengthMin)
    .sort((left, right) => left.offsetMin - right.offsetMin)
    .filter(({ offsetMin }, index, bells) => offsetMin !== bells[index - 1]?.offsetMin);
}

/** Returns the offset of each interval bell before `lengthMin`, which must be finite. */
export function listBellOffsetsMin(preset: MeditatePreset, lengthMin: number): number[] {
  const { intervalMin = Infinity } = preset;
  if (getIntervalKind(preset) !== 'periodic') {
    return listRingingTimedBells(preset, lengthMin).map(({ offsetMin }) => offsetMin);
  }
  const bellCount = Math.ceil(lengthMin / intervalMin) - 1;
  return Array.from({ length: bellCount }, (_, index) => (index + 1) * intervalMin);
}

/** Returns the bell to add: five minutes after the latest one, or at the nearest free minute. */
export function createTimedBell(preset: MeditatePreset): TimedBell {
  const lengthMin = Math.min(getMeditationLengthMin(preset), MEDITATE_MINUTES_RANGE.max);
  const bells = listRingingTimedBells(preset, lengthMin);
  const { offsetMin: latestMin = 0, bell = getIntervalBell(preset) } = bells.at(-1) ?? {};
  const targetMin = latestMin + DEFAULT_INTERVAL_MIN;
  const [offsetMin = DEFAULT_INTERVAL_MIN] = Array.from(
    { length: lengthMin - 1 },
    (_, index) => index + 1,
  )
    .filter((minute) => !bells.some((timedBell) => timedBell.offsetMin === minute))
    .sort((left, right) => Math.abs(left - targetMin) - Math.abs(right - targetMin));
  return { offsetMin, bell };
}

function describeStrikes(bell: BellChoice, strikeCount = 1): string | undefined {
  if (bell === 'none') return undefined;
  return strikeCount === 1 ? bell : `${bell} × ${strikeCount}`;
}

function listStartAndEndParts(preset: MeditatePreset): (string | undefined)[] {
  const start = describeStrikes(preset.startBell, preset.startStrikeCount);
  const end = describeStrikes(isDriftOff(preset) ? 'none' : preset.endBell, preset.endStrikeCount);
  return start === end ? [start] : [start && `${start} to start`, end && `${end} to end`];
}

/** Returns "every 5 min" or "at 10 and 35 min", and undefined when no interval bell will ring. */
export function describeIntervalBells(preset: MeditatePreset): string | undefined {
  const { intervalMin = Infinity } = preset;
  const lengthMin = getMeditationLengthMin(preset);
  if (getIntervalKind(preset) === 'periodic') {
    return intervalMin < lengthMin ? `every ${intervalMin} min` : undefined;
  }
  const offsetsMin = listRingingTimedBells(preset, lengthMin).map(({ offsetMin }) => offsetMin);
  const lastMin = offsetsMin.at(-1);
  if (lastMin === undefined) return undefined;
  if (offsetsMin.length === 1) return `at ${lastMin} min`;
  if (offsetsMin.length > MAX_LISTED_TIME_COUNT) return `at ${offsetsMin.length} set times`;
  return `at ${offsetsMin.slice(0, -1).join(', ')} and ${lastMin} min`;
}

/** Returns the bells that will ring, such as "Bowl × 3, at 10 and 35 min". */
export function describeBells(preset: MeditatePreset): string {
  const parts = [
    ...listStartAndEndParts(preset),
    describeIntervalBells(preset),
    preset.vibratesWithBells && 'vibration',
  ];
  const text = parts.filter(Boolean).join(', ') || 'none';
  return text.charAt(0).toUpperCase() + text.slice(1);
}
