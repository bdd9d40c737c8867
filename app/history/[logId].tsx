import { useLocalSearchParams } from 'expo-router';

import { HistoryEntryScreen } from '@/components/progress/HistoryEntryScreen';

export default function HistoryEntryRoute() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  return <HistoryEntryScreen logId={logId} />;
}
