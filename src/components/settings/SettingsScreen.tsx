import { PremiumSection } from '@/components/paywall/PremiumSection';
import { Screen, ScreenTitle, TopBar } from '@/components/ui';

import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { PlanSection } from './PlanSection';
import { SoundSection } from './SoundSection';

export function SettingsScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Settings" />
      <PlanSection />
      <GeneralSection />
      <SoundSection />
      <PremiumSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
