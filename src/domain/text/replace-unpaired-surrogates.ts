/** Swift's JSON decoder rejects a whole document that holds an unpaired surrogate. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
