import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { PoolTooSmallCard } from '@/components/today/PoolTooSmallCard';
import { EmptyState, QueryView, Sheet } from '@/components/ui';
import { hasFilters } from '@/engines/coach';
import { useQuery } from '@/hooks/useQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { type CoachFilters, NO_COACH_FILTERS } from '@/types/coach';
import { type CoachOverview, loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { setCoachFilters } from '@/usecases/coach/setCoachFilters';

import { CoachFilterBar } from './CoachFilterBar';
import { CoachPortrait } from './CoachPortrait';
import { SuggestionActions } from './SuggestionActions';
import { SuggestionSummary } from './SuggestionSummary';

/** Mount it to open it. It returns after the preview or the Paywall, and closes once either has led to the Player. */
export function CoachSheet({ onClose }: { onClose(): void }) {
  const isPlayerOpen = usePathname().startsWith('/player/');
  useEffect(() => {
    if (isPlayerOpen) onClose();
  }, [isPlayerOpen, onClose]);

  return (
    <Sheet visible title="Fern suggests" onClose={onClose}>
      <CoachQuery />
    </Sheet>
  );
}

/** Mounted only while the sheet is shown, so a covered sheet generates nothing. */
function CoachQuery() {
  const query = useQuery(loadCoachOverview);
  return <QueryView query={query}>{(overview) => <CoachContent overview={overview} />}</QueryView>;
}

function CoachContent({ overview }: { overview: CoachOverview }) {
  const runAction = useRunAction();
  const { plan, filters, isStarted, remainingRerollCount } = overview;
  const changeFilters = (newFilters: CoachFilters) =>
    runAction((dependencies) => setCoachFilters(dependencies, newFilters));

  if (!plan && !hasFilters(filters)) return <PoolTooSmallCard />;
  return (
    <>
      <CoachFilterBar filters={filters} onChange={changeFilters} />
      {plan ? (
        <>
          <SuggestionSummary plan={plan} />
          <SuggestionActions plan={plan} isStarted={isStarted} remainingRerollCount={remainingRerollCount} />
        </>
      ) : (
        <EmptyState
          picture={<CoachPortrait expression="resting" size={88} />}
          title="Nothing fits those filters"
          message="Your level and settings leave too few movements for that mix. Try a shorter length, or change a filter."
          action={{ label: 'Clear filters', onPress: () => changeFilters(NO_COACH_FILTERS) }}
        />
      )}
    </>
  );
}
