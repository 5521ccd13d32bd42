/** Returns "1 round" or "1,200 rounds". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
