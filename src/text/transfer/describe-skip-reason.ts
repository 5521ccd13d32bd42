import { CLARITY_RANGE } from '../../domain/session/session';
import type { SkipCause, SkipReason } from '../../domain/transfer/import/skipped-rows';
import { MAX_YEAR, MIN_YEAR } from '../../domain/validation/incoming-session';
import { i18n } from '../../i18n/i18n';

const SKIP_REASON_TEXTS: Record<SkipReason, (column: string) => string> = {
  'already-stored': () => i18n.t('Already in your history'),
  'duplicate-row': () => i18n.t('Duplicate of an earlier row'),
  'break-row': () => i18n.t('A break', {}, { comment: 'Why a row was not imported' }),
  'total-row': () => i18n.t('A total of other rows', {}, { comment: 'Why a row was not imported' }),
  'malformed-quotes': () => i18n.t('A quotation mark is missing or misplaced'),
  'too-many-cells': () => i18n.t('More values than the header has columns'),
  'missing-time': () => i18n.t('No start time or no end time'),
  'in-future': () => i18n.t('In the future'),
  'too-long': () => i18n.t('Longer than 24 hours'),
  'too-short': () => i18n.t('Shorter than 1 minute'),
  'ends-before-start': () => i18n.t('Ends before it starts'),
  'exceeds-elapsed-time': () => i18n.t('Longer than the time from start to end'),
  'invalid-utc-offset': () => i18n.t('In a time zone that does not exist'),
  'unsupported-year': () =>
    i18n.t('Outside the years {minYear} to {maxYear}', { minYear: MIN_YEAR, maxYear: MAX_YEAR }),
  'empty-cell': (column) => i18n.t('“{column}” is empty', { column }),
  'invalid-date': (column) => i18n.t('“{column}” is not a date', { column }),
  'invalid-date-time': (column) => i18n.t('“{column}” is not a date and time', { column }),
  'invalid-time-of-day': (column) => i18n.t('“{column}” is not a time of day', { column }),
  'invalid-length': (column) =>
    i18n.t('“{column}” is not a length', { column }, { comment: 'A length of time' }),
  'invalid-duration': (column) => i18n.t('“{column}” is not hours:minutes:seconds', { column }),
  'invalid-number': (column) => i18n.t('“{column}” is not a number', { column }),
  'invalid-boolean': (column) =>
    i18n.t(
      '“{column}” is not true or false',
      { column },
      { comment: 'Keep the values true and false in English' },
    ),
  'invalid-mode': (column) =>
    i18n.t(
      '“{column}” is not focus, meditate or breathe',
      { column },
      { comment: 'Keep the three values in English' },
    ),
  'invalid-status': (column) =>
    i18n.t(
      '“{column}” is not completed or abandoned',
      { column },
      { comment: 'Keep the two values in English' },
    ),
  'invalid-clarity': (column) =>
    i18n.t('“{column}” is not a whole number from {min} to {max}', {
      column,
      min: CLARITY_RANGE.min,
      max: CLARITY_RANGE.max,
    }),
};

export function describeSkipReason({ reason, columnName = '' }: SkipCause): string {
  return SKIP_REASON_TEXTS[reason](columnName);
}
