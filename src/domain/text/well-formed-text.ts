/** Replaces each unpaired surrogate, for which Swift's JSON decoder rejects a whole document. */
export function toWellFormedText(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
