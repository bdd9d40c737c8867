import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { ProgramProgressCard } from '@/components/programs/ProgramProgressCard';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { describeNextSession } from '@/components/today/describeNextSession';
import { Button, Column, QueryScreen, Screen, StatTiles, Text } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useChime } from '@/hooks/player/useChime';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { loadRunSummary, type RunSummary } from '@/usecases/runs/loadRunSummary';
import { formatMinutes, formatNumber } from '@/utils/format';

import { FeedbackQuestion } from './FeedbackQuestion';
import { MilestoneCard } from './MilestoneCard';

const PORTRAIT_HEIGHT_RATIO = 0.21;

export function SummaryScreen({ runId, playsChime }: { runId: string; playsChime: boolean }) {
  const query = useQuery(useCallback((dependencies) => loadRunSummary(dependencies, runId), [runId]));
  const playChime = useChime('session_end');

  useEffect(() => {
    if (playsChime) playChime();
  }, [playsChime, playChime]);

  return (
    <QueryScreen query={query} subject="session">
      {(summary) => <SummaryContent {...summary} />}
    </QueryScreen>
  );
}

function SummaryContent({ run, log, streak, earnedMilestones, nextSessionDate }: RunSummary) {
  const today = useToday();
  const { height } = useWindowLayout();

  return (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <Column gap="md" justify="center" style={styles.content}>
        <Column align="center">
          <CoachPortrait expression="celebrating" size={Math.round(height * PORTRAIT_HEIGHT_RATIO)} />
          <Column gap="none">
            <Text variant="title" align="center">
              Nicely done
            </Text>
            <Text color="textSecondary" align="center">
              {describeNextSession(nextSessionDate, today)}
            </Text>
          </Column>
        </Column>
        <Column>
          <StatTiles
            stats={[
              { value: formatMinutes(log.activeMinutes), label: 'active min' },
              { value: formatNumber(log.kcalEstimate), label: 'kcal approx.' },
              { value: formatNumber(streak), label: 'day streak' },
            ]}
          />
          {run.programDay && <ProgramProgressCard programId={run.programDay.programId} />}
          {earnedMilestones.map((kind) => (
            <MilestoneCard key={kind} kind={kind} />
          ))}
        </Column>
        <FeedbackQuestion log={log} />
        <ReminderOffer sessionStartedAt={run.startedAt} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
