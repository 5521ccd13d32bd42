const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` UTF-16 code units, and never splits a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Swift's JSON decoder rejects a whole document that holds an unpaired surrogate. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
