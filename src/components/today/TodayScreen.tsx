import { useState } from 'react';

import { CoachSheet } from '@/components/coach/CoachSheet';
import { LevelUpOffer } from '@/components/coach/LevelUpOffer';
import { SavedSessionsLink } from '@/components/coach/SavedSessionsLink';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { ActiveProgramCards } from '@/components/programs/ActiveProgramCards';
import { Column, QueryView, Screen, ScreenTitle } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import type { LocalDate } from '@/types/common';
import { loadToday, type TodayOverview } from '@/usecases/today/loadToday';
import { formatDate } from '@/utils/format';

import { CoachGreeting } from './CoachGreeting';
import { DaySheet } from './DaySheet';
import { DoneCard } from './DoneCard';
import { getGreeting } from './greeting';
import { PoolTooSmallCard } from './PoolTooSmallCard';
import { QuotaAndStreak } from './QuotaAndStreak';
import { RestDayCard } from './RestDayCard';
import { ResumeBanner } from './ResumeBanner';
import { SessionCard } from './SessionCard';
import { WeekStrip } from './WeekStrip';
import { VerificationNotice } from '../paywall/VerificationNotice';

export function TodayScreen() {
  const query = useQuery(loadToday);
  return (
    <Screen width="wide">
      <QueryView query={query}>{(overview) => overview && <TodayContent overview={overview} />}</QueryView>
    </Screen>
  );
}

function TodayContent({ overview }: { overview: TodayOverview }) {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [isCoachOpen, setIsCoachOpen] = useState(false);
  const openCoach = () => setIsCoachOpen(true);

  return (
    <>
      <Column style={{ gap: 14 }}>
        <ScreenTitle
          overline={formatDate(overview.today, 'weekdayMonthDay')}
          title={getGreeting(overview.now)}
          action={<SettingsButton />}
        />
        <WeekStrip week={overview.week} today={overview.today} onSelectDate={setSelectedDate} />
        <CoachGreeting overview={overview} onAskCoach={openCoach} />
        <VerificationNotice />
        {overview.unfinishedRun && <ResumeBanner run={overview.unfinishedRun} />}
        <LevelUpOffer />
        <DayCard overview={overview} onAskCoach={openCoach} />
        <QuotaAndStreak overview={overview} />
        <ActiveProgramCards />
        <SavedSessionsLink />
      </Column>
      <CoachSheet visible={isCoachOpen} onClose={() => setIsCoachOpen(false)} />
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
  return session.status === 'rest_day' ? <RestDayCard overview={overview} /> : <PoolTooSmallCard />;
}
