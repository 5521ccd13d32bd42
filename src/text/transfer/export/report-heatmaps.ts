import type { DailySeconds } from '../../../domain/history/daily-totals';
import {
  buildHeatmap,
  get30DayRange,
  get52WeekRange,
  type Heatmap,
  type HeatmapCell,
} from '../../../domain/history/heatmap';
import { DAYS_PER_WEEK, type DayIndex } from '../../../domain/history/local-day';
import { escapeHtml } from '../../../domain/text/format-text';
import type { Report } from '../../../domain/transfer/export/report';
import { i18n } from '../../../i18n/i18n';
import { getBinLabels, getMonthLabels, getWeekdayLabels } from '../../history/describe-heatmap';
import { formatDay, formatDayRange } from '../../time/format-day';
import { formatMinutes } from '../../time/format-duration';

// All sizes are SVG units, which print at about one CSS pixel.
const FIGURE_WIDTH = 700;
const LABEL_ROW_HEIGHT = 18;
const LABEL_BASELINE = 10;
const CALENDAR = { columnWidth: 100, rowHeight: 62, gap: 4, padding: 9 };
const YEAR_GRID = { left: 32, step: 12.85, cellSize: 11 };
const LEGEND_ITEM_WIDTH = 100;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function renderSvg(height: number, elements: string[]): string {
  return `<svg viewBox="-1 0 ${FIGURE_WIDTH} ${height}" font-size="11">${elements.join('')}</svg>`;
}

function renderLabel(x: number, y: number, text: string): string {
  return `<text class="secondary" x="${x}" y="${y + LABEL_BASELINE}">${escapeHtml(text)}</text>`;
}

/** Without `binIndex` the box is an outline, which marks a day before the report's period. */
function renderBox({ x, y, width, height }: Box, binIndex?: number, content = ''): string {
  const style = binIndex === undefined ? 'fill="none" stroke="#E9E5DD"' : `class="bin-${binIndex}"`;
  const rect = `<rect width="${width}" height="${height}" rx="3"/>`;
  return `<g ${style} transform="translate(${x} ${y})">${rect}${content}</g>`;
}

function renderCell(cell: HeatmapCell, firstDay: DayIndex, box: Box, content?: string): string {
  return cell.day < firstDay ? renderBox(box) : renderBox(box, cell.binIndex, content);
}

function renderCalendar(heatmap: Heatmap, firstDay: DayIndex): string {
  const { columnWidth, rowHeight, gap, padding } = CALENDAR;
  const size = { width: columnWidth - gap, height: rowHeight - gap };
  const cells = heatmap.cells.map((cell) => {
    const { day, minutes, weekIndex, weekdayIndex } = cell;
    const box = {
      ...size,
      x: weekdayIndex * columnWidth,
      y: LABEL_ROW_HEIGHT + weekIndex * rowHeight,
    };
    const date = formatDay(day, 'monthAndDay');
    const total = minutes > 0 ? formatMinutes(minutes) : '';
    const content = `
      <text x="${padding}" y="${padding + LABEL_BASELINE}">${date}</text>
      <text x="${padding}" y="${size.height - padding}" font-size="16">${escapeHtml(total)}</text>`;
    return renderCell(cell, firstDay, box, content);
  });
  const labels = getWeekdayLabels(heatmap).map((text, weekdayIndex) =>
    renderLabel(weekdayIndex * columnWidth + padding, 0, text),
  );
  return renderSvg(LABEL_ROW_HEIGHT + heatmap.weekCount * rowHeight, [...labels, ...cells]);
}

function renderYearGrid(heatmap: Heatmap, firstDay: DayIndex): string {
  const { left, step, cellSize } = YEAR_GRID;
  const size = { width: cellSize, height: cellSize };
  const getX = (weekIndex: number): number => left + weekIndex * step;
  const getY = (weekdayIndex: number): number => LABEL_ROW_HEIGHT + weekdayIndex * step;
  return renderSvg(getY(DAYS_PER_WEEK), [
    ...getMonthLabels(heatmap).map(({ weekIndex, text }) =>
      // A label is two columns wide.
      renderLabel(getX(Math.min(weekIndex, heatmap.weekCount - 2)), 0, text),
    ),
    ...getWeekdayLabels(heatmap).map((text, weekdayIndex) =>
      weekdayIndex % 2 === 0 ? renderLabel(0, getY(weekdayIndex), text) : '',
    ),
    ...heatmap.cells.map((cell) =>
      renderCell(cell, firstDay, { ...size, x: getX(cell.weekIndex), y: getY(cell.weekdayIndex) }),
    ),
  ]);
}

function renderLegend(hasEarlierDays: boolean): string {
  const { cellSize } = YEAR_GRID;
  const renderItem = (itemIndex: number, text: string, binIndex?: number): string => {
    const x = itemIndex * LEGEND_ITEM_WIDTH;
    const box = { x, y: 1, width: cellSize, height: cellSize };
    return renderBox(box, binIndex) + renderLabel(x + 1.5 * cellSize, 0, text);
  };
  const items = getBinLabels().map((text, binIndex) => renderItem(binIndex, text, binIndex));
  if (hasEarlierDays) items.push(renderItem(items.length, i18n.t('Before this report’s period')));
  return renderSvg(LABEL_ROW_HEIGHT, items);
}

/** Both heatmaps end on the last day of the report. */
export function renderHeatmapPage(
  { range, firstWeekday }: Report,
  dailySeconds: DailySeconds,
): string {
  const monthRange = get30DayRange(range.lastDay);
  const yearRange = get52WeekRange(range.lastDay, firstWeekday);
  return `
    <h2>${escapeHtml(i18n.t('Consistency'))}</h2>
    <h3>${escapeHtml(i18n.t('30 days'))} <span class="secondary">· ${escapeHtml(formatDayRange(monthRange))}</span></h3>
    ${renderCalendar(buildHeatmap(dailySeconds, monthRange, firstWeekday), range.firstDay)}
    <h3>${escapeHtml(i18n.t('52 weeks'))} <span class="secondary">· ${escapeHtml(formatDayRange(yearRange))}</span></h3>
    ${renderYearGrid(buildHeatmap(dailySeconds, yearRange, firstWeekday), range.firstDay)}
    <h3>${escapeHtml(i18n.t('Completed minutes a day'))}</h3>
    ${renderLegend(yearRange.firstDay < range.firstDay)}`;
}
