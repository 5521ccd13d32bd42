// Arabic, Persian, Devanagari, Bengali, Thai and Burmese.
const LOCAL_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '๐๑๒๓๔๕๖๗๘๙',
  '၀၁၂၃၄၅၆၇၈၉',
].join('');
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

/**
 * Accepts what the number keypads of other locales type: local and full-width digits, and a comma
 * or the Arabic separator as the decimal point. Returns NaN for other text.
 */
export function parseDecimal(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
    .replace(/[,٫]/, '.');
  return /^-?[\d.]+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
