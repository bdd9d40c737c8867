import { PremiumSection } from '@/components/paywall/PremiumSection';
import { Screen, ScreenTitle, TopBar, TwoColumns } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { PlanSection } from './PlanSection';
import { SoundSection } from './SoundSection';

export function SettingsScreen() {
  const { isWide } = useWindowLayout();
  return (
    <Screen width="wide" header={<TopBar />}>
      <ScreenTitle title="Settings" />
      <TwoColumns isSideBySide={isWide}>
        <>
          <PlanSection />
          <GeneralSection />
        </>
        <>
          <SoundSection />
          <PremiumSection />
          <DataSection />
          <AboutSection />
        </>
      </TwoColumns>
    </Screen>
  );
}
