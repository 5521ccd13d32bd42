import { getDayPeriod, type DayPeriod } from '../badges/badge-definitions';
import { getClarityShift, type Mode } from '../session/session';
import { getMinuteOfDay } from './local-day';
import type { DatedSession } from './session-list';

/** An average of fewer sessions is mostly chance. */
export const MIN_CLARITY_SESSION_COUNT = 5;

export interface ClarityAverage<Key> {
  key: Key;
  /** The sessions that have both check-ins, abandoned ones included. */
  sessionCount: number;
  averageShift: number;
}

/** Each list has the largest average first. */
export interface ClarityReport {
  byMode: ClarityAverage<Mode>[];
  byPresetId: ClarityAverage<string>[];
  /** The key is undefined for the sessions in silence. */
  byMixId: ClarityAverage<string | undefined>[];
  byDayPeriod: ClarityAverage<DayPeriod>[];
}

type ShiftSums<Key> = Map<Key, { sessionCount: number; shiftSum: number }>;

function addShift<Key>(sums: ShiftSums<Key>, key: Key, clarityShift: number): void {
  const sum = sums.get(key);
  if (sum) {
    sum.sessionCount++;
    sum.shiftSum += clarityShift;
  } else {
    sums.set(key, { sessionCount: 1, shiftSum: clarityShift });
  }
}

function listAverages<Key>(sums: ShiftSums<Key>): ClarityAverage<Key>[] {
  return [...sums]
    .filter(([, { sessionCount }]) => sessionCount >= MIN_CLARITY_SESSION_COUNT)
    .map(([key, { sessionCount, shiftSum }]) => ({
      key,
      sessionCount,
      averageShift: shiftSum / sessionCount,
    }))
    .sort((left, right) => right.averageShift - left.averageShift);
}

export function buildClarityReport(datedSessions: readonly DatedSession[]): ClarityReport {
  const modeSums: ShiftSums<Mode> = new Map();
  const presetSums: ShiftSums<string> = new Map();
  const mixSums: ShiftSums<string | undefined> = new Map();
  const dayPeriodSums: ShiftSums<DayPeriod> = new Map();
  for (const { session, startedAtMs } of datedSessions) {
    const shift = getClarityShift(session);
    if (shift === undefined) continue;
    addShift(modeSums, session.mode, shift);
    addShift(dayPeriodSums, getDayPeriod(getMinuteOfDay(startedAtMs, session.utcOffsetMin)), shift);
    // An imported or manually added session has no preset, and its sound is unknown.
    if (session.presetId === undefined) continue;
    addShift(presetSums, session.presetId, shift);
    addShift(mixSums, session.mixId, shift);
  }
  return {
    byMode: listAverages(modeSums),
    byPresetId: listAverages(presetSums),
    byMixId: listAverages(mixSums),
    byDayPeriod: listAverages(dayPeriodSums),
  };
}
