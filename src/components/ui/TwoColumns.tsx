import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Column } from './Flex';

interface TwoColumnsProps {
  /** When false, the columns are stacked. Their content keeps its state when this changes. */
  isSideBySide: boolean;
  children: [ReactNode, ReactNode];
}

export function TwoColumns({ isSideBySide, children: [first, second] }: TwoColumnsProps) {
  return (
    <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
      <Column fill={isSideBySide} gap="md">
        {first}
      </Column>
      <Column fill={isSideBySide} gap="md">
        {second}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  stacked: { gap: SPACING.md },
});
