import { formatDay } from '../../../domain/history/format-day';
import type { DayRange } from '../../../domain/history/local-day';
import { getCurrentStreak } from '../../../domain/history/streak';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import { formatSessionCsv } from '../../../domain/transfer/export/format-session-csv';
import { renderReportHtml } from '../../../domain/transfer/export/render-report-html';
import type { Report } from '../../../domain/transfer/export/report';
import {
  getCoveredRange,
  selectSessions,
  sortOldestFirst,
} from '../../../domain/transfer/export/select-sessions';
import { TransferError } from '../../../domain/transfer/transfer-error';
import type { Files, HtmlDocument, NamedFile } from '../../../services/files';
import { trackEvent } from '../../analytics/track-event';
import type { Core } from '../../core';
import { loadHistoryStats } from '../../history/history-stats';
import { getToday } from '../../history/today';

const CSV_MIME_TYPE = 'text/csv';

export type ExportFormat = 'csv' | 'pdf';

interface ExportOptions {
  format: ExportFormat;
  /** Undefined exports the whole history. */
  range?: DayRange;
  /** False leaves a PDF with only its summary and heatmaps. */
  hasSessionTable?: boolean;
  destination?: FileDestination;
}

async function buildReport(
  core: Core,
  content: Pick<Report, 'sessions' | 'range' | 'hasSessionTable'>,
): Promise<Report> {
  const { device, files } = core.services;
  const { dailySeconds, dayStartHour } = await loadHistoryStats(core);
  const { streakHidden } = core.storage.getValue('settings');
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

function deliverCsv(
  files: Files,
  file: NamedFile,
  destination: FileDestination,
): Promise<DeliveryResult> {
  return destination === 'share'
    ? files.shareFile(file, CSV_MIME_TYPE)
    : files.saveFile(file, CSV_MIME_TYPE);
}

function deliverPdf(
  files: Files,
  document: HtmlDocument,
  destination: FileDestination,
): Promise<DeliveryResult> {
  return destination === 'share' ? files.sharePdf(document) : files.savePdf(document);
}

/** Writes the file and opens the share sheet or the save dialog. */
export async function exportSessions(core: Core, options: ExportOptions): Promise<DeliveryResult> {
  const { storage, services } = core;
  const { format, hasSessionTable = true, destination = 'share' } = options;
  await storage.loadHistory();
  const { dayStartHour } = storage.getValue('settings');
  const selectedSessions = selectSessions(
    storage.getRecords('sessions'),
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
  let result: DeliveryResult;
  if (format === 'csv') {
    const bytes = new TextEncoder().encode(formatSessionCsv(sessions));
    result = await deliverCsv(services.files, { name, bytes }, destination);
  } else {
    const report = await buildReport(core, { sessions, range, hasSessionTable });
    result = await deliverPdf(
      services.files,
      { name, html: renderReportHtml(report) },
      destination,
    );
  }
  if (result !== 'cancelled') {
    await trackEvent(core, { name: 'export_done', properties: { format } });
  }
  return result;
}
