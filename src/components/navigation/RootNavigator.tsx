import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useHasProfile } from '@/hooks/useAppData';
import { useReminderRouting } from '@/hooks/useReminderRouting';
import { useTheme } from '@/theme';

/** Every other route needs a profile. */
const PUBLIC_ROUTE_NAMES = ['onboarding', 'privacy', 'terms', '+not-found'];

export function RootNavigator() {
  const { colors, reducedMotion } = useTheme();
  const hasProfile = useHasProfile();
  useReminderRouting();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: reducedMotion ? 'none' : 'default',
      }}
      screenLayout={({ route, children }) =>
        PUBLIC_ROUTE_NAMES.includes(route.name) ? children : <ProfileGuard>{children}</ProfileGuard>
      }
    >
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

function ProfileGuard({ children }: { children: ReactElement }) {
  return useHasProfile() ? children : <Redirect href="/onboarding" />;
}
