import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { Button, Column, ErrorText, Screen, ScreenTitle, TwoColumns } from '@/components/ui';
import { useRetryExpiry } from '@/hooks/useRetryExpiry';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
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
  const { isWide, isTablet } = useWindowLayout();
  useRetryExpiry(preferences);
  const errorMessage = preferencesSchema.safeParse(preferences).error?.issues[0].message;
  return (
    <Screen
      width={isWide ? 'wide' : 'text'}
      header={header}
      footer={
        <Column style={isWide && styles.wideFooter}>
          <ErrorText message={errorMessage} />
          <Button label={submitLabel} disabled={errorMessage !== undefined} onPress={onSubmit} />
        </Column>
      }
    >
      <Column style={isTablet && styles.centered}>
        <TwoColumns isSideBySide={isWide}>
          <>
            {isTablet && <CoachPortrait expression="suggesting" size={180} />}
            <ScreenTitle title={question.title} subtitle={question.subtitle} />
          </>
          <question.Editor preferences={preferences} onChange={(changes) => onChange({ ...preferences, ...changes })} />
        </TwoColumns>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  wideFooter: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.md / 2 },
});
