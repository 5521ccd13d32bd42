import { describeSessionStatus, formatSessionTime } from '../../../text/history/describe-session';
import { getModeLabel } from '../../../text/session/session-labels';
import { formatDay } from '../../history/format-day';
import { getDayIndex } from '../../history/local-day';
import { areEditsEqual } from '../../history/session-edit';
import type { Session } from '../../session/session';
import { formatDuration } from '../../time/format-duration';
import type { ChangedRecord } from './plan-restore';

const MISSING_VALUE_TEXT = 'None';

/** The fields with no line of their own in the preview. Every other field needs a formatter. */
type UnlistedFieldName =
  'id' | 'presetId' | 'mixId' | 'utcOffsetMin' | 'plannedSec' | 'original' | 'device' | 'updatedAt';

type FieldFormatter = [label: string, formatField: (session: Session) => string | undefined];

export interface FieldDifference extends ChangedRecord<string> {
  label: string;
}

export function formatSessionInstant(
  session: Session,
  field: 'startedAt' | 'endedAt',
  uses24HourClock: boolean,
): string {
  const day = getDayIndex(Date.parse(session[field]), session.utcOffsetMin, 0);
  return `${formatDay(day, 'date')}, ${formatSessionTime(session, field, uses24HourClock)}`;
}

/** Returns an empty list when the copies differ only in unlisted fields. */
export function listSessionDifferences(
  { before, after }: ChangedRecord<Session>,
  uses24HourClock: boolean,
): FieldDifference[] {
  const formatters: Record<Exclude<keyof Session, UnlistedFieldName>, FieldFormatter> = {
    note: ['Note', ({ note }) => (note === '' ? undefined : `“${note}”`)],
    label: ['Label', ({ label }) => label],
    mode: ['Mode', ({ mode }) => getModeLabel(mode)],
    startedAt: ['Start', (session) => formatSessionInstant(session, 'startedAt', uses24HourClock)],
    endedAt: ['End', (session) => formatSessionInstant(session, 'endedAt', uses24HourClock)],
    actualSec: ['Length', ({ actualSec }) => formatDuration(actualSec)],
    status: ['Status', describeSessionStatus],
    preClarity: ['Clarity before', ({ preClarity }) => preClarity?.toString()],
    postClarity: ['Clarity after', ({ postClarity }) => postClarity?.toString()],
  };
  return Object.values(formatters)
    .map(([label, formatField]) => ({
      label,
      before: formatField(before) ?? MISSING_VALUE_TEXT,
      after: formatField(after) ?? MISSING_VALUE_TEXT,
    }))
    .filter((field) => field.before !== field.after);
}

/**
 * Changes to editable fields come first, then the newest sessions. After a CSV import nearly every
 * session differs from its backup, in fields that a CSV file lacks.
 */
export function sortSessionChanges(
  changes: readonly ChangedRecord<Session>[],
): ChangedRecord<Session>[] {
  return changes
    .map((change) => ({
      change,
      priority: areEditsEqual(change.before, change.after) ? 0 : 1,
      startedAtMs: Date.parse(change.before.startedAt),
    }))
    .sort((left, right) => right.priority - left.priority || right.startedAtMs - left.startedAtMs)
    .map(({ change }) => change);
}
