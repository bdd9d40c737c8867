import { SettingsButton } from '@/components/navigation/SettingsButton';
import { QueryView, Screen, ScreenTitle } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { loadProgressOverview } from '@/usecases/progress/loadProgressOverview';

import { ProgressDashboard } from './ProgressDashboard';

export function ProgressScreen() {
  const query = useQuery(loadProgressOverview);
  return (
    <Screen width="wide">
      <ScreenTitle title="Progress" action={<SettingsButton />} />
      <QueryView query={query}>{(overview) => <ProgressDashboard {...overview} />}</QueryView>
    </Screen>
  );
}
