import { MEDITATE_MINUTES_RANGE, type MeditatePreset, type TimedBell } from '../presets/preset';
import type { Bell } from './bell';

export const DEFAULT_INTERVAL_MIN = 5;
const DEFAULT_INTERVAL_BELL = 'tingsha';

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
