import type { Database } from '@/db/Database';
import { getStoredProfile } from '@/db/repositories/profileRepository';
import type { PlanConstraints } from '@/engines/plan';

import type { RequestContext } from '../Dependencies';

export async function loadPlanConstraints(database: Database, context: RequestContext): Promise<PlanConstraints> {
  return { profile: await getStoredProfile(database), premiumActive: context.entitlement.premiumActive };
}
