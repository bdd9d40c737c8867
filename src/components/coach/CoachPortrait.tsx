import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { type CoachExpression, getCoachPortrait } from '@/catalog/media';
import { MediaFrame } from '@/components/movements/MediaFrame';
import { RADII, useTheme } from '@/theme';

/** Below this size, the head reads better than the bust. */
const MIN_BUST_SIZE = 100;

const BREATHING_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.035 }] } },
  animationDuration: 2400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

/** Fern in a circle. She breathes gently, and is still under reduced motion. */
export function CoachPortrait({ expression, size }: { expression: CoachExpression; size: number }) {
  const { colors, reducedMotion } = useTheme();
  const isScreenFocused = useIsFocused();

  return (
    <MediaFrame style={[styles.circle, { width: size, backgroundColor: colors.portraitBackdrop }]}>
      <Animated.View style={[styles.portrait, isScreenFocused && !reducedMotion && BREATHING_ANIMATION]}>
        <Image
          alt=""
          source={getCoachPortrait(expression, size < MIN_BUST_SIZE ? 'head' : 'bust')}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, borderRadius: RADII.round },
  portrait: { flex: 1, transformOrigin: 'bottom' },
});
