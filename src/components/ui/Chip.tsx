import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Palettes = Record<'selected' | 'unselected', Record<'content' | 'background' | 'border', ColorName>>;

const PALETTES: Palettes = {
  selected: { content: 'onPrimary', background: 'primary', border: 'primary' },
  unselected: { content: 'text', background: 'card', border: 'divider' },
};

const SUBTLE_PALETTES: Palettes = {
  selected: { content: 'primary', background: 'mediaBackdrop', border: 'mediaBackdrop' },
  unselected: { content: 'textSecondary', background: 'background', border: 'divider' },
};

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress' | 'role'> {
  label: string;
  selected: boolean;
  onPress(): void;
  /** `checkbox` toggles by itself, `radio` is one of a set, and `button` opens further choices. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Marks the selected state with a tint, for chips that are usually on. */
  subtle?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  subtle,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const palette = (subtle ? SUBTLE_PALETTES : PALETTES)[selected ? 'selected' : 'unselected'];
  const contentColor = palette.content;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[palette.background], borderColor: colors[palette.border] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="smallStrong" color={contentColor}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.lg,
  },
});
