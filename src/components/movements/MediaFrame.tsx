import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MEDIA_ASPECT_RATIO, RADII, useTheme } from '@/theme';

/** The rounded 4:3 card around a still or a video, with the scrim of the dark theme. */
export function MediaFrame({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.mediaBackdrop }, style]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.mediaScrim }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: MEDIA_ASPECT_RATIO, borderRadius: RADII.sm, overflow: 'hidden' },
  scrim: { zIndex: 2 },
});
