import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { DayContent } from '../dayContent';
import { WidgetCaption } from './WidgetCaption';
import { createWeekDaySvg } from './widgetIcons';
import { WEEK_STRIP_HEIGHT } from './widgetLayout';
import type { WidgetColors } from './widgetTheme';

const INITIAL_SIZE = 11;
const MAX_MARK_SIZE = 18;
const MIN_MARK_GAP = 3;

interface WeekStripProps {
  weekDays: DayContent['weekDays'];
  width: number;
  colors: WidgetColors;
}

export function WeekStrip({ weekDays, width, colors }: WeekStripProps) {
  const dayWidth = Math.floor(width / weekDays.length);
  const markSize = Math.min(MAX_MARK_SIZE, dayWidth - MIN_MARK_GAP);

  return (
    <FlexWidget style={{ flexDirection: 'row', height: WEEK_STRIP_HEIGHT }}>
      {weekDays.map((weekDay) => (
        <FlexWidget key={weekDay.date} style={{ width: dayWidth, alignItems: 'center', flexGap: 3 }}>
          <WidgetCaption
            text={weekDay.initial}
            size={INITIAL_SIZE}
            color={weekDay.isToday ? colors.primary : colors.textSecondary}
          />
          <SvgWidget svg={createWeekDaySvg(weekDay, colors)} style={{ width: markSize, height: markSize }} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
