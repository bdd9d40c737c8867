import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { ProgramRow, ProgramTile } from './ProgramLink';

const GAP = 14;
const MIN_FOUR_COLUMN_WIDTH = 1100;

/** Rows on a phone, and a grid on a wide screen. Renders nothing when `statuses` is empty. */
export function ProgramList({ title, statuses }: { title: string; statuses: ProgramStatus[] }) {
  const { isWide, width } = useWindowLayout();
  if (statuses.length === 0) return null;
  const columnCount = width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;

  return (
    <Column style={styles.list}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {isWide ? (
        <Row wrap gap="none" align="stretch" style={styles.grid}>
          {statuses.map((status) => (
            <View key={status.program.id} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
              <ProgramTile status={status} />
            </View>
          ))}
        </Row>
      ) : (
        statuses.map((status) => <ProgramRow key={status.program.id} status={status} />)
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  grid: { margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
