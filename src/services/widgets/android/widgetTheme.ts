import type { HexColor } from 'react-native-android-widget';

export type WidgetColors = Record<
  'background' | 'card' | 'text' | 'textSecondary' | 'primary' | 'accent' | 'positive' | 'outline',
  HexColor
>;

/** File names without their extension. The widget's entry in app.json copies these files into the Android project. */
export const WIDGET_FONTS = {
  title: 'PlayfairDisplay_600SemiBold',
  caption: 'PlusJakartaSans_500Medium',
};
