import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant, useTheme } from '@/theme';

import { addDirectionMarks } from './addDirectionMarks';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    >
      {addDirectionMarks(children)}
    </NativeText>
  );
}
