import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card, QueryView } from '@/components/ui';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { SPACING } from '@/theme';

const MOUNTED_VIEWPORT_COUNT = 7;

interface PagedListProps<Item> extends PagedQuery<Item> {
  header: ReactElement;
  emptyState: ReactElement;
  renderRow(item: Item): ReactElement;
}

/** A virtualized list that loads its next page near its end. Its screen must set `scrollable` to false. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, loadNextPage, header, emptyState, renderRow } = props;
  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <Card padding="none">{renderRow(item)}</Card>}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
