import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Button, EmptyState, Grid, QueryView, Screen, ScreenTitle, Text } from '@/components/ui';
import { usePremiumActive } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Routine } from '@/types/routine';
import { loadRoutines } from '@/usecases/routines/loadRoutines';

import { RoutineCard } from './RoutineCard';

const PREMIUM_NOTE = 'Building routines is free. Playing them is part of Premium.';

export function RoutinesScreen() {
  const query = useQuery(loadRoutines);
  return (
    <Screen width="wide">
      <ScreenTitle title="Routines" action={<SettingsButton />} />
      <QueryView query={query}>{(routines) => <RoutineList routines={routines} />}</QueryView>
    </Screen>
  );
}

function RoutineList({ routines }: { routines: Routine[] }) {
  const premiumActive = usePremiumActive();
  const { isWide } = useWindowLayout();
  const openEditor = () => router.navigate('/routines/new');

  if (routines.length === 0) {
    return (
      <EmptyState
        picture={<CoachPortrait expression="suggesting" size={160} />}
        title="Make it your own"
        message={`Put the movements you love in your own order, for as long as you like.${premiumActive ? '' : ` ${PREMIUM_NOTE}`}`}
        action={{ label: 'New routine', onPress: openEditor }}
      />
    );
  }
  return (
    <>
      <Button
        label="New routine"
        icon="plus"
        variant="secondary"
        onPress={openEditor}
        style={isWide && styles.wideButton}
      />
      <Grid columnCount={isWide ? 2 : 1}>
        {routines.map((routine) => (
          <RoutineCard key={routine.id} routine={routine} />
        ))}
      </Grid>
      {!premiumActive && (
        <Text variant="small" color="textSecondary">
          {PREMIUM_NOTE}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { alignSelf: 'flex-start' },
});
