import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from './navigation';
import { usePremiumActive } from './useAppData';
import { useAppRuntime } from './useAppRuntime';
import { PREMIUM_ACTIVE_MESSAGE } from './useBilling';
import { useShowNotice } from './useShowNotice';

/**
 * Closes the Paywall once Premium is active, whether by a purchase, a restore or a store event, and continues the
 * action that opened it. It stays open for a subscriber who opened it with no action to continue.
 */
export function useCloseOnUnlock(): { isClosing: boolean } {
  const { paywallStore } = useAppRuntime();
  const showNotice = useShowNotice();
  const premiumActive = usePremiumActive();
  const isFocused = useIsFocused();

  const [onUnlocked] = useState(() => paywallStore.getState().onUnlocked);
  // The action belongs to this visit. A later one that a link opens must not run it.
  useEffect(() => paywallStore.setState({ onUnlocked: null }), [paywallStore]);

  const [hasShownOffer, setHasShownOffer] = useState(false);
  if (!premiumActive && !hasShownOffer) setHasShownOffer(true);

  const isClosing = premiumActive && (hasShownOffer || onUnlocked !== null);

  useEffect(() => {
    // While Terms or Privacy covers the Paywall, going back would close that page instead.
    if (!isClosing || !isFocused) return;
    navigateBack();
    showNotice(PREMIUM_ACTIVE_MESSAGE);
    onUnlocked?.();
  }, [isClosing, isFocused, onUnlocked, showNotice]);

  return { isClosing };
}
