import { StyleSheet } from 'react-native';

import { MovementStill } from '@/components/movements/MovementStill';
import { Card, Column, IconBadge, IconButton, Row, Text } from '@/components/ui';
import { describeStep } from '@/engines/player';
import { useCurrentStep } from '@/hooks/player/usePlayerState';

export function NextStepCard({ onOpenAdjust }: { onOpenAdjust(): void }) {
  const { steps, stepIndex } = useCurrentStep();
  const nextStep = steps.at(stepIndex + 1);

  return (
    <Card padding="none" style={styles.card}>
      <Row>
        {nextStep ? (
          <MovementStill movementId={nextStep.movementId} side={nextStep.side} width={60} />
        ) : (
          <IconBadge icon="check" tone="positive" size={45} />
        )}
        <Column accessible fill gap="none">
          <Text variant="label" color="textSecondary">
            Next
          </Text>
          <Text variant="smallStrong">{nextStep ? describeStep(nextStep) : 'That’s the session'}</Text>
        </Column>
        <IconButton icon="tune-variant" label="Adjust session" variant="plain" onPress={onOpenAdjust} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 7 },
});
