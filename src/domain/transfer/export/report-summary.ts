import type { DailySeconds } from '../../history/daily-totals';
import { formatDay, formatDayRange } from '../../history/format-day';
import {
  formatClarityShift,
  sumSessions,
  sumSessionsByMode,
  type SessionTotals,
} from '../../history/session-totals';
import { getLongestStreak } from '../../history/streak';
import { MODE_LABELS, MODES, type Mode } from '../../session/mode';
import { formatCount } from '../../text/format-text';
import { formatTotalDuration } from '../../time/format-duration';
import type { Report } from './report';

function formatAverageShift({ averageClarityShift }: SessionTotals): string {
  return averageClarityShift === undefined ? '–' : formatClarityShift(averageClarityShift);
}

function renderFigure(value: string, label: string): string {
  return `<div class="figure"><b>${value}</b><span class="secondary">${label}</span></div>`;
}

function renderStreaks({ currentStreak, today }: Report, dailySeconds: DailySeconds): string {
  if (currentStreak === undefined) return '';
  return (
    renderFigure(
      formatCount(getLongestStreak(dailySeconds), 'day'),
      'Longest streak in this period',
    ) + renderFigure(formatCount(currentStreak, 'day'), `Streak on ${formatDay(today, 'date')}`)
  );
}

function renderModeRow(mode: Mode, totals: SessionTotals, allModesSec: number): string {
  const sharePercent = allModesSec > 0 ? (totals.completedSec / allModesSec) * 100 : 0;
  return `<tr>
    <td>${MODE_LABELS[mode]}</td>
    <td><div class="bar ${mode}" style="width: ${sharePercent.toFixed(1)}%"></div></td>
    <td class="number">${formatTotalDuration(totals.completedSec)}</td>
    <td class="number">${totals.completedCount.toLocaleString('en-US')}</td>
    <td class="number">${formatAverageShift(totals)}</td>
  </tr>`;
}

export function renderSummaryPage(report: Report, dailySeconds: DailySeconds): string {
  const { sessions, range } = report;
  const totals = sumSessions(sessions);
  const modeTotals = sumSessionsByMode(sessions);
  const periodLength = formatCount(range.lastDay - range.firstDay + 1, 'day');
  return `
    <h1>Practice report</h1>
    <p class="subtitle secondary">${formatDayRange(range)}</p>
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
    <p class="definitions secondary">
      Totals count completed sessions, without pauses or breaks. Clarity is self-rated from 1 to 10
      before and after a session, and the shift is the difference. Both ratings exist for
      ${formatCount(totals.clarityShiftCount, 'session')}.
    </p>`;
}
