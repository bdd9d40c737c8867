import { Button, Column, Row, Text } from '@/components/ui';
import { useBusyAction } from '@/hooks/useBusyAction';

import { loadSampleHistory, SAMPLE_HISTORIES } from '../sample/loadSampleHistory';

export function SampleHistorySection({ onLoaded }: { onLoaded(): void }) {
  const { isBusy, runAction } = useBusyAction();
  return (
    <Column>
      <Text variant="label" color="textSecondary">
        Replace all data with a sample history
      </Text>
      <Row wrap>
        {SAMPLE_HISTORIES.map((history) => (
          <Button
            key={history.label}
            label={history.label}
            variant="secondary"
            compact
            disabled={isBusy}
            onPress={() => runAction((dependencies) => loadSampleHistory(dependencies, history).then(onLoaded))}
          />
        ))}
      </Row>
    </Column>
  );
}
