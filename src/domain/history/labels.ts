import { memoizeFunction } from '../../primitives/memoize';
import { MAX_LABEL_LENGTH, type Mode, type Session } from '../session/session';
import { truncateText } from '../text/format-text';

/** The key of a session without a label. As a filter's `label`, it selects those sessions. */
export const NO_LABEL = '';

/**
 * Returns `text` as a label: on one line, trimmed and cut to `MAX_LABEL_LENGTH`. Returns undefined
 * for blank text.
 */
export function normalizeLabel(text: string): string | undefined {
  const singleLineText = text.replace(/\p{Cc}+/gu, ' ').trim();
  const label = truncateText(singleLineText, MAX_LABEL_LENGTH).trim();
  return label === '' ? undefined : label;
}

/** Labels with equal keys are the same label. */
function getLabelKey(label: string | undefined): string {
  // Upper case makes "ß" equal to "SS", and the two forms of sigma equal.
  return (label ?? NO_LABEL).trim().toLowerCase().toUpperCase().normalize('NFC');
}

export function areLabelsEqual(left: string | undefined, right: string | undefined): boolean {
  return getLabelKey(left) === getLabelKey(right);
}

/** Keeps the first spelling of each label. */
export function dedupeLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = getLabelKey(label);
    if (!labelsByKey.has(key)) labelsByKey.set(key, label);
  }
  return [...labelsByKey.values()];
}

/** Returns each label once, the most recently used first, as its latest session spells it. */
export function listLabels(sessions: readonly Session[]): string[] {
  const latestStarts = new Map<string, string>();
  for (const { label, startedAt } of sessions) {
    if (label !== undefined && startedAt > (latestStarts.get(label) ?? '')) {
      latestStarts.set(label, startedAt);
    }
  }
  const entries = [...latestStarts].sort(
    ([, left], [, right]) => Date.parse(right) - Date.parse(left),
  );
  return dedupeLabels(entries.map(([label]) => label));
}

/** Returns `label` as `labels` spells it, or undefined for a new label. */
export function findLabel(
  labels: readonly string[],
  label: string | undefined,
): string | undefined {
  const key = getLabelKey(label);
  return labels.find((knownLabel) => getLabelKey(knownLabel) === key);
}

/** Returns the labels that contain `query`, with the one that equals it first. */
export function searchLabels(labels: readonly string[], query: string): string[] {
  const key = getLabelKey(query);
  const matches = labels.filter((label) => getLabelKey(label).includes(key));
  const exactMatch = findLabel(matches, query);
  return exactMatch === undefined ? matches : dedupeLabels([exactMatch, ...matches]);
}

/** A merge keeps the spelling of the other label. A change of letter case alone takes effect. */
export function resolveRenamedLabel(
  labels: readonly string[],
  oldLabel: string,
  newLabel: string | undefined,
): string | undefined {
  return areLabelsEqual(oldLabel, newLabel) ? newLabel : (findLabel(labels, newLabel) ?? newLabel);
}

export interface LabelTotal {
  /** Undefined for the sessions without a label. */
  label: string | undefined;
  completedCount: number;
  completedSec: number;
}

/** Sums the completed sessions of each label. The longest total is first, and no label is last. */
export function sumSessionsByLabel(sessions: readonly Session[]): LabelTotal[] {
  const getKey = memoizeFunction(getLabelKey);
  const totals = new Map<string, LabelTotal>();
  for (const { label, status, actualSec } of sessions) {
    if (status !== 'completed') continue;
    const key = getKey(label);
    const total = totals.get(key) ?? { label, completedCount: 0, completedSec: 0 };
    total.completedCount++;
    total.completedSec += actualSec;
    totals.set(key, total);
  }
  const getRank = ({ label, completedSec }: LabelTotal): number => (label ? completedSec : -1);
  return [...totals.values()].sort((left, right) => getRank(right) - getRank(left));
}

/** Fits `totals` into `maxRowCount` rows. The last row is for `others`, if there are any. */
export function limitLabelTotals(
  totals: readonly LabelTotal[],
  maxRowCount: number,
): { listedTotals: readonly LabelTotal[]; others?: { count: number; completedSec: number } } {
  if (totals.length <= maxRowCount) return { listedTotals: totals };
  const otherTotals = totals.slice(maxRowCount - 1);
  return {
    listedTotals: totals.slice(0, maxRowCount - 1),
    others: {
      count: otherTotals.length,
      completedSec: otherTotals.reduce((totalSec, { completedSec }) => totalSec + completedSec, 0),
    },
  };
}

export interface HistoryFilter {
  mode: Mode | 'all';
  /** Undefined selects every session, and `NO_LABEL` those without a label. */
  label?: string;
}

/** Returns undefined for a `label` that is not in `labels`, since it would select no session. */
export function resolveFilterLabel(
  labels: readonly string[],
  label: HistoryFilter['label'],
): HistoryFilter['label'] {
  return label === undefined || label === NO_LABEL ? label : findLabel(labels, label);
}

export function createFilterPredicate({
  mode,
  label,
}: HistoryFilter): (session: Pick<Session, 'mode' | 'label'>) => boolean {
  const getKey = memoizeFunction(getLabelKey);
  const labelKey = getKey(label);
  return (session) =>
    (mode === 'all' || session.mode === mode) &&
    (label === undefined || getKey(session.label) === labelKey);
}
