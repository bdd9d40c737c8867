import { router } from 'expo-router';

import { Button, Column, ListGroup, Row, Text } from '@/components/ui';
import type { HistoryEntry } from '@/db/repositories/historyRepository';

import { HistoryRow } from './HistoryRow';

export function RecentHistory({ entries }: { entries: HistoryEntry[] }) {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="heading">Recent</Text>
        <Button label="All history" variant="link" onPress={() => router.navigate('/history')} />
      </Row>
      <ListGroup>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Column>
  );
}
