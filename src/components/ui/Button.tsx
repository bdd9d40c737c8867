import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, type ColorName, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { content: 'primary', background: 'tint', border: 'divider' },
  danger: { content: 'danger', background: 'tint', border: 'divider' },
  link: { content: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A lower button with smaller text, for a secondary action in a card or a row. A link is always compact. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, compact, busy, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  const isCompact = compact || variant === 'link';

  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && border ? { backgroundColor: colors[background], borderColor: colors[border] } : styles.link,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !busy && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, borderRadius: RADII.lg },
  link: { borderWidth: 0, paddingHorizontal: 0 },
});
