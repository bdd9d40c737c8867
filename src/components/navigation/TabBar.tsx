import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADII, SPACING, useTheme } from '@/theme';

/** Five labels must fit across a small phone, as in the platforms' own tab bars. */
const MAX_LABEL_FONT_SCALE = 1;

/** iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: { routeName: string; title: string; icon: IconName }[] = [
  { routeName: 'index', title: 'Today', icon: 'white-balance-sunny' },
  { routeName: 'explore', title: 'Explore', icon: 'magnify' },
  { routeName: 'programs', title: 'Programs', icon: 'calendar-check-outline' },
  { routeName: 'routines', title: 'Routines', icon: 'playlist-edit' },
  { routeName: 'progress', title: 'Progress', icon: 'chart-bar' },
];

/** A bar at the bottom in portrait, and a rail at the side in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { isLandscape } = useWindowLayout();
  const placement = isLandscape
    ? [styles.rail, { paddingLeft: insets.left + SPACING.sm, paddingTop: insets.top, paddingBottom: insets.bottom }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }];

  return (
    <View role="tablist" style={[placement, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      {TABS.map(({ routeName, title, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(routeName)}
            style={[
              styles.tab,
              isLandscape ? styles.railTab : styles.barTab,
              isSelected && { backgroundColor: colors.tint },
            ]}
          >
            <Icon name={icon} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', padding: 6, borderTopWidth: 1 },
  rail: { justifyContent: 'center', gap: SPACING.sm, paddingRight: SPACING.sm, borderRightWidth: 1 },
  tab: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADII.md },
  barTab: { flex: 1, maxWidth: 120 },
  railTab: { width: 76 },
});
