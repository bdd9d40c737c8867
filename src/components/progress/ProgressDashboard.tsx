import { useDeferredValue } from 'react';

import { Card, Column, TwoColumns } from '@/components/ui';
import { WeightCard } from '@/components/weight/WeightCard';
import { usePremiumActive } from '@/hooks/useAppData';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import type { ProgressOverview } from '@/usecases/progress/loadProgressOverview';

import { CalendarCard } from './CalendarCard';
import { EmptyHistory } from './EmptyHistory';
import { MilestonesCard } from './MilestonesCard';
import { PremiumInsightsCard } from './PremiumInsightsCard';
import { RecentHistory } from './RecentHistory';
import { TotalsSection } from './TotalsSection';
import { WeekCard } from './WeekCard';

export function ProgressDashboard({ totals, milestones, recentEntries, dateRange }: ProgressOverview) {
  const { isWide } = useWindowLayout();
  const premiumActive = usePremiumActive();
  const hasHistory = recentEntries.length > 0;
  // The totals appear first, because the cards take several times longer to render.
  const showsCards = useDeferredValue(true, false);

  return (
    <Column gap="xs">
      <TotalsSection totals={totals} />
      {showsCards && (
        <TwoColumns isSideBySide={isWide}>
          <>
            {!hasHistory && <FirstSessionCard />}
            {premiumActive && <WeekCard {...dateRange} />}
            <MilestonesCard milestones={milestones} />
            {hasHistory && <RecentHistory entries={recentEntries} />}
            {!premiumActive && <PremiumInsightsCard />}
          </>
          <>
            <CalendarCard {...dateRange} />
            <WeightCard />
          </>
        </TwoColumns>
      )}
    </Column>
  );
}

function FirstSessionCard() {
  return (
    <Card padding="none" style={{ paddingHorizontal: SPACING.md }}>
      <EmptyHistory />
    </Card>
  );
}
