const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/**
 * Accepts what the number keypads of other locales type: Arabic, Persian and full-width digits, and
 * a comma or the Arabic separator as the decimal point. Returns NaN for other text.
 */
export function parseDecimal(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)))
    .replace(/[,٫]/, '.');
  return /^-?[\d.]+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
