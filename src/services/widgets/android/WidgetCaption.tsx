import { type HexColor, TextWidget } from 'react-native-android-widget';

import { WIDGET_FONTS } from './widgetTheme';

interface WidgetCaptionProps {
  text: string;
  size: number;
  color: HexColor;
  maxLines?: number;
  letterSpacing?: number;
}

export function WidgetCaption({ text, size, color, maxLines = 1, letterSpacing }: WidgetCaptionProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: WIDGET_FONTS.caption, fontSize: size, color, letterSpacing }}
    />
  );
}
