const FREE_REROLLS_PER_DAY = 3;

/** Returns null when there is no limit. */
export function countRemainingRerolls(usedCount: number, premiumActive: boolean): number | null {
  return premiumActive ? null : Math.max(0, FREE_REROLLS_PER_DAY - usedCount);
}
