import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { RADII, SPACING, useTheme } from '@/theme';
import type { Side } from '@/types/plan';

import { ClipLayer } from './ClipLayer';
import { MediaFrame } from './MediaFrame';
import { MovementStill } from './MovementStill';

/** Lets the finished clip's player be released, and the current clip start, before the next player is created. */
const PRELOAD_DELAY_MS = 500;

interface MovementVideoProps {
  movementId: string;
  side?: Side;
  /** Loaded beneath the current clip, so that it shows at once when it becomes `movementId`. */
  nextMovementId?: string;
  paused?: boolean;
}

/** The looping clip of a movement. Under reduced motion it is the still with a play button. */
export function MovementVideo({ movementId, side, nextMovementId, paused }: MovementVideoProps) {
  const { reducedMotion } = useTheme();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [requestedMovementId, setRequestedMovementId] = useState<string | null>(null);
  const [preloadedMovementId, setPreloadedMovementId] = useState(movementId);

  useEffect(() => {
    const timer = setTimeout(() => setPreloadedMovementId(nextMovementId ?? movementId), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [movementId, nextMovementId]);

  // Devices have few video decoders, so a covered screen holds none.
  if (!isScreenFocused) return <MovementStill movementId={movementId} side={side} style={styles.frame} />;

  const isMotionAllowed = !reducedMotion || requestedMovementId === movementId;
  return (
    <View>
      <MediaFrame style={styles.frame}>
        {[...new Set([movementId, preloadedMovementId])].map((layerMovementId) => (
          <ClipLayer
            key={layerMovementId}
            movementId={layerMovementId}
            isOnTop={layerMovementId === movementId}
            isMirrored={side === 'right'}
            isPlaying={layerMovementId === movementId && isMotionAllowed && isAppActive && !paused}
            showsStill={!isMotionAllowed}
          />
        ))}
      </MediaFrame>
      {reducedMotion && (
        <IconButton
          icon={isMotionAllowed ? 'stop' : 'play'}
          label={isMotionAllowed ? 'Stop video' : 'Play video'}
          onPress={() => setRequestedMovementId(isMotionAllowed ? null : movementId)}
          style={styles.playButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: RADII.lg },
  playButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
