import { getDayIndex } from '../../domain/history/local-day';
import { areEditsEqual } from '../../domain/history/session-edit';
import type { Session } from '../../domain/session/session';
import type { ChangedRecord } from '../../domain/transfer/backup/plan-restore';
import { formatCommaList, formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { describeSessionStatus, formatSessionTime } from '../history/describe-session';
import { getModeLabel } from '../session/session-labels';
import { formatDay } from '../time/format-day';
import { formatDuration } from '../time/format-duration';

/** The fields with no line of their own in the preview. Every other field needs a formatter. */
type UnlistedFieldName =
  'id' | 'presetId' | 'mixId' | 'utcOffsetMin' | 'plannedSec' | 'original' | 'device' | 'updatedAt';

type FieldFormatter = [label: string, formatField: (session: Session) => string | undefined];

export interface FieldDifference extends ChangedRecord<string> {
  label: string;
}

function formatClarity(clarity: number | undefined): string | undefined {
  return clarity === undefined ? undefined : formatNumber(clarity);
}

export function formatSessionInstant(
  session: Session,
  field: 'startedAt' | 'endedAt',
  uses24HourClock: boolean,
): string {
  const day = getDayIndex(Date.parse(session[field]), session.utcOffsetMin, 0);
  return formatCommaList([
    formatDay(day, 'date'),
    formatSessionTime(session, field, uses24HourClock),
  ]);
}

/** Returns an empty list when the copies differ only in unlisted fields. */
export function listSessionDifferences(
  { before, after }: ChangedRecord<Session>,
  uses24HourClock: boolean,
): FieldDifference[] {
  const formatters: Record<Exclude<keyof Session, UnlistedFieldName>, FieldFormatter> = {
    note: [i18n.t('Note'), ({ note }) => (note === '' ? undefined : i18n.t('“{note}”', { note }))],
    label: [i18n.t('Label'), ({ label }) => label],
    mode: [i18n.t('Mode'), ({ mode }) => getModeLabel(mode)],
    startedAt: [
      i18n.t('Start (time)', {}, { message: 'Start' }),
      (session) => formatSessionInstant(session, 'startedAt', uses24HourClock),
    ],
    endedAt: [
      i18n.t('End (time)', {}, { message: 'End' }),
      (session) => formatSessionInstant(session, 'endedAt', uses24HourClock),
    ],
    actualSec: [i18n.t('Length'), ({ actualSec }) => formatDuration(actualSec)],
    status: [i18n.t('Status'), describeSessionStatus],
    preClarity: [i18n.t('Clarity before'), ({ preClarity }) => formatClarity(preClarity)],
    postClarity: [i18n.t('Clarity after'), ({ postClarity }) => formatClarity(postClarity)],
  };
  return Object.values(formatters)
    .map(([label, formatField]) => ({
      label,
      before: formatField(before) ?? i18n.t('None'),
      after: formatField(after) ?? i18n.t('None'),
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
