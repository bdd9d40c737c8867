import type { ReactNode } from 'react';

import { PHASE_LABELS } from '@/catalog/labels';
import { Column, ListGroup, Row } from '@/components/ui';
import { SPACING } from '@/theme';
import { PHASES } from '@/types/movement';
import type { Step } from '@/types/plan';

import { StepLink } from './StepLink';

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
                <StepListItem key={stepIndex} step={step} action={renderAction?.(step, stepIndex)} />
              ),
          )}
        </ListGroup>
      ))}
    </Column>
  );
}

/** `action` lies beside the link, because a button must not contain another. */
function StepListItem({ step, action }: { step: Step; action: ReactNode }) {
  if (!action) return <StepLink step={step} />;
  return (
    <Row gap="none" style={{ paddingRight: SPACING.sm }}>
      <Column fill>
        <StepLink step={step} trailing={null} />
      </Column>
      {action}
    </Row>
  );
}
