import { readCoachState, writeCoachState } from '@/storage/coachStorage';
import type { CoachFilters } from '@/types/coach';

import { createRequestContext, type Dependencies } from '../Dependencies';

/** The filters hold for the rest of the local date. */
export function setCoachFilters(dependencies: Dependencies, filters: CoachFilters): 'saved' | 'premium_required' {
  const { today, entitlement } = createRequestContext(dependencies);
  if (!entitlement.premiumActive) return 'premium_required';

  const suggestion = readCoachState(dependencies.keyValueStore)?.suggestion ?? null;
  writeCoachState(dependencies.keyValueStore, { date: today, filters, suggestion });
  dependencies.refreshDerivedData();
  return 'saved';
}
