import { SafetyNotice } from '@/components/safety/SafetyNotice';
import { Screen, ScreenTitle, TopBar } from '@/components/ui';

export default function SafetyRoute() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Safety notice" />
      <SafetyNotice />
    </Screen>
  );
}
