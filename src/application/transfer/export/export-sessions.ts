import type { HistoryFilter } from '../../../domain/history/labels';
import { getCurrentStreak } from '../../../domain/history/streak';
import type { DeliveryResult, FileDestination } from '../../../domain/transfer/delivery';
import { encodeSessionCsv } from '../../../domain/transfer/export/format-session-csv';
import type { Report } from '../../../domain/transfer/export/report';
import {
  getCoveredRange,
  resolveRange,
  selectSessions,
  sortOldestFirst,
  type ExportRange,
} from '../../../domain/transfer/export/select-sessions';
import { TransferError } from '../../../domain/transfer/transfer-error';
import { formatDay } from '../../../text/time/format-day';
import { renderReportHtml } from '../../../text/transfer/export/render-report-html';
import { trackEvent } from '../../analytics/event-sender';
import type { Core } from '../../core';
import { getToday } from '../../history/today';
import { deliverFile, deliverPdf } from '../files';
import { createStepRunner, type ProgressListener } from '../progress';

const CSV_MIME_TYPE = 'text/csv';

export type ExportFormat = 'csv' | 'pdf';

interface ExportOptions {
  format: ExportFormat;
  /** The default is `all`. */
  range?: ExportRange;
  filter?: HistoryFilter;
  /** False leaves a PDF with only its summary and heatmaps. */
  hasSessionTable?: boolean;
  destination?: FileDestination;
  onProgress?: ProgressListener;
}

function buildReport(
  core: Core,
  content: Pick<Report, 'sessions' | 'range' | 'filter' | 'hasSessionTable'>,
): Report {
  const { device, files } = core.services;
  const { streakHidden, dayStartHour } = core.storage.getValue('settings');
  const today = getToday(core);
  return {
    ...content,
    today,
    currentStreak: streakHidden ? undefined : getCurrentStreak(core.getDailySeconds(), today),
    dayStartHour,
    firstWeekday: device.getFirstWeekday(),
    uses24HourClock: device.uses24HourClock(),
    paperSize: files.getPaperSize(),
  };
}

/** Writes the file and opens the share sheet or the save dialog. */
export async function exportSessions(core: Core, options: ExportOptions): Promise<DeliveryResult> {
  const { storage, services } = core;
  const {
    format,
    filter = { mode: 'all' },
    hasSessionTable = true,
    destination = 'share',
  } = options;
  await storage.loadHistory();
  const { dayStartHour } = storage.getValue('settings');
  const storedSessions = storage.getRecords('sessions');
  const firstWeekday = services.device.getFirstWeekday();
  const selectedRange = resolveRange(options.range ?? 'all', getToday(core), firstWeekday);
  const selectedSessions = selectSessions(storedSessions, selectedRange, filter, dayStartHour);
  if (selectedSessions.length === 0) {
    const isFiltered = filter.mode !== 'all' || filter.label !== undefined;
    throw new TransferError({ code: 'empty-range', isFiltered });
  }

  const range = selectedRange ?? getCoveredRange(selectedSessions, dayStartHour);
  const runStep = createStepRunner(core, options.onProgress);
  const sessions = await runStep(0, 0.2, sortOldestFirst(selectedSessions));
  const dates = `${formatDay(range.firstDay, 'iso')}-to-${formatDay(range.lastDay, 'iso')}`;
  const name = `focus-timer-${dates}.${format}`;
  let result: DeliveryResult;
  if (format === 'csv') {
    const bytes = await runStep(0.2, 1, encodeSessionCsv(sessions));
    result = await deliverFile(core, { name, bytes }, CSV_MIME_TYPE, destination);
  } else {
    const html = renderReportHtml(buildReport(core, { sessions, range, filter, hasSessionTable }));
    result = await deliverPdf(core, { name, html }, destination);
  }
  if (result !== 'cancelled') {
    await trackEvent(core, { name: 'export_done', properties: { format } });
  }
  return result;
}
