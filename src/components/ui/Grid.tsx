import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CELL_PADDING = 6;
/** Below 100, because a rounding error in Yoga would otherwise wrap the last cell of a row at some widths. */
const ROW_WIDTH_PERCENT = 99.99;

/** Equal columns, for a list that is too short to need virtualization. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%`, padding: CELL_PADDING }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
});
