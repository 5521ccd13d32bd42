// Leading apostrophes are part of the pattern, so that the note "'=1" round-trips too.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to a text that a spreadsheet would run as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
