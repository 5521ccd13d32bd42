import { getSessionDay } from '../../../domain/history/local-day';
import type { Session } from '../../../domain/session/session';
import { escapeHtml, shortenText } from '../../../domain/text/format-text';
import {
  canPrintSessionTable,
  MAX_PAGE_COUNT,
  ROWS_PER_PAGE,
  type Report,
} from '../../../domain/transfer/export/report';
import { TransferError } from '../../../domain/transfer/transfer-error';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { formatSessionTime } from '../../history/describe-session';
import { getModeLabel } from '../../session/session-labels';
import { formatDay } from '../../time/format-day';
import { formatDuration } from '../../time/format-duration';

// More than the column shows. The style sheet cuts the line at the column's edge.
const MAX_PRINTED_NOTE_LENGTH = 100;

function renderHeaderRow(hasLabels: boolean): string {
  return `<tr>
    <th>${escapeHtml(i18n.t('Date'))}</th>
    <th class="number">${escapeHtml(i18n.t('Start (time)', {}, { message: 'Start' }))}</th>
    <th>${escapeHtml(i18n.t('Mode'))}</th>
    <th class="number">${escapeHtml(i18n.t('Length'))}</th>
    <th>${escapeHtml(i18n.t('Status'))}</th>
    <th>${escapeHtml(i18n.t('Clarity'))}</th>
    ${hasLabels ? `<th>${escapeHtml(i18n.t('Label'))}</th>` : ''}
    <th>${escapeHtml(i18n.t('Note'))}</th>
  </tr>`;
}

function formatClarity({ preClarity, postClarity }: Session): string {
  if (preClarity !== undefined && postClarity !== undefined) {
    return `${formatNumber(preClarity)} → ${formatNumber(postClarity)}`;
  }
  if (preClarity !== undefined) return i18n.t('{preClarity, number} before', { preClarity });
  if (postClarity !== undefined) return i18n.t('{postClarity, number} after', { postClarity });
  return '';
}

function renderRow(session: Session, hasLabels: boolean, uses24HourClock: boolean): string {
  // Beside a time of day, the date is that of the calendar, whatever hour the user's day starts.
  const calendarDay = getSessionDay(session, 0);
  const note = shortenText(session.note.replace(/\s+/g, ' '), MAX_PRINTED_NOTE_LENGTH);
  const status = session.status === 'completed' ? i18n.t('Completed') : i18n.t('Abandoned');
  const cells = [
    `<td>${formatDay(calendarDay, 'full')}</td>`,
    `<td class="number">${formatSessionTime(session, 'startedAt', uses24HourClock)}</td>`,
    `<td class="${session.mode}">${escapeHtml(getModeLabel(session.mode))}</td>`,
    `<td class="number">${escapeHtml(formatDuration(session.actualSec))}</td>`,
    `<td>${escapeHtml(status)}</td>`,
    `<td class="clarity">${escapeHtml(formatClarity(session))}</td>`,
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
        <h2>${escapeHtml(i18n.t('Sessions'))}</h2>
        <p>${escapeHtml(i18n.t('Notes are shortened to one line. The CSV export holds them whole.'))}</p>
      </header>
      <table class="sessions"><thead>${renderHeaderRow(hasLabels)}</thead><tbody>${rows.join('')}</tbody></table>`);
  }
  return pages;
}
