import { SettingsButton } from '@/components/navigation/SettingsButton';
import { QueryView, Screen, ScreenTitle } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';
import { useQuery } from '@/hooks/useQuery';
import { loadPrograms, type ProgramsOverview } from '@/usecases/programs/loadPrograms';

import { FeaturedProgramCard } from './FeaturedProgramCard';
import { ProgramList } from './ProgramList';

export function ProgramsScreen() {
  const query = useQuery(loadPrograms);
  return (
    <Screen width="wide">
      <ScreenTitle title="Programs" action={<SettingsButton />} />
      <QueryView query={query}>{(overview) => <ProgramsContent {...overview} />}</QueryView>
    </Screen>
  );
}

function filterByState(statuses: ProgramStatus[], ...states: ProgramStatus['state'][]): ProgramStatus[] {
  return states.flatMap((state) => statuses.filter((status) => status.state === state));
}

function ProgramsContent({ statuses, recommendation }: ProgramsOverview) {
  const featured = filterByState(statuses, 'active', 'paused').find(({ isLocked }) => !isLocked) ?? recommendation;
  const others = statuses.filter((status) => status !== featured);
  return (
    <>
      {featured && <FeaturedProgramCard status={featured} />}
      <ProgramList title="Under way" statuses={filterByState(others, 'active', 'paused')} />
      <ProgramList title="More programs" statuses={filterByState(others, 'not_started')} />
      <ProgramList title="Finished" statuses={filterByState(others, 'completed')} />
    </>
  );
}
