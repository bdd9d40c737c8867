import type { ReactNode } from 'react';

import { Button, ErrorText, Screen, ScreenTitle } from '@/components/ui';
import { useRetryExpiry } from '@/hooks/useRetryExpiry';
import { type Preferences, preferencesSchema } from '@/types/profile';

import type { Question } from './questions';

interface QuestionScreenProps {
  question: Question;
  preferences: Preferences;
  onChange(preferences: Preferences): void;
  header: ReactNode;
  submitLabel: string;
  onSubmit(): void;
}

/** One question. The button is disabled, with the reason above it, while the answer is invalid. */
export function QuestionScreen({
  question,
  preferences,
  onChange,
  header,
  submitLabel,
  onSubmit,
}: QuestionScreenProps) {
  useRetryExpiry(preferences);
  const errorMessage = preferencesSchema.safeParse(preferences).error?.issues[0].message;
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <Button label={submitLabel} disabled={errorMessage !== undefined} onPress={onSubmit} />
        </>
      }
    >
      <ScreenTitle title={question.title} subtitle={question.subtitle} />
      <question.Editor preferences={preferences} onChange={(changes) => onChange({ ...preferences, ...changes })} />
    </Screen>
  );
}
