import { Stack } from 'expo-router';

import { useHasProfile } from '@/hooks/useAppData';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useReminderRouting } from '@/hooks/useReminderRouting';
import { dismissScreenNotice } from '@/stores/noticeStore';
import { useTheme } from '@/theme';

export function RootNavigator() {
  const { colors, reducedMotion } = useTheme();
  const hasProfile = useHasProfile();
  const { noticeStore } = useAppRuntime();
  useReminderRouting();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: reducedMotion ? 'none' : 'default',
      }}
      screenListeners={{ focus: () => dismissScreenNotice(noticeStore) }}
    >
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="plans/[planId]" />
        {/* A hand or a foot that brushes the edge of the screen must not end the session. */}
        <Stack.Screen name="player/[runId]" options={{ gestureEnabled: false }} />
        <Stack.Screen name="summary/[runId]" />
        <Stack.Screen name="saved" />
        <Stack.Screen name="movements/[movementId]" />
        <Stack.Screen name="programs/[programId]" />
        <Stack.Screen name="routines/new" />
        <Stack.Screen name="routines/[routineId]" />
        <Stack.Screen name="history/index" />
        <Stack.Screen name="history/[logId]" />
        <Stack.Screen name="weight" />
        <Stack.Screen name="paywall" />
        <Stack.Screen name="settings/index" />
        <Stack.Screen name="settings/plan/[questionId]" />
        <Stack.Screen name="settings/redo" />
        <Stack.Screen name="settings/hidden" />
        <Stack.Screen name="settings/reminders" />
        <Stack.Screen name="settings/backup" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
