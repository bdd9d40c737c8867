import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import type { DayContent } from '../dayContent';
import { StreakLabel } from './StreakLabel';
import { WeekStrip } from './WeekStrip';
import { createLeafSvg } from './widgetIcons';
import { CARD_WIDTH } from './widgetLayout';
import type { WidgetColors } from './widgetTheme';

const CARD_PADDING = 7;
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
      <WeekStrip weekDays={content.weekDays} width={CARD_WIDTH - 2 * CARD_PADDING} colors={colors} />
      <StreakLabel text={content.streakLabel} size={STREAK_SIZE} colors={colors} />
    </FlexWidget>
  );
}
