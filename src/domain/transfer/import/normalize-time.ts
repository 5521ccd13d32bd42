// "21.10.05" in Danish, Finnish and Indonesian, "21 h 10 min 05 s" in Canadian French, and
// "-21-10" in older versions of Goodtime.
const CLOCK_WITHOUT_COLONS = /[ -](\d\d?)(?:[.-]| h )(\d\d)(?:(?:\.| min )(\d\d)(?: s)?)?$/;

// Chinese, Japanese, Korean and Greek.
const AM_WORD = /凌晨|清晨|上午|午前|오전|π\.?μ\.?/;
const PM_WORD = /中午|下午|晚上|午後|오후|μ\.?μ\.?/;

/** Rewrites the time at the end of a lowercase `cell` with colons, and with "am" or "pm". */
export function normalizeTime(cell: string): string {
  if (AM_WORD.test(cell)) return `${cell.replace(AM_WORD, ' ').trim()} am`;
  if (PM_WORD.test(cell)) return `${cell.replace(PM_WORD, ' ').trim()} pm`;
  const match = cell.includes(':') ? null : CLOCK_WITHOUT_COLONS.exec(cell);
  if (!match) return cell;
  const [, hours, minutes, seconds = '00'] = match;
  return `${cell.slice(0, match.index)} ${hours}:${minutes}:${seconds}`;
}
