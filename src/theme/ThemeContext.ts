import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Follows the system setting, also when it changes while the app is open. */
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({ colors: LIGHT_COLORS, isDark: false, reducedMotion: false });

export function useTheme(): Theme {
  return use(ThemeContext);
}
