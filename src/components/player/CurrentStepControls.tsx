import { StyleSheet } from 'react-native';

import { StepRow } from '@/components/steps/StepRow';
import { Button, Icon, ListGroup, Row } from '@/components/ui';
import { adjustStepLength, type Playback, repeatStep } from '@/engines/player';
import { useCurrentStep } from '@/hooks/player/usePlayerState';
import { SPACING } from '@/theme';

import { DurationStepper } from './DurationStepper';

interface CurrentStepControlsProps {
  isLocked?: boolean;
  onEdit(change: (playback: Playback) => Playback): void;
}

export function CurrentStepControls({ isLocked, onEdit }: CurrentStepControlsProps) {
  const { step } = useCurrentStep();
  return (
    <ListGroup title="This step">
      <StepRow step={step} trailing={isLocked && <Icon name="lock-outline" color="accent" />} />
      <Row wrap justify="space-between" style={styles.controls}>
        <DurationStepper
          sec={step.sec}
          onAdjust={(deltaSec) => onEdit((playback) => adjustStepLength(playback, deltaSec))}
        />
        <Button label="Repeat step" icon="repeat" variant="secondary" compact onPress={() => onEdit(repeatStep)} />
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});
