/** Accepts the comma that the decimal keypad has in many locales. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?[\d.]+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
