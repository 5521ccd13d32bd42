import { memo, useState, type ReactElement } from 'react';

import { useValue } from '../../../application/react/hooks';
import { useLocale } from '../../../application/react/system';
import { getSessionDay } from '../../../domain/history/local-day';
import { MAX_NOTE_LENGTH, type Session } from '../../../domain/session/session';
import { shortenText } from '../../../domain/text/format-text';
import { getCoveredRange } from '../../../domain/transfer/export/select-sessions';
import type { ParsedCsv } from '../../../domain/transfer/import/session-parser';
import {
  formatLineRanges,
  groupSkippedRows,
  type SkippedRowGroup,
} from '../../../domain/transfer/import/skipped-rows';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { formatSessionTime, getSessionTitle } from '../../../text/history/describe-session';
import { formatDay, formatDayRange } from '../../../text/time/format-day';
import { formatDuration, formatTotalDuration } from '../../../text/time/format-duration';
import { describeSkipReason } from '../../../text/transfer/describe-skip-reason';
import { Button } from '../../../ui/inputs/button';
import { Banner } from '../../../ui/layout/banner';
import { Row, ValueRow } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';

const INITIAL_RANGE_COUNT = 12;
const ADDED_RANGE_COUNT = 200;
const NOTE_PREVIEW_LENGTH = 60;

interface ImportSummaryProps {
  fileName: string;
  preview: ParsedCsv;
}

function sumSeconds(sessions: Session[], status: Session['status']): number {
  return sessions
    .filter((session) => session.status === status)
    .reduce((sumSec, { actualSec }) => sumSec + actualSec, 0);
}

// Memoized, because each render reads every row of the file.
export const ImportSummary = memo(function ImportSummary({
  fileName,
  preview,
}: ImportSummaryProps): ReactElement {
  const { dayStartHour } = useValue('settings');
  const { appName, sessions, skippedRows, shortenedNoteCount } = preview;
  const completedSec = sumSeconds(sessions, 'completed');
  const abandonedSec = sumSeconds(sessions, 'abandoned');
  const range = sessions.length > 0 ? getCoveredRange(sessions, dayStartHour) : undefined;
  return (
    <>
      {!range && <Banner message={i18n.t('This file has no new sessions.')} />}
      <Section title={fileName}>
        <ValueRow
          label={i18n.t('Format', {}, { comment: 'The app that wrote a file' })}
          value={
            appName ??
            i18n.t('Other log', {}, { comment: 'The format of a file from an unknown app' })
          }
        />
        {range && (
          <>
            <ValueRow
              label={i18n.t('New sessions')}
              detail={formatDayRange(range)}
              value={formatNumber(sessions.length)}
            />
            <ValueRow label={i18n.t('Completed time')} value={formatTotalDuration(completedSec)} />
          </>
        )}
        {abandonedSec > 0 && (
          <ValueRow
            label={i18n.t('Abandoned time')}
            detail={i18n.t('Not counted in your totals')}
            value={formatTotalDuration(abandonedSec)}
          />
        )}
      </Section>
      {shortenedNoteCount > 0 && (
        <Banner
          message={i18n.t(
            '{count, plural, one {# note} other {# notes}} will be shortened to {limit, number} characters.',
            { count: shortenedNoteCount, limit: MAX_NOTE_LENGTH },
          )}
        />
      )}
      {skippedRows.length > 0 && (
        <Section
          title={i18n.t('{count, plural, one {# row skipped} other {# rows skipped}}', {
            count: skippedRows.length,
          })}
        >
          {groupSkippedRows(skippedRows).map((group) => (
            <SkippedRowsItem key={group.key} group={group} />
          ))}
        </Section>
      )}
    </>
  );
});

function SkippedRowsItem({ group }: { group: SkippedRowGroup }): ReactElement {
  const { rowCount, lineRanges } = group;
  const [visibleCount, setVisibleCount] = useState(INITIAL_RANGE_COUNT);
  const hasMore = lineRanges.length > visibleCount;
  const lines = formatLineRanges(lineRanges.slice(0, visibleCount)) + (hasMore ? ', …' : '');
  return (
    <>
      <Row
        label={describeSkipReason(group)}
        detail={i18n.t('{count, plural, one {Line {lines}} other {Lines {lines}}}', {
          count: rowCount,
          lines,
        })}
      />
      {hasMore && (
        <Button
          label={i18n.t('Show more lines')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ADDED_RANGE_COUNT)}
        />
      )}
    </>
  );
}

interface FirstSessionsProps {
  sessions: Session[];
  maxCount: number;
}

/** The first rows of a mapped file, as they will be stored. */
export function FirstSessions({ sessions, maxCount }: FirstSessionsProps): ReactElement | null {
  const { uses24HourClock } = useLocale();
  const firstSessions = sessions.slice(0, maxCount);
  if (firstSessions.length === 0) return null;

  function describeSession(session: Session): string {
    const date = formatDay(getSessionDay(session, 0), 'date');
    const start = `${date} · ${formatSessionTime(session, 'startedAt', uses24HourClock)}`;
    return session.note === ''
      ? start
      : `${start}\n${shortenText(session.note, NOTE_PREVIEW_LENGTH)}`;
  }

  return (
    <Section
      title={firstSessions.length === 1 ? i18n.t('First session') : i18n.t('First sessions')}
    >
      {firstSessions.map((session) => (
        <ValueRow
          key={session.id}
          label={getSessionTitle(session)}
          detail={describeSession(session)}
          value={formatDuration(session.actualSec)}
        />
      ))}
    </Section>
  );
}
