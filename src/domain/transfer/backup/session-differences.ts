import { describeSessionStatus, formatSessionTime } from '../../history/describe-session';
import { formatDay } from '../../history/format-day';
import { getDayIndex } from '../../history/local-day';
import { MODE_LABELS } from '../../session/mode';
import type { Session } from '../../session/session';
import { formatDuration } from '../../time/format-duration';
import type { ChangedRecord } from './plan-restore';

const MISSING_VALUE_TEXT = 'None';
const USER_INPUT_FIELDS = ['note', 'preClarity', 'postClarity'] as const;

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

/** Returns an empty list when the copies differ only in fields that have no text, such as ids. */
export function listSessionDifferences(
  { before, after }: ChangedRecord<Session>,
  uses24HourClock: boolean,
): FieldDifference[] {
  const formatters: Record<string, (session: Session) => string | undefined> = {
    Note: ({ note }) => (note === '' ? undefined : `“${note}”`),
    Mode: ({ mode }) => MODE_LABELS[mode],
    Start: (session) => formatSessionInstant(session, 'startedAt', uses24HourClock),
    End: (session) => formatSessionInstant(session, 'endedAt', uses24HourClock),
    Length: ({ actualSec }) => formatDuration(actualSec),
    Status: describeSessionStatus,
    'Clarity before': ({ preClarity }) => preClarity?.toString(),
    'Clarity after': ({ postClarity }) => postClarity?.toString(),
  };
  return Object.entries(formatters)
    .map(([label, formatField]) => ({
      label,
      before: formatField(before) ?? MISSING_VALUE_TEXT,
      after: formatField(after) ?? MISSING_VALUE_TEXT,
    }))
    .filter((field) => field.before !== field.after);
}

function changesUserInput({ before, after }: ChangedRecord<Session>): boolean {
  return USER_INPUT_FIELDS.some((field) => before[field] !== after[field]);
}

/**
 * Changed notes and ratings come first, then the newest sessions. After a CSV import nearly every
 * session differs from its backup, in fields that a CSV file lacks.
 */
export function sortSessionChanges(
  changes: readonly ChangedRecord<Session>[],
): ChangedRecord<Session>[] {
  return changes
    .map((change) => ({
      change,
      priority: Number(changesUserInput(change)),
      startedAtMs: Date.parse(change.before.startedAt),
    }))
    .sort((left, right) => right.priority - left.priority || right.startedAtMs - left.startedAtMs)
    .map(({ change }) => change);
}
