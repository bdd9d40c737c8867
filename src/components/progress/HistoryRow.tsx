import { router } from 'expo-router';
import { useCallback } from 'react';

import { MediaFrame } from '@/components/movements/MediaFrame';
import { MovementStill } from '@/components/movements/MovementStill';
import { STEP_STILL_WIDTH } from '@/components/steps/StepRow';
import { ListRow } from '@/components/ui';
import type { HistoryEntry } from '@/db/repositories/historyRepository';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import { loadRunCoverMovementId } from '@/usecases/progress/loadHistory';
import { formatMinutes } from '@/utils/format';

import { formatRelativeDate } from './formatProgress';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const today = useToday();
  return (
    <ListRow
      title={entry.title}
      description={`${formatRelativeDate(entry.date, today)} · ${formatMinutes(entry.activeMinutes)} min`}
      leading={<RunCover runId={entry.runId} />}
      onPress={() => router.navigate({ pathname: '/history/[logId]', params: { logId: entry.id } })}
    />
  );
}

/** Loads its own run, so that a long list reads the steps of its mounted rows alone. */
function RunCover({ runId }: { runId: string }) {
  const query = useQuery(useCallback((dependencies) => loadRunCoverMovementId(dependencies, runId), [runId]));
  if (query.status !== 'ready') return <MediaFrame style={{ width: STEP_STILL_WIDTH }}>{null}</MediaFrame>;
  return <MovementStill movementId={query.data} width={STEP_STILL_WIDTH} />;
}
