import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { TabBar } from './TabBar';

export function TabNavigator() {
  const { isLandscape } = useWindowLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabSafeArea>{children}</TabSafeArea>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

/** Removes the inset that the tab bar already covers. */
function TabSafeArea({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  return (
    <SafeAreaInsetsContext value={isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}
