import type { DailySeconds } from '../../../domain/history/daily-totals';
import { limitLabelTotals, NO_LABEL, sumSessionsByLabel } from '../../../domain/history/labels';
import {
  sumSessions,
  sumSessionsByMode,
  type SessionTotals,
} from '../../../domain/history/session-totals';
import { getLongestStreak } from '../../../domain/history/streak';
import { MODES, type Mode, type Session } from '../../../domain/session/session';
import { escapeHtml } from '../../../domain/text/format-text';
import type { Report } from '../../../domain/transfer/export/report';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { formatClarityShift } from '../../history/describe-session';
import { formatDayCount } from '../../history/describe-totals';
import { getModeLabel } from '../../session/session-labels';
import { formatDay, formatDayRange } from '../../time/format-day';
import { formatTotalDuration } from '../../time/format-duration';

function formatAverageShift({ averageClarityShift }: SessionTotals): string {
  return averageClarityShift === undefined ? '–' : formatClarityShift(averageClarityShift);
}

function renderFigure(value: string, label: string): string {
  return `<div class="figure"><b>${escapeHtml(value)}</b><span class="secondary">${escapeHtml(label)}</span></div>`;
}

function renderStreaks({ currentStreak, today }: Report, dailySeconds: DailySeconds): string {
  if (currentStreak === undefined) return '';
  const longestStreakText = formatDayCount(getLongestStreak(dailySeconds));
  const date = formatDay(today, 'date');
  return (
    renderFigure(longestStreakText, i18n.t('Longest streak in this period')) +
    renderFigure(formatDayCount(currentStreak), i18n.t('Streak on {date}', { date }))
  );
}

function renderModeRow(mode: Mode, totals: SessionTotals, allModesSec: number): string {
  const sharePercent = allModesSec > 0 ? (totals.completedSec / allModesSec) * 100 : 0;
  return `<tr>
    <td>${escapeHtml(getModeLabel(mode))}</td>
    <td><div class="bar ${mode}" style="width: ${sharePercent.toFixed(1)}%"></div></td>
    <td class="number">${escapeHtml(formatTotalDuration(totals.completedSec))}</td>
    <td class="number">${formatNumber(totals.completedCount)}</td>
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
  const { listedTotals, others } = limitLabelTotals(labeledTotals, MAX_LABEL_ENTRY_COUNT);
  if (!others) return totals;
  const { count, completedSec } = others;
  const label = i18n.t('{count, plural, one {# other label} other {# other labels}}', { count });
  return [...listedTotals, { label, completedSec }, ...totals.slice(labeledTotals.length)];
}

function renderLabelTotals(sessions: readonly Session[], totalSec: number): string {
  const entries = listLabelEntries(sessions).map(
    ({ label = i18n.t('No label'), completedSec }) => `<div>
      <p><span class="label" dir="auto">${escapeHtml(label)}</span><span>${escapeHtml(formatTotalDuration(completedSec))}</span></p>
      <div class="bar" style="width: ${((completedSec / totalSec) * 100).toFixed(1)}%"></div>
    </div>`,
  );
  if (entries.length === 0) return '';
  return `<h3>${escapeHtml(i18n.t('By label'))}</h3><div class="labels">${entries.join('')}</div>`;
}

/** Returns "Jun 8, 2026 – Jun 14, 2026 · Focus · Thesis". */
function describeSelection({ range, filter: { mode, label } = { mode: 'all' } }: Report): string {
  const parts = [formatDayRange(range)];
  if (mode !== 'all') parts.push(getModeLabel(mode));
  if (label !== undefined) parts.push(label === NO_LABEL ? i18n.t('No label') : label);
  return parts.join(' · ');
}

function renderFigures(report: Report, totals: SessionTotals, dailySeconds: DailySeconds): string {
  const { sessions, range } = report;
  const completedLabel = i18n.t(
    'Completed, of {count, plural, one {# session} other {# sessions}}',
    { count: sessions.length },
    { comment: 'Under the number of completed sessions' },
  );
  const practicedLabel = i18n.t(
    'Practiced, of {count, plural, one {# day} other {# days}}',
    { count: range.lastDay - range.firstDay + 1 },
    { comment: 'Under the number of days with a session' },
  );
  return `<div class="figures">
    ${renderFigure(formatTotalDuration(totals.completedSec), i18n.t('Practice time'))}
    ${renderFigure(formatNumber(totals.completedCount), completedLabel)}
    ${renderFigure(formatAverageShift(totals), i18n.t('Average clarity shift'))}
    ${renderFigure(formatDayCount(dailySeconds.size), practicedLabel)}
    ${renderStreaks(report, dailySeconds)}
  </div>`;
}

function renderModeTotals(sessions: readonly Session[], totalSec: number): string {
  const modeTotals = sumSessionsByMode(sessions);
  return `<h3>${escapeHtml(i18n.t('By mode'))}</h3>
    <table>
      <tr>
        <th style="width: 14%">${escapeHtml(i18n.t('Mode'))}</th>
        <th style="width: 30%">${escapeHtml(i18n.t('Share of time'))}</th>
        <th class="number">${escapeHtml(i18n.t('Time (total)', {}, { message: 'Time' }))}</th>
        <th class="number">${escapeHtml(i18n.t('Sessions'))}</th>
        <th class="number">${escapeHtml(i18n.t('Clarity shift'))}</th>
      </tr>
      ${MODES.map((mode) => renderModeRow(mode, modeTotals[mode], totalSec)).join('')}
    </table>`;
}

export function renderSummaryPage(report: Report, dailySeconds: DailySeconds): string {
  const { sessions } = report;
  const totals = sumSessions(sessions);
  const definitions = i18n.t(
    'Totals count completed sessions, without pauses or breaks. Clarity is self-rated from 1 to 10 before and after a session, and the shift is the difference. Both ratings exist for {count, plural, one {# session} other {# sessions}}.',
    { count: totals.clarityShiftCount },
  );
  return `
    <h1>${escapeHtml(i18n.t('Practice report'))}</h1>
    <p class="subtitle secondary">${escapeHtml(describeSelection(report))}</p>
    ${renderFigures(report, totals, dailySeconds)}
    ${renderModeTotals(sessions, totals.completedSec)}
    ${renderLabelTotals(sessions, totals.completedSec)}
    <p class="definitions secondary">${escapeHtml(definitions)}</p>`;
}
