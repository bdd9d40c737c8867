import { useLocalSearchParams } from 'expo-router';

import { ProgramDetailScreen } from '@/components/programs/ProgramDetailScreen';

export default function ProgramDetailRoute() {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  return <ProgramDetailScreen programId={programId} />;
}
