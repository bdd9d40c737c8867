import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ICON_FONT_ASSETS, NoticeHost } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import { useAppStartup } from '@/hooks/useAppStartup';
import { FONT_ASSETS } from '@/theme';

import { FailureScreen } from './FailureScreen';
import { ThemeProvider } from './ThemeProvider';

export const OverlayContext = createContext<ReactNode>(null);

/** Holds the splash screen until the fonts and the database are ready, and then provides the runtime and the theme. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const startup = useAppStartup();
  const isLoading = startup.status === 'starting' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === 'failed') {
    return startup.isDatabaseNewer ? (
      <FailureScreen
        title="Sorrel needs an update"
        message="Your data was saved by a newer version of Sorrel. Update the app to open it. Nothing has been deleted."
        onRetry={startup.retry}
      />
    ) : (
      <FailureScreen
        title="Sorrel couldn’t open your data"
        message="Nothing has been deleted. Check that your device has free space, then try again."
        onRetry={startup.retry}
      />
    );
  }
  return (
    <AppRuntimeContext value={startup.runtime}>
      <ThemedRoot>{children}</ThemedRoot>
    </AppRuntimeContext>
  );
}

function ThemedRoot({ children }: { children: ReactNode }) {
  const { appearance } = useSettings();
  const overlay = use(OverlayContext);
  return (
    <ThemeProvider appearance={appearance}>
      <GestureHandlerRootView>
        {children}
        <NoticeHost />
        {overlay}
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
