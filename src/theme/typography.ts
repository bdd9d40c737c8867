import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'PlayfairDisplay_600SemiBold',
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: PlayfairDisplay_600SemiBold,
  [FONT_FAMILIES.regular]: PlusJakartaSans_400Regular,
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semiBold]: PlusJakartaSans_600SemiBold,
};

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 38, fontVariant: ['lining-nums'] },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 30, fontVariant: ['lining-nums'] },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 26, lineHeight: 34 },
  countdown: { fontFamily: FONT_FAMILIES.medium, fontSize: 72, lineHeight: 80, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Variants that are already large grow less with the system text size, so that one word still fits a small phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.6,
  figure: 1.5,
  countdown: 1.3,
};
