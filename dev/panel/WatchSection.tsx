import { Button, Column, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useAppData';
import { useDependencies } from '@/hooks/useAppRuntime';
import { getDayContent } from '@/services/widgets/dayContent';
import type { PhoneRun } from '@/types/watch';
import { useStore } from 'zustand';

import { createWatchCompletion, type FakeWatchService } from '../fakeWatchService';

/** Shows what the widgets and the watch hold for today, and simulates the watch's Mark done. */
export function WatchSection({ watchService }: { watchService: FakeWatchService }) {
  const { clock } = useDependencies();
  const { snapshot, phoneRunMessage } = useStore(watchService.store);
  const content = getDayContent(snapshot ? JSON.stringify(snapshot) : undefined, useToday());

  function sendCompletion() {
    const completion = snapshot && createWatchCompletion(snapshot, clock.getNow());
    if (completion) watchService.deliverCompletion(completion);
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        Widgets and watch
      </Text>
      <Text variant="small">{[content.title, content.detail, content.streakLabel].filter(Boolean).join(' · ')}</Text>
      {phoneRunMessage?.run && <Text variant="small">{describePhoneRun(phoneRunMessage.run)}</Text>}
      <Row wrap>
        <Button
          label="Mark done on the watch"
          variant="secondary"
          compact
          disabled={content.kind !== 'session'}
          onPress={sendCompletion}
        />
      </Row>
    </Column>
  );
}

function describePhoneRun({ steps, stepIndex, isPaused }: PhoneRun): string {
  return `The watch follows step ${stepIndex + 1} of ${steps.length}${isPaused ? ', paused' : ''}`;
}
