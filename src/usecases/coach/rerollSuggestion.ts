import { saveRerollCount } from '@/db/repositories/coachRerollRepository';
import { countRemainingRerolls, suggestSession } from '@/engines/coach';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';
import { ensureSuggestion, loadCoachScope, replaceSuggestion } from './currentSuggestion';

type RerollResult = 'rerolled' | 'limit_reached' | 'no_other_option';

/** Replaces the suggestion with the next idea. Only a reroll that succeeds counts toward the daily limit. */
export function rerollSuggestion(dependencies: Dependencies): Promise<RerollResult> {
  const context = createRequestContext(dependencies);
  return commitChange(dependencies, async (database) => {
    const scope = await loadCoachScope(database, dependencies.keyValueStore, context);
    if (countRemainingRerolls(scope.rerollCount, context.entitlement.premiumActive) === 0) return 'limit_reached';

    const count = scope.rerollCount + 1;
    const previous = await ensureSuggestion(scope);
    const suggestion =
      previous && suggestSession(scope.coachContext, { filters: scope.filters, variation: count, previous });
    if (!suggestion) return 'no_other_option';

    await saveRerollCount(database, { date: context.today, count });
    await replaceSuggestion(scope, suggestion);
    return 'rerolled';
  });
}
