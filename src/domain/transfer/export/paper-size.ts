export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };
const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is an ISO 3166 code, such as "US". */
export function getPaperSize(regionCode: string | undefined): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}
