import { formatSessionTime } from '../../history/describe-session';
import { formatDay } from '../../history/format-day';
import { getSessionDay } from '../../history/local-day';
import { MODE_LABELS } from '../../session/mode';
import type { Session } from '../../session/session';
import { escapeHtml, shortenText } from '../../text/format-text';
import { formatDuration } from '../../time/format-duration';
import { TransferError } from '../transfer-error';
import { canPrintSessionTable, MAX_PAGE_COUNT, ROWS_PER_PAGE, type Report } from './report';

// More than the column shows. The style sheet cuts the line at the column's edge.
const MAX_PRINTED_NOTE_LENGTH = 100;

const HEADER_ROW = `<tr>
  <th style="width: 116px">Date</th>
  <th style="width: 58px" class="number">Start</th>
  <th style="width: 70px" class="spaced">Mode</th>
  <th style="width: 70px" class="number">Length</th>
  <th style="width: 92px" class="spaced">Status</th>
  <th style="width: 62px">Clarity</th>
  <th>Note</th>
</tr>`;

function formatClarity({ preClarity, postClarity }: Session): string {
  if (preClarity === undefined) return postClarity === undefined ? '' : `${postClarity} after`;
  return postClarity === undefined ? `${preClarity} before` : `${preClarity} → ${postClarity}`;
}

function renderRow(session: Session, uses24HourClock: boolean): string {
  // Beside a time of day, the date is that of the calendar, whatever hour the user's day starts.
  const calendarDay = getSessionDay(session, 0);
  const note = shortenText(session.note.replace(/\s+/g, ' '), MAX_PRINTED_NOTE_LENGTH);
  const cells = [
    `<td>${formatDay(calendarDay, 'full')}</td>`,
    `<td class="number">${formatSessionTime(session, 'startedAt', uses24HourClock)}</td>`,
    `<td class="spaced ${session.mode}">${MODE_LABELS[session.mode]}</td>`,
    `<td class="number">${formatDuration(session.actualSec)}</td>`,
    `<td class="spaced">${session.status === 'completed' ? 'Completed' : 'Abandoned'}</td>`,
    `<td>${formatClarity(session)}</td>`,
    `<td><div class="note" dir="auto">${escapeHtml(note)}</div></td>`,
  ];
  return `<tr>${cells.join('')}</tr>`;
}

export function renderTablePages({ sessions, uses24HourClock }: Report): string[] {
  if (!canPrintSessionTable(sessions.length)) {
    throw new TransferError(
      'too-many-pages',
      `A report holds at most ${MAX_PAGE_COUNT} pages. Choose fewer dates, or CSV.`,
    );
  }
  const pages: string[] = [];
  for (let rowIndex = 0; rowIndex < sessions.length; rowIndex += ROWS_PER_PAGE) {
    const rows = sessions
      .slice(rowIndex, rowIndex + ROWS_PER_PAGE)
      .map((session) => renderRow(session, uses24HourClock));
    pages.push(`
      <header>
        <h2>Sessions</h2>
        <p>Notes are shortened to one line. The CSV export holds them whole.</p>
      </header>
      <table class="sessions"><thead>${HEADER_ROW}</thead><tbody>${rows.join('')}</tbody></table>`);
  }
  return pages;
}
