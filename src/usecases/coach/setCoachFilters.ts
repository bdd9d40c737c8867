import { writeCoachFilters } from '@/storage/coachStorage';
import type { CoachFilters } from '@/types/coach';

import { createRequestContext, type Dependencies } from '../Dependencies';

/** The filters hold for the rest of the local date. */
export function setCoachFilters(dependencies: Dependencies, filters: CoachFilters): 'saved' | 'premium_required' {
  const { today, entitlement } = createRequestContext(dependencies);
  if (!entitlement.premiumActive) return 'premium_required';

  writeCoachFilters(dependencies.keyValueStore, today, filters);
  dependencies.refreshDerivedData();
  return 'saved';
}
