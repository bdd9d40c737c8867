import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '@/components/player/PlayerScreen';

export default function PlayerRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <PlayerScreen key={runId} runId={runId} />;
}
