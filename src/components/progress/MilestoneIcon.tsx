import { StyleSheet, View } from 'react-native';

import { Icon, IconBadge, type IconName } from '@/components/ui';
import { RADII, useTheme } from '@/theme';
import type { MilestoneKind } from '@/types/milestone';

const ICON_SIZE = 48;

const MILESTONE_ICONS: Record<MilestoneKind, IconName> = {
  first_session: 'sprout',
  sessions_5: 'leaf',
  sessions_25: 'flower-tulip',
  sessions_100: 'tree',
  streak_7: 'white-balance-sunny',
  minutes_300: 'timer-sand-complete',
};

/** Decorative: the text beside it must name the milestone. */
export function MilestoneIcon({ kind, earned }: { kind: MilestoneKind; earned: boolean }) {
  const { colors } = useTheme();
  if (earned) return <IconBadge icon={MILESTONE_ICONS[kind]} tone="positive" size={ICON_SIZE} />;
  return (
    <View style={[styles.outline, { borderColor: colors.outline }]}>
      <Icon name={MILESTONE_ICONS[kind]} size={ICON_SIZE / 2} color="outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.round,
  },
});
