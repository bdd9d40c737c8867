import { useLocalSearchParams } from 'expo-router';

import { PlanPreviewScreen } from '@/components/today/PlanPreviewScreen';

export default function PlanPreviewRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <PlanPreviewScreen planId={planId} />;
}
