import { useCallback, useState } from 'react';

import {
  ConfirmSheet,
  IconButton,
  ListGroup,
  QueryScreen,
  Screen,
  ScreenTitle,
  StatTiles,
  Text,
  TopBar,
} from '@/components/ui';
import { listPlayedSteps } from '@/engines/player';
import { navigateBack } from '@/hooks/navigation';
import { useToday } from '@/hooks/useAppData';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useQuery } from '@/hooks/useQuery';
import type { Feedback } from '@/types/log';
import { deleteHistoryEntry } from '@/usecases/progress/deleteHistoryEntry';
import { type HistoryDetail, loadHistoryDetail } from '@/usecases/progress/loadHistory';
import { formatNumber, formatMinutes } from '@/utils/format';

import { formatRelativeDate } from './formatProgress';
import { PlayedStepRow } from './PlayedStepRow';

const FEEDBACK_DESCRIPTIONS: Record<Feedback, string> = {
  too_easy: 'Felt too easy',
  just_right: 'Felt just right',
  too_hard: 'Felt too hard',
};

export function HistoryEntryScreen({ logId }: { logId: string }) {
  const query = useQuery(useCallback((dependencies) => loadHistoryDetail(dependencies, logId), [logId]));
  // The screen stays mounted while it animates out, and must not turn into "not found" during that time.
  const [deletedDetail, setDeletedDetail] = useState<HistoryDetail | null>(null);

  return (
    <QueryScreen query={deletedDetail ? { status: 'ready', data: deletedDetail } : query} subject="session">
      {(detail) => <HistoryEntry {...detail} onDeleted={() => setDeletedDetail(detail)} />}
    </QueryScreen>
  );
}

function HistoryEntry({ log, run, onDeleted }: HistoryDetail & { onDeleted(): void }) {
  const today = useToday();
  const { runAction } = useBusyAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const notes = [!log.guided && 'Finished on your watch', log.feedback && FEEDBACK_DESCRIPTIONS[log.feedback]];

  function confirmDeletion() {
    setIsConfirming(false);
    runAction(async (dependencies) => {
      await deleteHistoryEntry(dependencies, log.id);
      onDeleted();
      navigateBack();
    });
  }

  const deleteButton = (
    <IconButton icon="trash-can-outline" label="Delete from history" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen header={<TopBar actions={deleteButton} />}>
      <ScreenTitle
        overline={formatRelativeDate(log.date, today)}
        title={log.title}
        subtitle={notes.filter(Boolean).join(' · ') || undefined}
      />
      <StatTiles
        stats={[
          { value: formatMinutes(log.activeMinutes), label: 'active min' },
          { value: formatNumber(log.kcalEstimate), label: 'kcal approx.' },
          ...(run ? [createStepCountStat(listPlayedSteps(run.steps).length)] : []),
        ]}
      />
      {run ? (
        <ListGroup title="Movements">
          {run.steps.map((step, stepIndex) => (
            <PlayedStepRow key={stepIndex} step={step} />
          ))}
        </ListGroup>
      ) : (
        <Text color="textSecondary">
          This session’s movements couldn’t be read. It still counts toward your progress.
        </Text>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title="Delete this session?"
        message={`It will no longer count toward your totals or your streak. Your milestones stay${
          run?.countsTowardQuota ? ', and the free session stays used' : ''
        }.`}
        confirmLabel="Delete session"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function createStepCountStat(stepCount: number) {
  return { value: formatNumber(stepCount), label: stepCount === 1 ? 'step' : 'steps' };
}
