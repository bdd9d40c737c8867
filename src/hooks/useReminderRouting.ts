import { router } from 'expo-router';
import { useEffect } from 'react';

import { useHasProfile } from './useAppData';
import { useDependencies } from './useAppRuntime';

const TODAY_ROUTE = '/';

/** Opens the route of each pressed reminder. Call it in the root navigator, which a cold-start press waits for. */
export function useReminderRouting(): void {
  const { reminderScheduler } = useDependencies();
  const hasProfile = useHasProfile();

  useEffect(() => {
    return reminderScheduler.subscribeToPresses((route) => {
      if (hasProfile) openRouteAboveToday(route);
    });
  }, [reminderScheduler, hasProfile]);
}

function openRouteAboveToday(route: string): void {
  // A single action returns to Today, so that a screen with unsaved changes can intercept all of it.
  if (router.canDismiss()) router.dismissTo(TODAY_ROUTE);
  else router.navigate(TODAY_ROUTE);
  if (route !== TODAY_ROUTE) router.navigate(route);
}
