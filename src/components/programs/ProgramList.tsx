import { StyleSheet } from 'react-native';

import { Column, Grid, SectionLabel } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { ProgramRow, ProgramTile } from './ProgramLink';

const MIN_FOUR_COLUMN_WIDTH = 1100;

/** Rows on a phone, and a grid on a wide screen. Renders nothing when `statuses` is empty. */
export function ProgramList({ title, statuses }: { title: string; statuses: ProgramStatus[] }) {
  const { isWide, width } = useWindowLayout();
  if (statuses.length === 0) return null;

  return (
    <Column style={styles.list}>
      <SectionLabel>{title}</SectionLabel>
      {isWide ? (
        <Grid columnCount={width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3}>
          {statuses.map((status) => (
            <ProgramTile key={status.program.id} status={status} />
          ))}
        </Grid>
      ) : (
        statuses.map((status) => <ProgramRow key={status.program.id} status={status} />)
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
});
