import { MovementGuidance } from '@/components/movements/MovementGuidance';
import { SafetyNotice } from '@/components/safety/SafetyNotice';
import { SwapSheet } from '@/components/steps/SwapSheet';
import { Sheet } from '@/components/ui';
import { swapStep } from '@/engines/plan';
import { applySwappedSteps, getStepGuidance } from '@/engines/player';
import type { PlayerSheetName } from '@/hooks/player/usePlayerSheet';
import { useCurrentStep, usePlayerState } from '@/hooks/player/usePlayerState';
import { usePremiumActive, useProfile } from '@/hooks/useAppData';

import { AdjustSheet } from './AdjustSheet';

export function PlayerSheet({ name, onClose }: { name: PlayerSheetName; onClose(): void }) {
  const movement = getStepGuidance(useCurrentStep().step);

  switch (name) {
    case 'safety':
      return (
        <Sheet visible title="Safety notice" onClose={onClose}>
          <SafetyNotice />
        </Sheet>
      );
    case 'guidance':
      return (
        <Sheet visible title={movement.name} onClose={onClose}>
          <MovementGuidance movement={movement} />
        </Sheet>
      );
    case 'swap':
      return <CurrentStepSwapSheet onClose={onClose} />;
    case 'adjust':
      return <AdjustSheet onClose={onClose} />;
  }
}

function CurrentStepSwapSheet({ onClose }: { onClose(): void }) {
  const { steps, stepIndex } = useCurrentStep();
  const updatePlayback = usePlayerState((state) => state.updatePlayback);
  const profile = useProfile();
  const premiumActive = usePremiumActive();
  const target = { steps, stepIndex, firstEditableIndex: stepIndex };

  function swapMovement(movementId: string) {
    const swappedSteps = profile && swapStep({ ...target, constraints: { profile, premiumActive }, movementId });
    if (swappedSteps) updatePlayback((playback) => applySwappedSteps(playback, swappedSteps));
    onClose();
  }

  return <SwapSheet {...target} onSelect={swapMovement} onClose={onClose} />;
}
