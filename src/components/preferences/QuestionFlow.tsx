import { useState } from 'react';

import { Button, ProgressBar, TopBar } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useRunAction } from '@/hooks/useRunAction';
import type { Preferences } from '@/types/profile';
import { savePreferences } from '@/usecases/profile/savePreferences';

import { QUESTIONS } from './questions';
import { QuestionScreen } from './QuestionScreen';

interface QuestionFlowProps {
  initialPreferences: Preferences;
  /** Called by Back on the first question, and by Cancel, with the unsaved answers. */
  onLeave(preferences: Preferences): void;
  onSaved?(): void;
  showsCancel?: boolean;
}

/** Asks every question in turn, and saves the answers after the last one. */
export function QuestionFlow({ initialPreferences, onLeave, onSaved, showsCancel }: QuestionFlowProps) {
  const runAction = useRunAction();
  const [preferences, setPreferences] = useState(initialPreferences);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = QUESTIONS[questionIndex];

  function showPreviousQuestion() {
    if (questionIndex === 0) onLeave(preferences);
    else setQuestionIndex(questionIndex - 1);
  }

  function submitAnswer() {
    if (questionIndex < QUESTIONS.length - 1) return setQuestionIndex(questionIndex + 1);
    runAction(async (dependencies) => {
      await savePreferences(dependencies, preferences);
      onSaved?.();
    });
  }

  useBackButton(showPreviousQuestion);
  useAnnouncement(question.title);

  return (
    <QuestionScreen
      key={question.id}
      question={question}
      preferences={preferences}
      onChange={setPreferences}
      submitLabel="Continue"
      onSubmit={submitAnswer}
      header={
        <TopBar
          onBack={showPreviousQuestion}
          actions={showsCancel && <Button label="Cancel" variant="link" onPress={() => onLeave(preferences)} />}
        >
          <ProgressBar
            label={`Question ${questionIndex + 1} of ${QUESTIONS.length}`}
            value={questionIndex + 1}
            max={QUESTIONS.length}
          />
        </TopBar>
      }
    />
  );
}
