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
import { OPEN_FAILURE_TEXTS } from './openFailureTexts';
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
    return <FailureScreen {...OPEN_FAILURE_TEXTS[startup.cause]} onRetry={startup.retry} />;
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
