import { useStore } from 'zustand';

import type { LocalDate } from '@/types/common';
import type { EntitlementStatus } from '@/types/entitlement';
import type { Profile } from '@/types/profile';
import type { Settings } from '@/types/settings';

import { useAppRuntime } from './useAppRuntime';

/** Returns null before onboarding, and for one render after all data is deleted. */
export function useProfile(): Profile | null {
  return useStore(useAppRuntime().dataStore, (state) => state.profile);
}

export function useHasProfile(): boolean {
  return useStore(useAppRuntime().dataStore, (state) => state.profile !== null);
}

export function useSettings(): Settings {
  return useStore(useAppRuntime().dataStore, (state) => state.settings);
}

export function useToday(): LocalDate {
  return useStore(useAppRuntime().dataStore, (state) => state.today);
}

export function useHasReminderSyncFailed(): boolean {
  return useStore(useAppRuntime().dataStore, (state) => state.failedSyncNames.includes('syncReminders'));
}

export function useEntitlement(): EntitlementStatus {
  return useStore(useAppRuntime().entitlementStore);
}

export function usePremiumActive(): boolean {
  return useStore(useAppRuntime().entitlementStore, (state) => state.premiumActive);
}
