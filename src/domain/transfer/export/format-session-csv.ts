import { unparse } from 'papaparse';

import { mapBatches, type BatchedTask } from '../../../primitives/batched-task';
import type { Session } from '../../session/session';
import { clampSessionTimes } from '../../validation/incoming-session';
import { escapeFormula } from '../formula-escape';
import { formatLocalInstant } from '../local-instant';
import { concatenateBytes, encodeUtf8 } from '../utf-8';

const LINE_END = '\r\n';

/** The fields that a CSV file omits. Every other field needs an entry in `COLUMN_FORMATTERS`. */
type OmittedFieldName =
  'presetId' | 'mixId' | 'utcOffsetMin' | 'plannedSec' | 'original' | 'device' | 'updatedAt';

export type CsvColumnName = Exclude<keyof Session, OmittedFieldName>;

function formatUserText(userText: string): string {
  if (userText === '') return '';
  const text = escapeFormula(userText);
  // Import trims a field unless it is quoted.
  return unparse([[text]], { quotes: text !== text.trim() });
}

// Only the user's text can need quotes. Passing the whole table to `unparse` would retain an array
// and a chain of partial strings for every row.
const COLUMN_FORMATTERS: Record<CsvColumnName, (session: Session) => string | number> = {
  id: ({ id }) => id,
  mode: ({ mode }) => mode,
  startedAt: ({ startedAt, utcOffsetMin }) => formatLocalInstant(startedAt, utcOffsetMin),
  endedAt: ({ endedAt, utcOffsetMin }) => formatLocalInstant(endedAt, utcOffsetMin),
  actualSec: ({ actualSec }) => actualSec,
  status: ({ status }) => status,
  preClarity: ({ preClarity }) => preClarity ?? '',
  postClarity: ({ postClarity }) => postClarity ?? '',
  note: ({ note }) => formatUserText(note),
  label: ({ label }) => formatUserText(label ?? ''),
};

/**
 * Returns RFC 4180 text in UTF-8, with the rows in the order of `sessions`. The column `label` is
 * present only when one of them has a label.
 */
export function* encodeSessionCsv(sessions: readonly Session[]): BatchedTask<Uint8Array> {
  const hasLabel = sessions.some(({ label }) => label !== undefined);
  const columns = Object.entries(COLUMN_FORMATTERS).filter(
    ([name]) => hasLabel || name !== 'label',
  );
  const header = columns.map(([name]) => name).join(',');
  const formatters = columns.map(([, formatCell]) => formatCell);
  const formatRow = (session: Session): string =>
    formatters.map((formatCell) => formatCell(session)).join(',') + LINE_END;
  const batches = yield* mapBatches(sessions, (batch) =>
    encodeUtf8(batch.map(clampSessionTimes).map(formatRow).join('')),
  );
  return concatenateBytes([encodeUtf8(header + LINE_END), ...batches]);
}
