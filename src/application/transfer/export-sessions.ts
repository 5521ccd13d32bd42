import { formatSessionCsv } from '../../domain/export/format-session-csv';
import { renderReportHtml } from '../../domain/export/render-report-html';
import type { Report } from '../../domain/export/report';
import {
  getCoveredRange,
  selectSessions,
  sortOldestFirst,
} from '../../domain/export/select-sessions';
import { formatDay } from '../../domain/history/format-day';
import type { DayRange } from '../../domain/history/local-day';
import { getCurrentStreak } from '../../domain/history/streak';
import { TransferError } from '../../domain/transfer/transfer-error';
import { trackEvent } from '../analytics/track-event';
import type { Core } from '../core';
import { loadHistoryStats } from '../history/history-stats';
import { getToday } from '../history/today';

export type ExportFormat = 'csv' | 'pdf';

interface ExportOptions {
  format: ExportFormat;
  /** Undefined exports the whole history. */
  range?: DayRange;
  /** False leaves a PDF with only its summary and heatmaps. */
  hasSessionTable?: boolean;
}

async function buildReport(
  core: Core,
  content: Pick<Report, 'sessions' | 'range' | 'hasSessionTable'>,
): Promise<Report> {
  const { device, files } = core.services;
  const { dailySeconds, dayStartHour } = await loadHistoryStats(core);
  const { streakHidden } = core.store.getValue('settings');
  const today = getToday(core);
  return {
    ...content,
    today,
    currentStreak: streakHidden ? undefined : getCurrentStreak(dailySeconds, today),
    dayStartHour,
    firstWeekday: device.getFirstWeekday(),
    uses24HourClock: device.uses24HourClock(),
    paperSize: files.getPaperSize(),
  };
}

/** Writes the file and opens the share sheet. */
export async function exportSessions(core: Core, options: ExportOptions): Promise<void> {
  const { store, services } = core;
  const { format, hasSessionTable = true } = options;
  await store.loadHistory();
  const { dayStartHour } = store.getValue('settings');
  const selectedSessions = selectSessions(
    store.getRecords('sessions'),
    options.range,
    dayStartHour,
  );
  if (selectedSessions.length === 0) {
    throw new TransferError(
      'empty-range',
      'There are no sessions on these dates. Choose other dates.',
    );
  }

  const range = options.range ?? getCoveredRange(selectedSessions, dayStartHour);
  const sessions = sortOldestFirst(selectedSessions);
  const dates = `${formatDay(range.firstDay, 'iso')}-to-${formatDay(range.lastDay, 'iso')}`;
  const name = `focus-timer-${dates}.${format}`;
  if (format === 'csv') {
    const bytes = new TextEncoder().encode(formatSessionCsv(sessions));
    await services.files.shareFile({ name, bytes }, 'text/csv');
  } else {
    const report = await buildReport(core, { sessions, range, hasSessionTable });
    await services.files.sharePdf({ name, html: renderReportHtml(report) });
  }
  await trackEvent(core, { name: 'export_done', properties: { format } });
}
