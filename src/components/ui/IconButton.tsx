import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress?(): void;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'outlined' && { backgroundColor: colors.card, borderColor: colors.divider, borderWidth: 1 },
        variant === 'primary' && { backgroundColor: colors.primary },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
