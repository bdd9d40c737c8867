import { useLocalSearchParams } from 'expo-router';

import { SummaryScreen } from '@/components/summary/SummaryScreen';

export default function SummaryRoute() {
  const { runId, chime } = useLocalSearchParams<{ runId: string; chime?: string }>();
  return <SummaryScreen runId={runId} playsChime={chime === 'true'} />;
}
