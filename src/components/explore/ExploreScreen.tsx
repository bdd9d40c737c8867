import { StyleSheet, View } from 'react-native';

import { openMovement } from '@/components/movements/openMovement';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Screen, ScreenTitle } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { clamp } from '@/utils/clamp';

import { MovementBrowser } from './MovementBrowser';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
const TARGET_COLUMN_WIDTH = 200;

export function ExploreScreen() {
  const { width } = useWindowLayout();
  const columnCount = clamp(Math.floor(width / TARGET_COLUMN_WIDTH), MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);

  return (
    <Screen scrollable={false} width="wide">
      <View style={styles.fullWidth}>
        <MovementBrowser
          maxColumnCount={columnCount}
          onSelect={openMovement}
          title={
            <View style={styles.title}>
              <ScreenTitle title="Explore" action={<SettingsButton />} />
            </View>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list has its own side padding, so that its scroll indicator lies at the edge of the screen.
  fullWidth: { flex: 1, marginHorizontal: -SPACING.md },
  title: { paddingTop: SPACING.md },
});
