import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { WidgetCaption } from './WidgetCaption';
import { createLeafSvg } from './widgetIcons';
import { STREAK_ICON_GAP } from './widgetLayout';
import type { WidgetColors } from './widgetTheme';

interface StreakLabelProps {
  text: string;
  size: number;
  colors: WidgetColors;
}

export function StreakLabel({ text, size, colors }: StreakLabelProps) {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: STREAK_ICON_GAP }}>
      <SvgWidget svg={createLeafSvg(colors)} style={{ width: size, height: size }} />
      <WidgetCaption text={text} size={size} color={colors.positive} />
    </FlexWidget>
  );
}
