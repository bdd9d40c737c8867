import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Query } from '@/hooks/useQuery';
import { SPACING, useTheme } from '@/theme';

import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Renders the data of `query`, or its loading or failed state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { colors } = useTheme();
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') {
    return <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.accent} style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn’t load"
      message="Your data is safe. Check that your device has free space, then try again."
      action={{ label: 'Try again', onPress: query.retry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
