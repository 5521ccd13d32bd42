/** Returns "+2", "−1.5" or "0", rounded to one decimal. */
export function formatClarityShift(clarityShift: number): string {
  const magnitude = Math.round(Math.abs(clarityShift) * 10) / 10;
  if (magnitude === 0) return '0';
  return `${clarityShift > 0 ? '+' : '−'}${magnitude}`;
}
