import { Chip, type IconName } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { selectPlanVariant } from '@/usecases/plans/selectPlanVariant';
import type { PlannedSession } from '@/usecases/today/loadToday';

const VARIANTS: { variant: 'lighter' | 'quicker'; label: string; icon: IconName }[] = [
  { variant: 'lighter', label: 'Lighter', icon: 'feather' },
  { variant: 'quicker', label: 'Quicker', icon: 'timer-outline' },
];

/** The two chips are exclusive, and the active one returns to the standard plan. */
export function VariantChips({ session: { plan, availableVariants } }: { session: PlannedSession }) {
  const runAction = useRunAction();
  return VARIANTS.map(({ variant, label, icon }) => {
    const isSelected = plan.variant === variant;
    return (
      <Chip
        key={variant}
        label={label}
        icon={icon}
        selected={isSelected}
        disabled={!isSelected && !availableVariants[variant]}
        onPress={() =>
          runAction((dependencies) => selectPlanVariant(dependencies, plan.id, isSelected ? 'standard' : variant))
        }
      />
    );
  });
}

/** Returns why a chip is disabled, or null if both are available. */
export function explainUnavailableVariants({ availableVariants }: PlannedSession): string | null {
  const names = VARIANTS.map(({ variant }) => variant).filter((variant) => !availableVariants[variant]);
  if (names.length === 0) return null;
  return `Your preferences leave too few movements for a ${names.join(' or ')} session today.`;
}
