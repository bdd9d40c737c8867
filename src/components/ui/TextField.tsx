import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADII, SPACING, TEXT_STYLES, useTheme } from '@/theme';

import { ErrorText } from './ErrorText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers alone. For a search field, whose icon and placeholder explain it. */
  hideLabel?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, hideLabel, error, icon, trailing, ...inputProps }: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <Row
        gap="none"
        style={[
          styles.field,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.outline },
          isFocused && [styles.focusRing, { outlineColor: colors.primary }],
        ]}
      >
        {icon && (
          <Row style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </Row>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.decorRose}
          style={[styles.input, { color: colors.text }]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADII.sm },
  focusRing: { outlineWidth: 1, outlineStyle: 'solid' },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
