export { type ColorName, type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
export * from './metrics';
export { ThemeContext, useTheme } from './ThemeContext';
export { FONT_ASSETS, FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from './typography';
