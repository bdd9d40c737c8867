import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReorderableList } from '@/components/steps/ReorderableList';
import { StepRow } from '@/components/steps/StepRow';
import { Button, Column, Icon, ListGroup, Row, Sheet, Text } from '@/components/ui';
import { describeStep, moveUpcomingStep } from '@/engines/player';
import { useCurrentStep, usePlayerState } from '@/hooks/player/usePlayerState';
import { usePremiumActive } from '@/hooks/useAppData';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { SPACING } from '@/theme';
import type { RunStep } from '@/types/run';
import { createIdentityKeyGetter } from '@/utils/createIdentityKeyGetter';

import { CurrentStepControls } from './CurrentStepControls';

const TITLE = 'Adjust session';

/** The advanced controls: the current step's length, repeating it, and the order of the upcoming steps. */
export function AdjustSheet({ onClose }: { onClose(): void }) {
  const { steps, stepIndex } = useCurrentStep();
  const updatePlayback = usePlayerState((state) => state.updatePlayback);
  const premiumActive = usePremiumActive();
  const openPaywall = useOpenPaywall();
  const [getStepKey] = useState(createIdentityKeyGetter);
  const upcomingSteps = steps.slice(stepIndex + 1);

  if (!premiumActive) {
    return (
      <Sheet
        visible
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Unlock with Premium" icon="lock-outline" onPress={() => openPaywall('controls')} />}
      >
        <Text color="textSecondary">Premium lets you lengthen, shorten, repeat and reorder steps as you go.</Text>
        <CurrentStepControls isLocked onEdit={(change) => openPaywall('controls', () => updatePlayback(change))} />
        {upcomingSteps.length > 0 && (
          <ListGroup title="Coming up">
            {upcomingSteps.map((step) => (
              <StepRow key={getStepKey(step)} step={step} trailing={<Icon name="lock-outline" color="accent" />} />
            ))}
          </ListGroup>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet visible scrollable={false} title={TITLE} onClose={onClose}>
      <ReorderableList<RunStep>
        items={upcomingSteps}
        getKey={getStepKey}
        getLabel={describeStep}
        renderItem={(step, { moveButtons, dragHandle }) => (
          <Row wrap gap="none" justify="flex-end">
            <View style={styles.step}>
              <StepRow step={step} />
            </View>
            <Row gap="none">
              {moveButtons}
              {dragHandle}
            </Row>
          </Row>
        )}
        onMove={(fromIndex, toIndex) => updatePlayback((playback) => moveUpcomingStep(playback, fromIndex, toIndex))}
        contentStyle={styles.listContent}
        header={
          <Column gap="md" style={styles.listHeader}>
            <CurrentStepControls onEdit={updatePlayback} />
            <Text variant="label" color="textSecondary">
              {upcomingSteps.length > 0 ? 'Coming up · drag to reorder' : 'This is the last step'}
            </Text>
          </Column>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: SPACING.md, paddingTop: SPACING.xs },
  step: { flexGrow: 1, flexBasis: 210, marginRight: -SPACING.sm },
  listHeader: { paddingBottom: SPACING.sm },
});
