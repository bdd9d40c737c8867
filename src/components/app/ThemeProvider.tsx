import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import { DARK_COLORS, LIGHT_COLORS, ThemeContext } from '@/theme';
import type { Appearance } from '@/types/settings';
import { logFailure } from '@/utils/logFailure';

export function ThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const reducedMotion = useSystemReducedMotion();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const theme = useMemo(() => ({ colors, isDark, reducedMotion }), [colors, isDark, reducedMotion]);

  // The root view shows through while the device rotates.
  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch((error) => logFailure('setBackgroundColorAsync', error));
  }, [colors]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
