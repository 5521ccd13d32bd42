import type { Entitlement } from './entitlement';

/** The number of custom presets per mode, and of saved mixes, without the lifetime purchase. */
export const FREE_LIMIT = 3;

/** `records` are the presets of one mode, or the mixes. */
export function canAddCustomRecord(
  { lifetime }: Entitlement,
  records: readonly { builtIn: boolean }[],
): boolean {
  return lifetime || records.filter(({ builtIn }) => !builtIn).length < FREE_LIMIT;
}
