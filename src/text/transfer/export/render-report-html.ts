import { sumDailySeconds } from '../../../domain/history/daily-totals';
import { escapeHtml } from '../../../domain/text/format-text';
import type { PaperSize, Report } from '../../../domain/transfer/export/report';
import { i18n } from '../../../i18n/i18n';
import { formatDayRange } from '../../time/format-day';
import { renderHeatmapPage } from './report-heatmaps';
import { renderSummaryPage } from './report-summary';
import { renderTablePages } from './report-table';

// Android's WebView prints 4/3 CSS pixels to a point, and WebKit as few as 1.25. A page of the
// smaller height fits on both, and what is left over is its bottom margin.
const MIN_PIXELS_PER_POINT = 1.25;
const ROUNDING_MARGIN_PX = 4;

/** The margins are padding, because iOS and Android read `@page` margins differently. */
function buildReportStyles({ widthPt, heightPt }: PaperSize): string {
  const pageHeightPx = Math.floor(heightPt * MIN_PIXELS_PER_POINT) - ROUNDING_MARGIN_PX;
  // eslint-disable-next-line translation/no-literal-text -- CSS
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { color: #1E2630; background: #FFFFFF; font: 13px/1.4 system-ui, sans-serif; }
    h1 { font-size: 38px; font-weight: 300; }
    h2 { font-size: 20px; font-weight: 400; }
    h3 { margin: 44px 0 10px; font-size: 14px; font-weight: 600; }
    .page { position: relative; width: ${widthPt}pt; height: ${pageHeightPx}px; padding: 56px 60px 0; overflow: hidden; }
    /* Containment cuts the memory that a WebView needs for each page. */
    .page { contain: strict; }
    .page + .page { page-break-before: always; }
    footer { position: absolute; right: 60px; bottom: 0; left: 60px; }
    header, footer { display: flex; align-items: baseline; justify-content: space-between; font-size: 11px; }
    header p, footer, th, .secondary { color: #56606C; font-weight: 400; }
    .subtitle { overflow: hidden; font-size: 17px; text-overflow: ellipsis; white-space: nowrap; }
    .definitions { margin-top: 40px; font-size: 11px; }

    .figures { display: grid; grid-template-columns: repeat(3, 1fr); margin-top: 36px; border-bottom: 1px solid #DDD8CE; }
    .figure { padding: 20px 20px 20px 0; border-top: 1px solid #DDD8CE; }
    .figure:nth-child(4):last-child { grid-column: span 3; }
    .figure b { display: block; color: #146B68; font-size: 28px; font-weight: 300; white-space: nowrap; }

    table { width: 100%; border-spacing: 0; table-layout: fixed; font-variant-numeric: tabular-nums; }
    th, td { height: 36px; padding: 0; border-bottom: 1px solid #E9E5DD; text-align: left; white-space: nowrap; }
    th { height: 30px; border-color: #56606C; font-size: 11px; }
    .number { text-align: right; }
    /* Arabic digits would swap sides around the arrow. */
    .clarity { unicode-bidi: bidi-override; }
    .bar { height: 8px; border-radius: 4px; background: currentColor; }
    .focus { color: #A34A1C; } .meditate { color: #5F4DA8; } .breathe { color: #146B68; }
    /* Each column fits its text in any language, and the notes take the remaining width. */
    .sessions { margin-top: 4px; table-layout: auto; font-size: 11px; }
    .sessions td { height: 23px; }
    .sessions th, .sessions td { padding-right: 12px; }
    .sessions td:last-child { width: 100%; max-width: 0; padding-right: 0; }
    .sessions .label { width: 92px; padding-right: 0; }
    .note, .label { height: 20px; line-height: 20px; overflow: hidden; text-align: left; text-overflow: ellipsis; }
    .label { padding-right: 8px; }
    .labels { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 6px 40px; }
    .labels p { display: flex; justify-content: space-between; line-height: 20px; white-space: nowrap; }
    .labels .bar { height: 3px; color: #146B68; }

    svg { display: block; width: 100%; }
    svg text { fill: currentColor; }
    .bin-0 { fill: #E9E5DD; color: #56606C; } .bin-1 { fill: #8CC7BD; } .bin-2 { fill: #4A9E95; }
    .bin-3 { fill: #1F706B; color: #FFFFFF; } .bin-4 { fill: #0C4241; color: #FFFFFF; }
  `;
}

function renderFooter(period: string, pageNumber: number, pageCount: number): string {
  const pageText = i18n.t('Page {pageNumber, number} of {pageCount, number}', {
    pageNumber,
    pageCount,
  });
  return `<footer>
    <span>${escapeHtml(i18n.t('Focus Timer', {}, { comment: 'The name of this app' }))} · ${escapeHtml(period)}</span>
    <span>${escapeHtml(pageText)}</span>
  </footer>`;
}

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
      ${renderFooter(period, pageIndex + 1, pageContents.length)}
    </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${escapeHtml(i18n.t('Practice report, {period}', { period }))}</title>
        <style>${buildReportStyles(report.paperSize)}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}
