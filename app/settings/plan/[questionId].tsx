import { useLocalSearchParams } from 'expo-router';

import { PreferenceScreen } from '@/components/settings/PreferenceScreen';

export default function PreferenceRoute() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <PreferenceScreen key={questionId} questionId={questionId} />;
}
