import { Chip, Column, Row, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { type Feedback, FEEDBACK_OPTIONS, type WorkoutLog } from '@/types/log';
import { submitFeedback } from '@/usecases/runs/submitFeedback';

const QUESTION = 'How did that feel?';

const FEEDBACK_LABELS: Record<Feedback, string> = {
  too_easy: 'Too easy',
  just_right: 'Just right',
  too_hard: 'Too hard',
};

export function FeedbackQuestion({ log }: { log: WorkoutLog }) {
  const runAction = useRunAction();
  return (
    <Column>
      <Text variant="bodyStrong" align="center">
        {QUESTION}
      </Text>
      <Row role="radiogroup" aria-label={QUESTION} wrap justify="center">
        {FEEDBACK_OPTIONS.map((feedback) => (
          <Chip
            key={feedback}
            role="radio"
            label={FEEDBACK_LABELS[feedback]}
            selected={log.feedback === feedback}
            onPress={() => runAction((dependencies) => submitFeedback(dependencies, log.runId, feedback))}
          />
        ))}
      </Row>
    </Column>
  );
}
