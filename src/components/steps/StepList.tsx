import type { ReactNode } from 'react';

import { PHASE_LABELS } from '@/catalog/labels';
import { Column, ListGroup } from '@/components/ui';
import { PHASES } from '@/types/movement';
import type { Step } from '@/types/plan';

import { StepRow } from './StepRow';

interface StepListProps {
  steps: Step[];
  renderAction?(step: Step, stepIndex: number): ReactNode;
}

/** The steps of a plan, grouped by phase. */
export function StepList({ steps, renderAction }: StepListProps) {
  const phases = PHASES.filter((phase) => steps.some((step) => step.phase === phase));
  return (
    <Column gap="md">
      {phases.map((phase) => (
        <ListGroup key={phase} title={PHASE_LABELS[phase]}>
          {steps.map(
            (step, stepIndex) =>
              step.phase === phase && (
                <StepRow key={stepIndex} step={step} trailing={renderAction?.(step, stepIndex)} />
              ),
          )}
        </ListGroup>
      ))}
    </Column>
  );
}
