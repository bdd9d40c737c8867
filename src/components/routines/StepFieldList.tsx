import { type ReactElement, useCallback } from 'react';

import type { ReorderControls } from '@/components/steps/ReorderableCard';
import { ReorderableList } from '@/components/steps/ReorderableList';
import { describeStep } from '@/engines/player';
import type { StepField } from '@/engines/routines';
import { moveItem } from '@/utils/moveItem';

import { StepEditor } from './StepEditor';

interface StepFieldListProps {
  stepFields: StepField[];
  onUpdate(change: (stepFields: StepField[]) => StepField[]): void;
  header: ReactElement;
  footer: ReactElement;
}

export function StepFieldList({ stepFields, onUpdate, header, footer }: StepFieldListProps) {
  const renderStep = useCallback(
    (field: StepField, controls: ReorderControls) => (
      <StepEditor field={field} controls={controls} onUpdate={onUpdate} />
    ),
    [onUpdate],
  );
  const moveStep = useCallback(
    (fromIndex: number, toIndex: number) => onUpdate((fields) => moveItem(fields, fromIndex, toIndex)),
    [onUpdate],
  );

  return (
    <ReorderableList<StepField>
      items={stepFields}
      getKey={(field) => String(field.key)}
      getLabel={describeStep}
      renderItem={renderStep}
      onMove={moveStep}
      header={header}
      footer={footer}
    />
  );
}
