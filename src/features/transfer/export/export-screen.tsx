import { useMemo, useState, type ReactElement } from 'react';

import { useApplication, useSessions, useValue } from '../../../application/react/hooks';
import { useLocale } from '../../../application/react/system';
import {
  exportSessions,
  type ExportFormat,
} from '../../../application/transfer/export/export-sessions';
import type { Session } from '../../../domain/session/session';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import {
  canPrintSessionTable,
  countReportPages,
  isLongReport,
  MAX_PAGE_COUNT,
  OVERVIEW_PAGE_COUNT,
} from '../../../domain/transfer/export/report';
import { resolveRange, selectSessions } from '../../../domain/transfer/export/select-sessions';
import { i18n } from '../../../i18n/i18n';
import { OptionList, type Option } from '../../../ui/inputs/option-list';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { Banner } from '../../../ui/layout/banner';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Section } from '../../../ui/layout/section';
import { useAnnouncement } from '../../../ui/layout/use-announcement';
import { Text } from '../../../ui/theme/text';
import { useToday } from '../../history/history-hooks';
import { HistoryLoadScreen } from '../../history/history-states';
import { StackScreen } from '../../navigation/stack-screen';
import { DeliveryButtons } from '../delivery-buttons';
import { useTransferAction } from '../use-transfer-action';
import { SelectionSection, type ExportSelection } from './selection-section';

function getFormatOptions(): Option<ExportFormat>[] {
  return [
    { value: 'csv', label: i18n.t('CSV'), detail: i18n.t('Every session, for a spreadsheet') },
    { value: 'pdf', label: i18n.t('PDF'), detail: i18n.t('A report to print or share') },
  ];
}

export function ExportScreen(): ReactElement {
  const sessions = useSessions();
  if (!sessions) return <HistoryLoadScreen title={i18n.t('Export')} />;
  if (sessions.length > 0) return <ExportForm sessions={sessions} />;
  return (
    <StackScreen title={i18n.t('Export')}>
      <EmptyState
        icon="export"
        title={i18n.t('No sessions yet')}
        message={i18n.t('Finish a session, and you can export it here.')}
      />
    </StackScreen>
  );
}

function ExportForm({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const application = useApplication();
  const { dayStartHour } = useValue('settings');
  const { firstWeekday } = useLocale();
  const today = useToday();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [selection, setSelection] = useState<ExportSelection>({
    range: 'all',
    filter: { mode: 'all' },
  });
  const [allowsLongTable, setAllowsLongTable] = useState(false);
  const [result, setResult] = useState<DeliveryResult>();
  const { runAction, isBusy, showProgress, progressFraction, errorMessage, clearError } =
    useTransferAction('export', i18n.t('The file could not be created.'));
  const sessionCount = useMemo(() => {
    const range = resolveRange(selection.range, today, firstWeekday);
    return selectSessions(sessions, range, selection.filter, dayStartHour).length;
  }, [sessions, selection, today, firstWeekday, dayStartHour]);
  const isLongPdf = format === 'pdf' && isLongReport(sessionCount);
  const hasSessionTable = !isLongPdf || (allowsLongTable && canPrintSessionTable(sessionCount));
  const savedMessage = result === 'saved' ? i18n.t('File saved.') : undefined;
  useAnnouncement(savedMessage);

  function changeFormat(newFormat: ExportFormat): void {
    setResult(undefined);
    setFormat(newFormat);
  }

  function changeSelection(newSelection: ExportSelection): void {
    clearError();
    setResult(undefined);
    setSelection(newSelection);
  }

  function runExport(destination: FileDestination): Promise<void> {
    const options = {
      ...selection,
      format,
      hasSessionTable,
      destination,
      onProgress: showProgress,
    };
    setResult(undefined);
    return runAction(async () => setResult(await exportSessions(application, options)));
  }

  const footer = (
    <>
      {savedMessage !== undefined && <Banner icon="check" message={savedMessage} />}
      {isLongPdf && (
        <LongReportChoice
          sessionCount={sessionCount}
          hasSessionTable={hasSessionTable}
          onChange={setAllowsLongTable}
        />
      )}
      <DeliveryButtons isBusy={isBusy} progressFraction={progressFraction} onPress={runExport} />
    </>
  );

  return (
    <StackScreen title={i18n.t('Export')} errorMessage={errorMessage} footer={footer}>
      <OptionList
        label={i18n.t('Format')}
        options={getFormatOptions()}
        value={format}
        onChange={changeFormat}
      />
      <SelectionSection
        selection={selection}
        sessionCount={sessionCount}
        onChange={changeSelection}
      />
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
        {i18n.t(
          'A report holds at most {count, plural, one {# page} other {# pages}}, so this one has only its summary and heatmaps. To list every session, choose fewer dates, or CSV.',
          { count: MAX_PAGE_COUNT },
        )}
      </Text>
    );
  }
  return (
    <Section>
      <SwitchRow
        label={i18n.t('List every session')}
        detail={i18n.t(
          '{count, plural, one {# page} other {# pages}} instead of {overviewCount, number}',
          { count: countReportPages(sessionCount), overviewCount: OVERVIEW_PAGE_COUNT },
        )}
        value={hasSessionTable}
        onChange={onChange}
      />
    </Section>
  );
}
