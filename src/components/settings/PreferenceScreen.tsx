import { useState } from 'react';

import { QUESTIONS } from '@/components/preferences/questions';
import { QuestionScreen } from '@/components/preferences/QuestionScreen';
import { NotFoundScreen, TopBar } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useProfile } from '@/hooks/useAppData';
import { useBusyAction } from '@/hooks/useBusyAction';
import { type Preferences, preferencesSchema } from '@/types/profile';
import { savePreferences } from '@/usecases/profile/savePreferences';

/** Edits the answer to one onboarding question. Back leaves it unchanged. */
export function PreferenceScreen({ questionId }: { questionId: string }) {
  const profile = useProfile();
  const { runAction } = useBusyAction();
  const [editedPreferences, setEditedPreferences] = useState<Preferences | null>(null);

  const question = QUESTIONS.find(({ id }) => id === questionId);
  if (!question) return <NotFoundScreen subject="page" />;
  if (!profile) return null;
  const preferences = editedPreferences ?? preferencesSchema.parse(profile);

  function saveAnswer() {
    runAction(async (dependencies) => {
      await savePreferences(dependencies, preferences);
      navigateBack();
    });
  }

  return (
    <QuestionScreen
      question={question}
      preferences={preferences}
      onChange={setEditedPreferences}
      header={<TopBar />}
      submitLabel="Save"
      onSubmit={saveAnswer}
    />
  );
}
