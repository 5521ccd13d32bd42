import { memo, useState, type ReactElement } from 'react';

import { useValue } from '../../../application/react/hooks';
import { useLocale } from '../../../application/react/system';
import { formatDay, formatDayRange } from '../../../domain/history/format-day';
import { getSessionDay } from '../../../domain/history/local-day';
import { MAX_NOTE_LENGTH, type Session } from '../../../domain/session/session';
import { formatCount, shortenText } from '../../../domain/text/format-text';
import { formatDuration, formatTotalDuration } from '../../../domain/time/format-duration';
import { getCoveredRange } from '../../../domain/transfer/export/select-sessions';
import type { ParsedCsv } from '../../../domain/transfer/import/session-parser';
import {
  formatLineRanges,
  groupSkippedRows,
  type SkippedRowGroup,
} from '../../../domain/transfer/import/skipped-rows';
import { formatSessionTime } from '../../../text/history/describe-session';
import { getModeLabel } from '../../../text/session/session-labels';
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
      {!range && <Banner message="This file has no new sessions." />}
      <Section title={fileName}>
        <ValueRow label="Format" value={appName} />
        {range && (
          <>
            <ValueRow
              label="New sessions"
              detail={formatDayRange(range)}
              value={sessions.length.toLocaleString('en-US')}
            />
            <ValueRow label="Completed time" value={formatTotalDuration(completedSec)} />
          </>
        )}
        {abandonedSec > 0 && (
          <ValueRow
            label="Abandoned time"
            detail="Not counted in your totals"
            value={formatTotalDuration(abandonedSec)}
          />
        )}
      </Section>
      {shortenedNoteCount > 0 && (
        <Banner
          message={`${formatCount(shortenedNoteCount, 'note')} will be shortened to ${MAX_NOTE_LENGTH} characters.`}
        />
      )}
      {skippedRows.length > 0 && (
        <Section title={`${formatCount(skippedRows.length, 'row')} skipped`}>
          {groupSkippedRows(skippedRows).map((group) => (
            <SkippedRowsItem key={group.reason} {...group} />
          ))}
        </Section>
      )}
    </>
  );
});

function SkippedRowsItem({ reason, rowCount, lineRanges }: SkippedRowGroup): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_RANGE_COUNT);
  const hasMore = lineRanges.length > visibleCount;
  const lines = formatLineRanges(lineRanges.slice(0, visibleCount));
  return (
    <>
      <Row
        label={reason}
        detail={`${rowCount === 1 ? 'Line' : 'Lines'} ${lines}${hasMore ? ', …' : ''}`}
      />
      {hasMore && (
        <Button
          label="Show more lines"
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
    <Section title={firstSessions.length === 1 ? 'First session' : 'First sessions'}>
      {firstSessions.map((session) => (
        <ValueRow
          key={session.id}
          label={session.label ?? getModeLabel(session.mode)}
          detail={describeSession(session)}
          value={formatDuration(session.actualSec)}
        />
      ))}
    </Section>
  );
}
