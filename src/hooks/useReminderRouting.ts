import { router } from 'expo-router';
import { useEffect } from 'react';

import { useHasProfile } from './useAppData';
import { useDependencies } from './useAppRuntime';

/** Opens the route of each pressed reminder. Call it in the root navigator, which a cold-start press waits for. */
export function useReminderRouting(): void {
  const { reminderScheduler } = useDependencies();
  const hasProfile = useHasProfile();

  useEffect(() => {
    return reminderScheduler.subscribeToPresses((route) => {
      if (!hasProfile) return;
      if (router.canDismiss()) router.dismissAll();
      router.navigate(route);
    });
  }, [reminderScheduler, hasProfile]);
}
