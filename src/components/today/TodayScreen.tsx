import { useState } from 'react';

import { CoachSheet } from '@/components/coach/CoachSheet';
import { LevelUpOffer } from '@/components/coach/LevelUpOffer';
import { SavedSessionsLink } from '@/components/coach/SavedSessionsLink';
import { VerificationNotice } from '@/components/paywall/VerificationNotice';
import { ActiveProgramCards } from '@/components/programs/ActiveProgramCards';
import { Column, QueryView, Screen } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LocalDate } from '@/types/common';
import { loadToday, type TodayOverview } from '@/usecases/today/loadToday';

import { CoachGreeting } from './CoachGreeting';
import { DaySheet } from './DaySheet';
import { DoneCard } from './DoneCard';
import { PoolTooSmallCard } from './PoolTooSmallCard';
import { QuotaAndStreak } from './QuotaAndStreak';
import { RestCard } from './RestCard';
import { ResumeBanner } from './ResumeBanner';
import { SessionCard } from './SessionCard';
import { SessionGallery } from './SessionGallery';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  const query = useQuery(loadToday);
  return (
    <Screen width="wide">
      <QueryView query={query}>{(overview) => overview && <TodayContent overview={overview} />}</QueryView>
    </Screen>
  );
}

function TodayContent({ overview }: { overview: TodayOverview }) {
  const { isTablet } = useWindowLayout();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [isCoachOpen, setIsCoachOpen] = useState(false);
  const openCoach = () => setIsCoachOpen(true);

  return (
    <>
      <Column style={{ gap: 14 }}>
        <TodayHeader overview={overview} onSelectDate={setSelectedDate} />
        <CoachGreeting overview={overview} onAskCoach={openCoach} />
        <VerificationNotice />
        {overview.unfinishedRun && <ResumeBanner run={overview.unfinishedRun} />}
        <LevelUpOffer />
        <DayCard overview={overview} onAskCoach={openCoach} />
        <QuotaAndStreak overview={overview} />
        <ActiveProgramCards />
        <SavedSessionsLink />
        {isTablet && <SessionGallery overview={overview} />}
      </Column>
      {isCoachOpen && <CoachSheet onClose={() => setIsCoachOpen(false)} />}
      {selectedDate !== null && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </>
  );
}

function DayCard({ overview, onAskCoach }: { overview: TodayOverview; onAskCoach(): void }) {
  const { session, todaysLogs } = overview;
  if (todaysLogs.length > 0 || session.status === 'completed') {
    return <DoneCard overview={overview} onAskCoach={onAskCoach} />;
  }
  if (session.status === 'planned') return <SessionCard session={session} />;
  return session.status === 'rest_day' ? <RestCard overview={overview} /> : <PoolTooSmallCard />;
}
