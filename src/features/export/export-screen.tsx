import { useMemo, useState, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useSessions, useValue } from '../../application/react/store-hooks';
import { exportSessions, type ExportFormat } from '../../application/transfer/export-sessions';
import { isLongReport } from '../../domain/export/report';
import { selectSessions } from '../../domain/export/select-sessions';
import type { DayRange } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { Option } from '../../ui/option';
import { OptionList } from '../../ui/option-list';
import { HistoryLoadStatus } from '../history/history-load-status';
import { StackScreen } from '../navigation/stack-screen';
import { useTransferAction } from '../transfer/use-transfer-action';
import { LongReportChoice } from './long-report-choice';
import { RangeSection } from './range-section';

const TITLE = 'Export';
const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'csv', label: 'CSV', detail: 'Every session, for a spreadsheet' },
  { value: 'pdf', label: 'PDF', detail: 'A report to print or share' },
];

export function ExportScreen(): ReactElement {
  const sessions = useSessions();
  if (sessions && sessions.length > 0) return <ExportForm sessions={sessions} />;
  return (
    <StackScreen title={TITLE}>
      {sessions ? (
        <EmptyState
          icon="export"
          title="No sessions yet"
          message="Finish a session, and you can export it here."
        />
      ) : (
        <HistoryLoadStatus />
      )}
    </StackScreen>
  );
}

function ExportForm({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const application = useApplication();
  const { dayStartHour } = useValue('settings');
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [range, setRange] = useState<DayRange>();
  const { runAction, isBusy, errorMessage, clearError } = useTransferAction(
    'export',
    'The file could not be created.',
  );
  const sessionCount = useMemo(
    () => selectSessions(sessions, range, dayStartHour).length,
    [sessions, range, dayStartHour],
  );
  const offersSummary = format === 'pdf' && isLongReport(sessionCount);

  function changeRange(newRange: DayRange | undefined): void {
    clearError();
    setRange(newRange);
  }

  function runExport(hasSessionTable: boolean): Promise<void> {
    return runAction(() => exportSessions(application, { format, range, hasSessionTable }));
  }

  const footer = offersSummary ? (
    <LongReportChoice sessionCount={sessionCount} isBusy={isBusy} onExport={runExport} />
  ) : (
    <Button
      label={`Export ${format.toUpperCase()}`}
      icon="export"
      isBusy={isBusy}
      onPress={() => runExport(true)}
    />
  );

  return (
    <StackScreen title={TITLE} errorMessage={errorMessage} footer={footer}>
      <OptionList label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <RangeSection range={range} sessionCount={sessionCount} onChange={changeRange} />
    </StackScreen>
  );
}
