import { router } from 'expo-router';
import { useCallback } from 'react';

import type { PaywallReason } from '@/types/entitlement';

import { useAppRuntime } from './useAppRuntime';

/** Returns a function that opens the Paywall. After a purchase, the Paywall closes and calls `onUnlocked`. */
export function useOpenPaywall(): (reason: PaywallReason, onUnlocked?: () => void) => void {
  const { paywallStore } = useAppRuntime();
  return useCallback(
    (reason, onUnlocked) => {
      paywallStore.setState({ onUnlocked: onUnlocked ?? null });
      router.navigate({ pathname: '/paywall', params: { reason } });
    },
    [paywallStore],
  );
}
