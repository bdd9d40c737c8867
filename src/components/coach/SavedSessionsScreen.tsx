import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState, QueryView, Screen, ScreenTitle, TopBar } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { SPACING } from '@/theme';
import { loadSavedSessions } from '@/usecases/coach/loadSavedSessions';

import { CoachPortrait } from './CoachPortrait';
import { CoachSheet } from './CoachSheet';
import { SavedSessionCard } from './SavedSessionCard';

export function SavedSessionsScreen() {
  const query = useQuery(loadSavedSessions);
  const [isCoachOpen, setIsCoachOpen] = useState(false);

  return (
    <Screen header={<TopBar />} scrollable={false}>
      <QueryView query={query}>
        {(sessions) => (
          <FlatList
            data={sessions}
            keyExtractor={({ plan }) => plan.id}
            renderItem={({ item }) => <SavedSessionCard {...item} />}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.list}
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
  list: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
