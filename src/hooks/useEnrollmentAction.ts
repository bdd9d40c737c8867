import type { Dependencies } from '@/usecases/Dependencies';
import type { EnrollmentResult } from '@/usecases/programs/updateEnrollment';

import { useOpenPaywall } from './useOpenPaywall';
import { useRunAction } from './useRunAction';

type EnrollmentAction = (dependencies: Dependencies, programId: string) => Promise<EnrollmentResult>;

/** Returns a function that runs `action` on the program, or opens the Paywall and runs it after a purchase. */
export function useEnrollmentAction(programId: string): (action: EnrollmentAction) => Promise<void> {
  const runAction = useRunAction();
  const openPaywall = useOpenPaywall();
  return function runEnrollmentAction(action): Promise<void> {
    return runAction(async (dependencies) => {
      const result = await action(dependencies, programId);
      if (result === 'premium_required') openPaywall('program', () => runEnrollmentAction(action));
    });
  };
}
