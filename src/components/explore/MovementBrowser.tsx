import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MOVEMENTS } from '@/catalog';
import { Column, EmptyState, IconButton, QueryView, TextField } from '@/components/ui';
import { isLocked } from '@/engines/access';
import { MAX_QUERY_LENGTH, searchMovements } from '@/engines/search';
import { usePremiumActive } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import type { Movement } from '@/types/movement';
import { loadFavoriteIds } from '@/usecases/library/favorites';
import { formatNumber } from '@/utils/format';

import { FilterChips, type Filters } from './FilterChips';
import { MovementTile } from './MovementTile';

const NO_FILTERS: Filters = { favoritesOnly: false, styles: [], focusAreas: [] };
const CELL_PADDING = 6;
const INITIAL_ROW_COUNT = 4;
const RENDERED_VIEWPORT_COUNT = 5;

interface MovementBrowserProps {
  maxColumnCount: number;
  /** Must be stable, so that typing does not render every tile again. */
  onSelect(movement: Movement): void;
  /** Scrolls with the list, above the search field. */
  title?: ReactNode;
  addedMovementIds?: string[];
}

/** The search field, the filters and the grid of stills. */
export function MovementBrowser({ maxColumnCount, onSelect, title, addedMovementIds = [] }: MovementBrowserProps) {
  const columnCount = useWindowLayout().hasLargeText ? 1 : maxColumnCount;
  const premiumActive = usePremiumActive();
  const favoritesQuery = useQuery(loadFavoriteIds);
  const [queryText, setQueryText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(queryText);
  const favoriteIds = favoritesQuery.data;

  const movements = useMemo(() => {
    const matches = searchMovements({ ...filters, query }).filter(
      ({ id }) => !filters.favoritesOnly || favoriteIds?.has(id),
    );
    if (query.trim() !== '') return matches;
    // With no query to rank by, the movements that the user can open come first.
    return matches.sort((a, b) => Number(isLocked(a, premiumActive)) - Number(isLocked(b, premiumActive)));
  }, [query, filters, favoriteIds, premiumActive]);

  function clearFilters() {
    setQueryText('');
    setFilters(NO_FILTERS);
  }

  return (
    <FlatList
      // FlatList cannot change its column count in place.
      key={columnCount}
      numColumns={columnCount}
      data={movements}
      keyExtractor={(movement) => movement.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={styles.header}>
          {title}
          <TextField
            label="Search movements"
            hideLabel
            icon="magnify"
            placeholder={`Search ${formatNumber(MOVEMENTS.length)} movements`}
            value={queryText}
            onChangeText={setQueryText}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              queryText !== '' && (
                <IconButton icon="close" label="Clear search" variant="plain" onPress={() => setQueryText('')} />
              )
            }
          />
          <FilterChips filters={filters} onChange={setFilters} />
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={favoritesQuery}>
          {({ size }) => <NoMatches hasNoFavorites={filters.favoritesOnly && size === 0} onClear={clearFilters} />}
        </QueryView>
      }
      renderItem={({ item: movement }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <MovementTile
            movement={movement}
            isFavorite={favoriteIds?.has(movement.id) ?? false}
            isLocked={isLocked(movement, premiumActive)}
            isAdded={addedMovementIds.includes(movement.id)}
            onSelect={onSelect}
          />
        </View>
      )}
    />
  );
}

function NoMatches({ hasNoFavorites, onClear }: { hasNoFavorites: boolean; onClear(): void }) {
  const action = { label: 'Clear filters', onPress: onClear };
  return hasNoFavorites ? (
    <EmptyState
      icon="heart-outline"
      title="No favorites yet"
      message="Tap the heart on a movement to keep it here."
      action={action}
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="No movements found"
      message="Try another word, or fewer filters."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.md - CELL_PADDING, paddingBottom: SPACING.sm },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: 14 },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 14 },
});
