import type { TransferError } from '../../domain/transfer/transfer-error';
import { i18n } from '../../i18n/i18n';

export function describeTransferError({ detail }: TransferError): string {
  switch (detail.code) {
    case 'empty-range':
      return detail.isFiltered
        ? i18n.t('No sessions match. Choose other dates, another mode or another label.')
        : i18n.t('There are no sessions on these dates. Choose other dates.');
    case 'too-many-pages':
      return i18n.t('A report holds at most {limit, number} pages. Choose fewer dates, or CSV.', {
        limit: detail.limit,
      });
    case 'too-many-rows':
      return i18n.t('This file is too long. The limit is {limit, number} rows.', {
        limit: detail.limit,
      });
    case 'too-many-lines':
      return i18n.t('This file is too long. The limit is {limit, number} lines.', {
        limit: detail.limit,
      });
    case 'too-many-columns':
      return i18n.t('Line {line} is too long. The limit is {limit, number} columns.', {
        line: detail.line,
        limit: detail.limit,
      });
    case 'line-too-long':
      return i18n.t('Line {line} is too long. The limit is {limit, number} characters.', {
        line: detail.line,
        limit: detail.limit,
      });
    case 'too-many-sessions':
      return i18n.t(
        'This file would bring your history to {sessionCount, number} sessions. The limit for an import is {limit, number} sessions.',
        { sessionCount: detail.sessionCount, limit: detail.limit },
      );
    case 'file-too-large':
      return i18n.t('This file is too large. The limit is {limitMb, number} MB.', {
        limitMb: detail.limitMb,
      });
    case 'not-a-csv':
      return i18n.t(
        '“{fileName}” is a backup, not a CSV file. Use Restore, under Your data in Settings.',
        { fileName: detail.fileName },
      );
    case 'not-a-backup':
      return i18n.t(
        '“{fileName}” is not a Focus Timer backup. Choose a file whose name ends in .fbk.',
        { fileName: detail.fileName },
      );
    case 'not-utf-8':
      return i18n.t(
        'This file is not UTF-8 text. Save it as UTF-8 (“CSV UTF-8” in a spreadsheet), then try again.',
      );
    case 'empty-file':
      return i18n.t('This file is empty.');
    case 'unknown-format':
      return i18n.t(
        'This file has an unknown format. It must be a CSV file with a row of column names, and a row for each session below it.',
      );
    case 'missing-column':
      return i18n.t(
        'This looks like an export of {appName}, but its “{columnName}” column is missing.',
        { appName: detail.appName, columnName: detail.columnName },
      );
    case 'malformed-quotes':
      return i18n.t(
        'Many rows, such as line {line}, have a misplaced quotation mark. Export the file again.',
        { line: detail.line },
      );
    case 'unmapped-date':
      return i18n.t('Choose the column that has the date.');
    case 'unmapped-length':
      return i18n.t('Choose the column that has the length, or the one that has the end.');
    case 'ambiguous-year':
      return i18n.t(
        'The dates in this file could have the year first or last. Write the years with four digits, then try again.',
      );
    case 'ambiguous-date-order':
      return i18n.t(
        'The dates in this file, such as “{date}” on line {line}, could have the day first or the month first.',
        { date: detail.cell.text, line: detail.cell.line },
      );
    case 'mixed-date-order':
      return i18n.t(
        '“{dayFirstDate}” on line {dayFirstLine} has the day first, but “{monthFirstDate}” on line {monthFirstLine} has the month first. Write all dates the same way, then try again.',
        {
          dayFirstDate: detail.dayFirstCell.text,
          dayFirstLine: detail.dayFirstCell.line,
          monthFirstDate: detail.monthFirstCell.text,
          monthFirstLine: detail.monthFirstCell.line,
        },
      );
    case 'ambiguous-length-unit':
      return i18n.t('Choose the unit of the lengths in “{columnName}”, such as “{length}”.', {
        columnName: detail.columnName,
        length: detail.text,
      });
    case 'newer-version':
      return i18n.t(
        'This backup was made by a newer version of the app. Update the app, then try again.',
      );
    case 'authentication-failed':
      return i18n.t('Wrong password or damaged file');
    case 'invalid-json':
      return i18n.t('This backup cannot be restored: its content is not JSON in UTF-8.');
    case 'invalid-payload':
      return i18n.t('This backup cannot be restored: its content is not valid.');
    case 'invalid-payload-field':
      return i18n.t('This backup cannot be restored: its content has no valid “{fieldPath}”.', {
        fieldPath: detail.fieldPath,
      });
  }
}
