import { useMemo, useState, type ReactElement } from 'react';

import { useApplication, useSessions, useValue } from '../../../application/react/hooks';
import {
  exportSessions,
  type ExportFormat,
} from '../../../application/transfer/export/export-sessions';
import { get30DayRange } from '../../../domain/history/heatmap';
import type { DayRange } from '../../../domain/history/local-day';
import type { Session } from '../../../domain/session/session';
import { formatCount } from '../../../domain/text/format-text';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import {
  canPrintSessionTable,
  countReportPages,
  isLongReport,
  MAX_PAGE_COUNT,
  OVERVIEW_PAGE_COUNT,
} from '../../../domain/transfer/export/report';
import { selectSessions } from '../../../domain/transfer/export/select-sessions';
import { OptionList, type Option } from '../../../ui/inputs/option-list';
import { SegmentedControl } from '../../../ui/inputs/segmented-control';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { Banner } from '../../../ui/layout/banner';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Section, SectionItem } from '../../../ui/layout/section';
import { useAnnouncement } from '../../../ui/layout/use-announcement';
import { Text } from '../../../ui/theme/text';
import { DateField } from '../../history/date-field';
import { useToday } from '../../history/history-hooks';
import { HistoryLoadScreen } from '../../history/history-states';
import { StackScreen } from '../../navigation/stack-screen';
import { DeliveryButtons } from '../delivery-buttons';
import { useTransferAction } from '../use-transfer-action';

const TITLE = 'Export';
const SAVED_MESSAGE = 'File saved.';
const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'csv', label: 'CSV', detail: 'Every session, for a spreadsheet' },
  { value: 'pdf', label: 'PDF', detail: 'A report to print or share' },
];

export function ExportScreen(): ReactElement {
  const sessions = useSessions();
  if (!sessions) return <HistoryLoadScreen title={TITLE} />;
  if (sessions.length > 0) return <ExportForm sessions={sessions} />;
  return (
    <StackScreen title={TITLE}>
      <EmptyState
        icon="export"
        title="No sessions yet"
        message="Finish a session, and you can export it here."
      />
    </StackScreen>
  );
}

function ExportForm({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const application = useApplication();
  const { dayStartHour } = useValue('settings');
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [range, setRange] = useState<DayRange>();
  const [allowsLongTable, setAllowsLongTable] = useState(false);
  const [result, setResult] = useState<DeliveryResult>();
  const { runAction, isBusy, errorMessage, clearError } = useTransferAction(
    'export',
    'The file could not be created.',
  );
  const sessionCount = useMemo(
    () => selectSessions(sessions, range, dayStartHour).length,
    [sessions, range, dayStartHour],
  );
  const isLongPdf = format === 'pdf' && isLongReport(sessionCount);
  const hasSessionTable = !isLongPdf || (allowsLongTable && canPrintSessionTable(sessionCount));
  useAnnouncement(result === 'saved' ? SAVED_MESSAGE : undefined);

  function changeFormat(newFormat: ExportFormat): void {
    setResult(undefined);
    setFormat(newFormat);
  }

  function changeRange(newRange: DayRange | undefined): void {
    clearError();
    setResult(undefined);
    setRange(newRange);
  }

  function runExport(destination: FileDestination): Promise<void> {
    const options = { format, range, hasSessionTable, destination };
    setResult(undefined);
    return runAction(async () => setResult(await exportSessions(application, options)));
  }

  const footer = (
    <>
      {result === 'saved' && <Banner icon="check" message={SAVED_MESSAGE} />}
      {isLongPdf && (
        <LongReportChoice
          sessionCount={sessionCount}
          hasSessionTable={hasSessionTable}
          onChange={setAllowsLongTable}
        />
      )}
      <DeliveryButtons isBusy={isBusy} onPress={runExport} />
    </>
  );

  return (
    <StackScreen title={TITLE} errorMessage={errorMessage} footer={footer}>
      <OptionList label="Format" options={FORMAT_OPTIONS} value={format} onChange={changeFormat} />
      <RangeSection range={range} sessionCount={sessionCount} onChange={changeRange} />
    </StackScreen>
  );
}

interface LongReportChoiceProps {
  sessionCount: number;
  hasSessionTable: boolean;
  onChange: (hasSessionTable: boolean) => void;
}

function LongReportChoice({
  sessionCount,
  hasSessionTable,
  onChange,
}: LongReportChoiceProps): ReactElement {
  if (!canPrintSessionTable(sessionCount)) {
    return (
      <Text variant="caption" isCentered>
        {`A report holds at most ${MAX_PAGE_COUNT} pages, so this one has only its summary and heatmaps. To list every session, choose fewer dates, or CSV.`}
      </Text>
    );
  }
  return (
    <Section>
      <SwitchRow
        label="List every session"
        detail={`${countReportPages(sessionCount)} pages instead of ${OVERVIEW_PAGE_COUNT}`}
        value={hasSessionTable}
        onChange={onChange}
      />
    </Section>
  );
}

type RangeKind = 'all' | '30-days' | 'custom';

const RANGE_OPTIONS: Option<RangeKind>[] = [
  { value: 'all', label: 'All time' },
  { value: '30-days', label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

interface RangeSectionProps {
  /** Undefined selects the whole history. */
  range: DayRange | undefined;
  sessionCount: number;
  onChange: (range: DayRange | undefined) => void;
}

/** Moving one end of a custom range past the other moves both. */
function RangeSection({ range, sessionCount, onChange }: RangeSectionProps): ReactElement {
  const today = useToday();
  const [kind, setKind] = useState<RangeKind>('all');

  function changeKind(newKind: RangeKind): void {
    if (newKind === kind) return;
    setKind(newKind);
    onChange(newKind === 'all' ? undefined : get30DayRange(today));
  }

  return (
    <Section
      title="Dates"
      footnote={
        sessionCount === 0 ? 'No sessions on these dates' : formatCount(sessionCount, 'session')
      }
    >
      <SectionItem>
        <SegmentedControl
          label="Dates"
          options={RANGE_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      </SectionItem>
      {kind === 'custom' && range && (
        <>
          <DateField
            label="From"
            value={range.firstDay}
            maxDay={today}
            onChange={(firstDay) =>
              onChange({ firstDay, lastDay: Math.max(firstDay, range.lastDay) })
            }
          />
          <DateField
            label="To"
            value={range.lastDay}
            maxDay={today}
            onChange={(lastDay) =>
              onChange({ firstDay: Math.min(range.firstDay, lastDay), lastDay })
            }
          />
        </>
      )}
    </Section>
  );
}
