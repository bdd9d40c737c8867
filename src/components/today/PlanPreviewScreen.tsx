import { useCallback, useState } from 'react';

import { describePlan } from '@/components/steps/describePlan';
import { StepList } from '@/components/steps/StepList';
import { SwapSheet } from '@/components/steps/SwapSheet';
import { Button, IconButton, QueryScreen, Screen, ScreenTitle, TopBar } from '@/components/ui';
import { describeStep } from '@/engines/player';
import { useCloseAtMidnight } from '@/hooks/useCloseAtMidnight';
import { useQuery } from '@/hooks/useQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import { useStartRun } from '@/hooks/useStartRun';
import { isDailyPlanId } from '@/usecases/plans/dailyPlans';
import { loadPlanPreview, type PlanPreview } from '@/usecases/plans/loadPlanPreview';
import { swapPlanStep } from '@/usecases/plans/swapPlanStep';
import type { RunSource } from '@/usecases/runs/resolveRunSource';

export function PlanPreviewScreen({ planId }: { planId: string }) {
  const query = useQuery(useCallback((dependencies) => loadPlanPreview(dependencies, planId), [planId]));
  const { isClosing } = useCloseAtMidnight(isDailyPlanId(planId));
  if (isClosing) return null;
  return (
    <QueryScreen query={query} subject="session">
      {(preview) => <PlanPreviewContent {...preview} />}
    </QueryScreen>
  );
}

function PlanPreviewContent({ plan, isStarted }: PlanPreview) {
  const runAction = useRunAction();
  const showNotice = useShowNotice();
  const startSession = useStartRun();
  const [swapIndex, setSwapIndex] = useState<number | null>(null);
  const source: RunSource = plan.source === 'daily' ? { kind: 'daily' } : { kind: 'coach', planId: plan.id };

  function swapMovement(stepIndex: number, movementId: string) {
    setSwapIndex(null);
    runAction(async (dependencies) => {
      const result = await swapPlanStep(dependencies, { planId: plan.id, stepIndex, movementId });
      if (result === 'unavailable') showNotice('That movement no longer fits this session.');
    });
  }

  return (
    <Screen
      header={<TopBar />}
      footer={
        <Button
          label={isStarted ? 'Resume' : 'Start'}
          icon="play"
          onPress={() => startSession(source, { replaceScreen: true })}
        />
      }
    >
      <ScreenTitle title={plan.title} subtitle={describePlan(plan)} />
      <StepList
        steps={plan.steps}
        renderAction={(step, stepIndex) =>
          !isStarted && (
            <IconButton
              icon="swap-horizontal"
              label={`Swap ${describeStep(step)}`}
              variant="plain"
              color="accent"
              onPress={() => setSwapIndex(stepIndex)}
            />
          )
        }
      />
      {swapIndex !== null && swapIndex < plan.steps.length && (
        <SwapSheet
          steps={plan.steps}
          stepIndex={swapIndex}
          firstEditableIndex={0}
          onSelect={(movementId) => swapMovement(swapIndex, movementId)}
          onClose={() => setSwapIndex(null)}
        />
      )}
    </Screen>
  );
}
