import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { DayContent } from '../dayContent';
import { StreakLabel } from './StreakLabel';
import { WeekStrip } from './WeekStrip';
import { WidgetCaption } from './WidgetCaption';
import { MAX_TITLE_LINE_COUNT, type WidgetLayout } from './widgetLayout';
import { WIDGET_FONTS, type WidgetColors } from './widgetTheme';

const HEADING_SCALE = 0.9;

interface DaySummaryProps {
  content: DayContent;
  layout: WidgetLayout;
  colors: WidgetColors;
}

/** The title and the detail, with the week and the streak below them when the widget has no card. */
export function DaySummary({ content, layout, colors }: DaySummaryProps) {
  const streakLabel = selectStreakLabel(content, layout.maxStreakLabelLength);

  return (
    <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
      {layout.hasHeading && (
        <WidgetCaption
          text={streakLabel === null ? 'SORREL' : 'TODAY'}
          size={layout.captionSize * HEADING_SCALE}
          color={content.kind === 'done' ? colors.positive : colors.accent}
          letterSpacing={0.6}
        />
      )}
      <TextWidget
        text={content.title}
        maxLines={MAX_TITLE_LINE_COUNT}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontFamily: WIDGET_FONTS.title,
          fontSize: layout.titleSize,
          lineHeight: layout.titleLineHeight,
          color: colors.text,
        }}
      />
      <WidgetCaption
        text={content.detail}
        size={layout.captionSize}
        color={colors.textSecondary}
        maxLines={streakLabel === null ? 2 : 1}
      />
      <FlexWidget style={{ flex: 1 }} />
      {streakLabel !== null && layout.hasWeekBelow && (
        <WeekStrip weekDays={content.weekDays} width={layout.columnWidth} colors={colors} />
      )}
      {streakLabel !== null && !layout.hasCard && (
        <StreakLabel text={streakLabel} size={layout.captionSize} colors={colors} />
      )}
    </FlexWidget>
  );
}

function selectStreakLabel({ streakLabel, shortStreakLabel }: DayContent, maxLength: number): string | null {
  if (streakLabel === null || streakLabel.length <= maxLength) return streakLabel;
  return shortStreakLabel ?? streakLabel;
}
