import type { DailySeconds } from '../../../domain/history/daily-totals';
import { formatDay, formatDayRange } from '../../../domain/history/format-day';
import { NO_LABEL, sumSessionsByLabel } from '../../../domain/history/labels';
import { getSessionDay } from '../../../domain/history/local-day';
import {
  sumSessions,
  sumSessionsByMode,
  type SessionTotals,
} from '../../../domain/history/session-totals';
import { getLongestStreak } from '../../../domain/history/streak';
import { MODES, type Mode, type Session } from '../../../domain/session/session';
import { escapeHtml, formatCount, shortenText } from '../../../domain/text/format-text';
import { formatDuration, formatTotalDuration } from '../../../domain/time/format-duration';
import {
  canPrintSessionTable,
  MAX_PAGE_COUNT,
  ROWS_PER_PAGE,
  type Report,
} from '../../../domain/transfer/export/report';
import { TransferError } from '../../../domain/transfer/transfer-error';
import { formatClarityShift, formatSessionTime } from '../../history/describe-session';
import { getModeLabel } from '../../session/session-labels';

function formatAverageShift({ averageClarityShift }: SessionTotals): string {
  return averageClarityShift === undefined ? '–' : formatClarityShift(averageClarityShift);
}

function renderFigure(value: string, label: string): string {
  return `<div class="figure"><b>${value}</b><span class="secondary">${label}</span></div>`;
}

function renderStreaks({ currentStreak, today }: Report, dailySeconds: DailySeconds): string {
  if (currentStreak === undefined) return '';
  const longestStreakText = formatCount(getLongestStreak(dailySeconds), 'day');
  return (
    renderFigure(longestStreakText, 'Longest streak in this period') +
    renderFigure(formatCount(currentStreak, 'day'), `Streak on ${formatDay(today, 'date')}`)
  );
}

function renderModeRow(mode: Mode, totals: SessionTotals, allModesSec: number): string {
  const sharePercent = allModesSec > 0 ? (totals.completedSec / allModesSec) * 100 : 0;
  return `<tr>
    <td>${getModeLabel(mode)}</td>
    <td><div class="bar ${mode}" style="width: ${sharePercent.toFixed(1)}%"></div></td>
    <td class="number">${formatTotalDuration(totals.completedSec)}</td>
    <td class="number">${totals.completedCount.toLocaleString('en-US')}</td>
    <td class="number">${formatAverageShift(totals)}</td>
  </tr>`;
}

// With the time that has no label, they fill the two columns of the summary page.
const MAX_LABEL_ENTRY_COUNT = 15;

/** The smallest totals that do not fit share one entry. Empty when no completed session has a label. */
function listLabelEntries(
  sessions: readonly Session[],
): { label?: string; completedSec: number }[] {
  const totals = sumSessionsByLabel(sessions);
  const labeledTotals = totals.filter(({ label }) => label !== undefined);
  if (labeledTotals.length === 0) return [];
  if (labeledTotals.length <= MAX_LABEL_ENTRY_COUNT) return totals;
  const otherTotals = labeledTotals.slice(MAX_LABEL_ENTRY_COUNT - 1);
  return [
    ...labeledTotals.slice(0, MAX_LABEL_ENTRY_COUNT - 1),
    {
      label: formatCount(otherTotals.length, 'other label'),
      completedSec: otherTotals.reduce((totalSec, { completedSec }) => totalSec + completedSec, 0),
    },
    ...totals.slice(labeledTotals.length),
  ];
}

function renderLabelTotals(sessions: readonly Session[], totalSec: number): string {
  const entries = listLabelEntries(sessions).map(
    ({ label = 'No label', completedSec }) => `<div>
      <p><span class="label" dir="auto">${escapeHtml(label)}</span><span>${formatTotalDuration(completedSec)}</span></p>
      <div class="bar" style="width: ${((completedSec / totalSec) * 100).toFixed(1)}%"></div>
    </div>`,
  );
  if (entries.length === 0) return '';
  return `<h3>By label</h3><div class="labels">${entries.join('')}</div>`;
}

/** Returns "Jun 8, 2026 – Jun 14, 2026 · Focus · Thesis". */
function describeSelection({ range, filter: { mode, label } = { mode: 'all' } }: Report): string {
  const parts = [formatDayRange(range)];
  if (mode !== 'all') parts.push(getModeLabel(mode));
  if (label !== undefined) parts.push(label === NO_LABEL ? 'No label' : label);
  return parts.join(' · ');
}

export function renderSummaryPage(report: Report, dailySeconds: DailySeconds): string {
  const { sessions, range } = report;
  const totals = sumSessions(sessions);
  const modeTotals = sumSessionsByMode(sessions);
  const periodLength = formatCount(range.lastDay - range.firstDay + 1, 'day');
  return `
    <h1>Practice report</h1>
    <p class="subtitle secondary">${escapeHtml(describeSelection(report))}</p>
    <div class="figures">
      ${renderFigure(formatTotalDuration(totals.completedSec), 'Practice time')}
      ${renderFigure(totals.completedCount.toLocaleString('en-US'), `Completed, of ${formatCount(sessions.length, 'session')}`)}
      ${renderFigure(formatAverageShift(totals), 'Average clarity shift')}
      ${renderFigure(formatCount(dailySeconds.size, 'day'), `Practiced, of ${periodLength}`)}
      ${renderStreaks(report, dailySeconds)}
    </div>
    <h3>By mode</h3>
    <table>
      <tr>
        <th style="width: 14%">Mode</th><th style="width: 38%">Share of time</th>
        <th class="number">Time</th><th class="number">Sessions</th><th class="number">Clarity shift</th>
      </tr>
      ${MODES.map((mode) => renderModeRow(mode, modeTotals[mode], totals.completedSec)).join('')}
    </table>
    ${renderLabelTotals(sessions, totals.completedSec)}
    <p class="definitions secondary">
      Totals count completed sessions, without pauses or breaks. Clarity is self-rated from 1 to 10
      before and after a session, and the shift is the difference. Both ratings exist for
      ${formatCount(totals.clarityShiftCount, 'session')}.
    </p>`;
}

// More than the column shows. The style sheet cuts the line at the column's edge.
const MAX_PRINTED_NOTE_LENGTH = 100;

function renderHeaderRow(hasLabels: boolean): string {
  return `<tr>
    <th style="width: 116px">Date</th>
    <th style="width: 58px" class="number">Start</th>
    <th style="width: 70px" class="spaced">Mode</th>
    <th style="width: 70px" class="number">Length</th>
    <th style="width: 92px" class="spaced">Status</th>
    <th style="width: 62px">Clarity</th>
    ${hasLabels ? '<th style="width: 104px">Label</th>' : ''}
    <th>Note</th>
  </tr>`;
}

function formatClarity({ preClarity, postClarity }: Session): string {
  if (preClarity === undefined) return postClarity === undefined ? '' : `${postClarity} after`;
  return postClarity === undefined ? `${preClarity} before` : `${preClarity} → ${postClarity}`;
}

function renderRow(session: Session, hasLabels: boolean, uses24HourClock: boolean): string {
  // Beside a time of day, the date is that of the calendar, whatever hour the user's day starts.
  const calendarDay = getSessionDay(session, 0);
  const note = shortenText(session.note.replace(/\s+/g, ' '), MAX_PRINTED_NOTE_LENGTH);
  const cells = [
    `<td>${formatDay(calendarDay, 'full')}</td>`,
    `<td class="number">${formatSessionTime(session, 'startedAt', uses24HourClock)}</td>`,
    `<td class="spaced ${session.mode}">${getModeLabel(session.mode)}</td>`,
    `<td class="number">${formatDuration(session.actualSec)}</td>`,
    `<td class="spaced">${session.status === 'completed' ? 'Completed' : 'Abandoned'}</td>`,
    `<td>${formatClarity(session)}</td>`,
    hasLabels
      ? `<td><div class="label" dir="auto">${escapeHtml(session.label ?? '')}</div></td>`
      : '',
    `<td><div class="note" dir="auto">${escapeHtml(note)}</div></td>`,
  ];
  return `<tr>${cells.join('')}</tr>`;
}

export function renderTablePages({ sessions, uses24HourClock }: Report): string[] {
  if (!canPrintSessionTable(sessions.length)) {
    throw new TransferError({ code: 'too-many-pages', limit: MAX_PAGE_COUNT });
  }
  const hasLabels = sessions.some(({ label }) => label !== undefined);
  const pages: string[] = [];
  for (let rowIndex = 0; rowIndex < sessions.length; rowIndex += ROWS_PER_PAGE) {
    const rows = sessions
      .slice(rowIndex, rowIndex + ROWS_PER_PAGE)
      .map((session) => renderRow(session, hasLabels, uses24HourClock));
    pages.push(`
      <header>
        <h2>Sessions</h2>
        <p>Notes are shortened to one line. The CSV export holds them whole.</p>
      </header>
      <table class="sessions"><thead>${renderHeaderRow(hasLabels)}</thead><tbody>${rows.join('')}</tbody></table>`);
  }
  return pages;
}
