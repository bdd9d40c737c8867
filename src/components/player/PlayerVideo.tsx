import { StyleSheet, View } from 'react-native';

import { MovementVideo } from '@/components/movements/MovementVideo';
import { IconButton } from '@/components/ui';
import { isPaused } from '@/engines/player';
import { useCurrentStep, usePlayerState } from '@/hooks/player/usePlayerState';
import { SPACING } from '@/theme';

export function PlayerVideo({ width, onOpenGuidance }: { width: number; onOpenGuidance(): void }) {
  const { steps, stepIndex, step } = useCurrentStep();
  const paused = usePlayerState((state) => isPaused(state.playback));
  const nextMovementStep = steps.slice(stepIndex).find(({ movementId }) => movementId !== step.movementId);

  return (
    <View style={[styles.container, { width }]}>
      <MovementVideo
        movementId={step.movementId}
        side={step.side}
        nextMovementId={nextMovementStep?.movementId}
        paused={paused}
      />
      <IconButton
        icon="information-variant"
        label="How to do it"
        onPress={onOpenGuidance}
        style={styles.guidanceButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: '100%' },
  guidanceButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
