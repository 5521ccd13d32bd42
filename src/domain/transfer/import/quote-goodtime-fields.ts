import { unparse } from 'papaparse';

const HEADER = 'end,duration,interruptions,label,notes,is_break,is_archived';

const ROW_START = /^(\d{4}-\d\d-\d\dT[\d:.]+,\d+,\d+,)/;
// Stops at the next row, so that a row without its end does not consume the one below it.
const LABEL_AND_NOTES = /((?:(?!\n\d{4}-\d\d-\d\dT)[\s\S]){0,10000}?)/;
const ROW_END = /(?=,(?:true|false),(?:true|false)$)/;
const ROW = new RegExp(ROW_START.source + LABEL_AND_NOTES.source + ROW_END.source, 'gm');

const VALID_FIELD = /(?:"[^"]*(?:""[^"]*)*"|(?! *")[^,\n]*)/;
const TWO_VALID_FIELDS = new RegExp(`^${VALID_FIELD.source},${VALID_FIELD.source}$`);

function quoteFields(labelAndNotes: string): string {
  if (TWO_VALID_FIELDS.test(labelAndNotes)) return labelAndNotes;
  const [label, ...noteParts] = labelAndNotes.split(',');
  return unparse([[label, noteParts.join(',')]]);
}

/** Goodtime quotes no field, although a note can hold commas, quotes and line breaks. */
export function quoteGoodtimeFields(headerText: string, bodyText: string): string {
  if (headerText.trim() !== HEADER) return bodyText;
  return bodyText.replace(
    ROW,
    (_row, rowStart: string, labelAndNotes: string) => rowStart + quoteFields(labelAndNotes),
  );
}
