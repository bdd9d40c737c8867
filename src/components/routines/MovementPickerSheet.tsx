import { useCallback } from 'react';

import { MovementBrowser } from '@/components/explore/MovementBrowser';
import { Button, ErrorText, Sheet } from '@/components/ui';
import { appendMovement, type StepField } from '@/engines/routines';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Movement } from '@/types/movement';
import { formatCount } from '@/utils/format';

interface MovementPickerSheetProps {
  stepFields: StepField[];

  errorMessage: string | undefined;
  onUpdate(change: (stepFields: StepField[]) => StepField[]): void;
  onClose(): void;
}

/** Each tap on a movement adds it to the end of the routine. */
export function MovementPickerSheet({ stepFields, errorMessage, onUpdate, onClose }: MovementPickerSheetProps) {
  const { isWide } = useWindowLayout();
  const addMovement = useCallback(
    (movement: Movement) => onUpdate((fields) => appendMovement(fields, movement)),
    [onUpdate],
  );
  const stepCountText = formatCount(stepFields.length, 'step');
  useAnnouncement(stepCountText);

  return (
    <Sheet
      visible
      scrollable={false}
      title="Add movements"
      onClose={onClose}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={`Done · ${stepCountText}`} onPress={onClose} />
        </>
      }
    >
      <MovementBrowser
        maxColumnCount={isWide ? 3 : 2}
        onSelect={addMovement}
        addedMovementIds={stepFields.map((field) => field.movementId)}
      />
    </Sheet>
  );
}
