import { FlexWidget } from 'react-native-android-widget';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import type { DayContent } from '../dayContent';
import { DaySummary } from './DaySummary';
import { WeekCard } from './WeekCard';
import { calculateWidgetLayout, CARD_GAP, type WidgetFrame } from './widgetLayout';
import type { WidgetColors } from './widgetTheme';

const TODAY_URI = 'sorrel:///';

interface TodayWidgetProps {
  content: DayContent;
  frame: WidgetFrame;
  themeColors: Colors;
}

/** Android picks the tree that matches the system's appearance. */
export function renderTodayWidget(content: DayContent, frame: WidgetFrame) {
  return {
    light: <TodayWidget content={content} frame={frame} themeColors={LIGHT_COLORS} />,
    dark: <TodayWidget content={content} frame={frame} themeColors={DARK_COLORS} />,
  };
}

/** The library calls the components of this directory as plain functions, so they cannot use hooks or return null. */
function TodayWidget({ content, frame, themeColors }: TodayWidgetProps) {
  const layout = calculateWidgetLayout(frame);
  // The theme types its colors as strings. Those that the widget uses are all hexadecimal.
  const colors = themeColors as WidgetColors;

  return (
    <FlexWidget
      accessibilityLabel={content.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URI }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: CARD_GAP,
        padding: layout.padding,
        borderRadius: 24,
        backgroundColor: colors.background,
      }}
    >
      <DaySummary content={content} layout={layout} colors={colors} />
      {layout.hasCard && <WeekCard content={content} colors={colors} />}
    </FlexWidget>
  );
}
