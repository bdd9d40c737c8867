import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { Row, Text, Touchable } from '@/components/ui';
import type { TodayOverview } from '@/usecases/today/loadToday';

import { getCoachMessage } from './greeting';

export function CoachGreeting({ overview, onAskCoach }: { overview: TodayOverview; onAskCoach(): void }) {
  const { expression, text } = getCoachMessage(overview);
  return (
    <Touchable aria-label={`${text} Ask Fern`} onPress={onAskCoach}>
      <Row>
        <CoachPortrait expression={expression} size={52} />
        <Text variant="small">
          {text}{' '}
          <Text variant="smallStrong" color="accent">
            Ask&nbsp;Fern&nbsp;›
          </Text>
        </Text>
      </Row>
    </Touchable>
  );
}
