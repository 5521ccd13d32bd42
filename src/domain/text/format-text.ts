const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` UTF-16 code units, and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Like `truncateText`, with an ellipsis as the last character of a text that was cut. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1)}…`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Swift's JSON decoder rejects a whole document that holds an unpaired surrogate. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
