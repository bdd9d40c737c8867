import { Image } from 'expo-image';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMovementStill, getMovementVideo } from '@/catalog/media';
import { runIgnoringFailure } from '@/utils/logFailure';

import { MIRRORED_STYLE } from './MovementStill';

interface ClipLayerProps {
  movementId: string;
  isOnTop: boolean;
  isMirrored: boolean;
  isPlaying: boolean;
  showsStill: boolean;
}

/** One video player. Its still covers it until the first frame, and for good if the video fails to load. */
export function ClipLayer({ movementId, isOnTop, isMirrored, isPlaying, showsStill }: ClipLayerProps) {
  const player = useVideoPlayer(getMovementVideo(movementId) ?? null, configurePlayer);
  const [hasFrame, setHasFrame] = useState(false);

  useEffect(() => {
    runIgnoringFailure('Video playback', () => (isPlaying ? player.play() : player.pause()));
  }, [player, isPlaying]);

  return (
    <View style={[StyleSheet.absoluteFill, isOnTop && styles.top, isMirrored && MIRRORED_STYLE]}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface can neither be mirrored nor overlap another.
        surfaceType="textureView"
        contentFit="cover"
        onFirstFrameRender={() => setHasFrame(true)}
        style={styles.video}
      />
      <Image
        alt=""
        source={getMovementStill(movementId)}
        style={[StyleSheet.absoluteFill, hasFrame && !showsStill && styles.hidden]}
      />
    </View>
  );
}

function configurePlayer(player: VideoPlayer): void {
  // On iOS the default mode stops the user's own music, even for a muted clip.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.loop = true;
}

const styles = StyleSheet.create({
  top: { zIndex: 1 },
  video: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
