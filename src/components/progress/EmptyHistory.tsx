import { router } from 'expo-router';

import { EmptyState } from '@/components/ui';

export function EmptyHistory() {
  return (
    <EmptyState
      icon="sprout-outline"
      title="No sessions yet"
      message="Each session you finish is kept here, so you can watch your practice grow."
      action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
    />
  );
}
