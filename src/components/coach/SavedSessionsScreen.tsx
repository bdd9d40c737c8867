import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, QueryView, Screen, ScreenTitle, TopBar } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { loadSavedSessions } from '@/usecases/coach/loadSavedSessions';

import { CoachPortrait } from './CoachPortrait';
import { CoachSheet } from './CoachSheet';
import { SavedSessionCard } from './SavedSessionCard';

const CELL_PADDING = SPACING.md / 2;

export function SavedSessionsScreen() {
  const query = useQuery(loadSavedSessions);
  const columnCount = useWindowLayout().isWide ? 2 : 1;
  const [isCoachOpen, setIsCoachOpen] = useState(false);

  return (
    <Screen header={<TopBar />} scrollable={false} width="wide">
      <QueryView query={query}>
        {(sessions) => (
          <FlatList
            // FlatList cannot change its column count in place.
            key={columnCount}
            numColumns={columnCount}
            data={sessions}
            keyExtractor={({ plan }) => plan.id}
            renderItem={({ item }) => (
              <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <SavedSessionCard {...item} />
              </View>
            )}
            showsVerticalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
            ListHeaderComponentStyle={styles.cell}
            ListHeaderComponent={<ScreenTitle title="Saved for later" />}
            ListEmptyComponent={
              <EmptyState
                picture={<CoachPortrait expression="suggesting" size={140} />}
                title="Nothing saved yet"
                message="When Fern suggests a session that you’d like to do another time, save it and it will wait here."
                action={{ label: 'Ask Fern', onPress: () => setIsCoachOpen(true) }}
              />
            }
          />
        )}
      </QueryView>
      {isCoachOpen && <CoachSheet onClose={() => setIsCoachOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -CELL_PADDING },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  cell: { paddingHorizontal: CELL_PADDING },
});
