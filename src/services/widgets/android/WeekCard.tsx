import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import type { DayContent } from '../dayContent';
import { StreakLabel } from './StreakLabel';
import { WidgetCaption } from './WidgetCaption';
import { createLeafSvg, createWeekDaySvg } from './widgetIcons';
import { CARD_WIDTH } from './widgetLayout';
import type { WidgetColors } from './widgetTheme';

const INITIAL_SIZE = 11;
const MARK_SIZE = 16;
const STREAK_SIZE = 13;
const LEAF_SIZE = 44;

interface WeekCardProps {
  content: DayContent;
  colors: WidgetColors;
}

/** The week and the streak, or a leaf when the snapshot has neither. */
export function WeekCard({ content, colors }: WeekCardProps) {
  const cardStyle: FlexWidgetStyle = {
    width: CARD_WIDTH,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.card,
  };

  if (content.streakLabel === null) {
    return (
      <FlexWidget style={cardStyle}>
        <SvgWidget svg={createLeafSvg(colors)} style={{ width: LEAF_SIZE, height: LEAF_SIZE }} />
      </FlexWidget>
    );
  }

  return (
    <FlexWidget style={cardStyle}>
      <FlexWidget style={{ flexDirection: 'row', flexGap: 3, marginBottom: 12 }}>
        {content.weekDays.map((weekDay) => (
          <FlexWidget key={weekDay.date} style={{ alignItems: 'center', flexGap: 4 }}>
            <WidgetCaption
              text={weekDay.initial}
              size={INITIAL_SIZE}
              color={weekDay.isToday ? colors.primary : colors.textSecondary}
            />
            <SvgWidget svg={createWeekDaySvg(weekDay, colors)} style={{ width: MARK_SIZE, height: MARK_SIZE }} />
          </FlexWidget>
        ))}
      </FlexWidget>
      <StreakLabel text={content.streakLabel} size={STREAK_SIZE} colors={colors} />
    </FlexWidget>
  );
}
