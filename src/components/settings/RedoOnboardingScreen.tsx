import { router } from 'expo-router';

import { QuestionFlow } from '@/components/preferences/QuestionFlow';
import { navigateBack } from '@/hooks/navigation';
import { useProfile } from '@/hooks/useAppData';
import { useShowNotice } from '@/hooks/useShowNotice';
import { preferencesSchema } from '@/types/profile';

export function RedoOnboardingScreen() {
  const profile = useProfile();
  const showNotice = useShowNotice();
  if (!profile) return null;

  function showUpdatedPlan() {
    showNotice('Your plan is updated.');
    router.dismissTo('/');
  }

  return (
    <QuestionFlow
      initialPreferences={preferencesSchema.parse(profile)}
      showsCancel
      onLeave={navigateBack}
      onSaved={showUpdatedPlan}
    />
  );
}
