import { sumDailySeconds } from '../../history/daily-totals';
import { formatDayRange } from '../../history/format-day';
import type { Report } from './report';
import { renderHeatmapPage } from './report-heatmaps';
import { buildReportStyles } from './report-styles';
import { renderSummaryPage } from './report-summary';
import { renderTablePages } from './report-table';

/** Returns a self-contained document with one `section` for each printed page. */
export function renderReportHtml(report: Report): string {
  const dailySeconds = sumDailySeconds(report.sessions, report.dayStartHour);
  const period = formatDayRange(report.range);
  const pageContents = [
    renderSummaryPage(report, dailySeconds),
    renderHeatmapPage(report, dailySeconds),
    ...(report.hasSessionTable ? renderTablePages(report) : []),
  ];
  const pages = pageContents.map(
    (content, pageIndex) => `<section class="page">${content}
      <footer>
        <span>Focus Timer · ${period}</span>
        <span>Page ${pageIndex + 1} of ${pageContents.length}</span>
      </footer>
    </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Practice report, ${period}</title>
        <style>${buildReportStyles(report.paperSize)}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}
