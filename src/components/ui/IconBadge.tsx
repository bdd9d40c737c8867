import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: 'accent' | 'positive';
  size?: number;
}

/** A decorative icon on a tinted disc. */
export function IconBadge({ icon, tone = 'accent', size = 48 }: IconBadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tone === 'positive' ? colors.positiveTint : colors.mediaBackdrop,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
