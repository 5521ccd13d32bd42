import { memo, useState, type ReactElement } from 'react';

import { useValue } from '../../../application/react/hooks';
import type { ImportPreview } from '../../../application/transfer/import/import-sessions';
import { formatDayRange } from '../../../domain/history/format-day';
import { MAX_NOTE_LENGTH, type Session } from '../../../domain/session/session';
import { formatCount } from '../../../domain/text/format-text';
import { formatTotalDuration } from '../../../domain/time/format-duration';
import { getCoveredRange } from '../../../domain/transfer/export/select-sessions';
import {
  formatLineRanges,
  groupSkippedRows,
  type SkippedRowGroup,
} from '../../../domain/transfer/import/skipped-rows';
import { Button } from '../../../ui/inputs/button';
import { Banner } from '../../../ui/layout/banner';
import { Row, ValueRow } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';

const INITIAL_RANGE_COUNT = 12;
const ADDED_RANGE_COUNT = 200;

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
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
