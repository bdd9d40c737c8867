import { StyleSheet, View } from 'react-native';

import { MovementStill } from '@/components/movements/MovementStill';
import type { ReorderControls } from '@/components/steps/ReorderableCard';
import { SIDE_LABELS, STEP_STILL_WIDTH } from '@/components/steps/StepRow';
import { Column, ErrorText, IconButton, Row, Text, TextField } from '@/components/ui';
import { describeStep, getMovementName } from '@/engines/player';
import { duplicateStepField, parseStepSec, STEP_SEC_MESSAGE, type StepField } from '@/engines/routines';
import { SPACING } from '@/theme';

interface StepEditorProps {
  field: StepField;
  controls: ReorderControls;
  onUpdate(change: (stepFields: StepField[]) => StepField[]): void;
}

export function StepEditor({ field, controls, onUpdate }: StepEditorProps) {
  const { key, movementId, side, secText } = field;
  const label = describeStep(field);

  function setSecText(newText: string) {
    onUpdate((stepFields) => stepFields.map((other) => (other.key === key ? { ...other, secText: newText } : other)));
  }

  return (
    <Column style={styles.content}>
      <Row>
        <MovementStill movementId={movementId} side={side} width={STEP_STILL_WIDTH} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{getMovementName(movementId)}</Text>
          {side !== 'none' && (
            <Text variant="small" color="textSecondary">
              {SIDE_LABELS[side]}
            </Text>
          )}
        </Column>
        {controls.dragHandle}
      </Row>
      <Row wrap justify="space-between" gap="xs">
        <Row>
          <View style={styles.secField}>
            <TextField
              label={`Seconds for ${label}`}
              hideLabel
              inputMode="numeric"
              selectTextOnFocus
              value={secText}
              onChangeText={setSecText}
            />
          </View>
          <Text variant="small" color="textSecondary">
            sec
          </Text>
        </Row>
        <Row gap="none">
          {controls.moveButtons}
          <IconButton
            icon="content-copy"
            label={`Duplicate ${label}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onUpdate((stepFields) => duplicateStepField(stepFields, key))}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${label}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onUpdate((stepFields) => stepFields.filter((other) => other.key !== key))}
          />
        </Row>
      </Row>
      <ErrorText message={parseStepSec(secText) === null ? STEP_SEC_MESSAGE : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm },
  secField: { width: 92 },
});
