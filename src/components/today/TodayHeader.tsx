import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '@/components/navigation/SettingsButton';
import { ScreenTitle } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import type { LocalDate } from '@/types/common';
import type { TodayOverview } from '@/usecases/today/loadToday';
import { formatDate } from '@/utils/format';

import { getGreeting } from './greeting';
import { WeekStrip } from './WeekStrip';

interface TodayHeaderProps {
  overview: TodayOverview;
  onSelectDate(date: LocalDate): void;
}

/** The greeting, with the week strip beside it on a wide screen and below it otherwise. */
export function TodayHeader({ overview: { now, today, week }, onSelectDate }: TodayHeaderProps) {
  const { isWide } = useWindowLayout();
  const weekStrip = <WeekStrip week={week} today={today} onSelectDate={onSelectDate} />;

  return (
    <>
      <ScreenTitle
        overline={formatDate(today, 'weekdayMonthDay')}
        title={getGreeting(now)}
        action={
          <>
            {isWide && <View style={styles.inlineStrip}>{weekStrip}</View>}
            <SettingsButton />
          </>
        }
      />
      {!isWide && weekStrip}
    </>
  );
}

const styles = StyleSheet.create({
  inlineStrip: { width: 350, marginRight: SPACING.sm },
});
