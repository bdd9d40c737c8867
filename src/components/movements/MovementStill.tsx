import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getMovementStill } from '@/catalog/media';
import type { Side } from '@/types/plan';

import { MediaFrame } from './MediaFrame';

interface MovementStillProps {
  movementId: string;
  side?: Side;
  /** Without a width, the still fills the width of its parent. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stills and clips show the left side. */
export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Decorative: the text beside it must name the movement. */
export function MovementStill({ movementId, side, width, style }: MovementStillProps) {
  return (
    <MediaFrame style={[{ width: width ?? '100%' }, style]}>
      <Image
        alt=""
        source={getMovementStill(movementId)}
        recyclingKey={movementId}
        style={[StyleSheet.absoluteFill, side === 'right' && MIRRORED_STYLE]}
      />
    </MediaFrame>
  );
}
