import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';

interface Stat {
  value: string;
  label: string;
}

/** A row of figures, each with its label. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <Row wrap align="stretch">
      {stats.map(({ value, label }) => (
        <Card key={label} accessible padding="none" style={styles.tile}>
          <Text variant="figure">{value}</Text>
          <Text variant="small" color="textSecondary" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', alignItems: 'center', paddingVertical: 14, paddingHorizontal: 4 },
});
