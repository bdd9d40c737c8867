import { Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SessionPlan } from '@/types/plan';

import { CoachPortrait } from './CoachPortrait';
import { SessionPreviewLink } from './SessionPreviewLink';

export function SuggestionSummary({ plan }: { plan: SessionPlan }) {
  useAnnouncement(`${plan.title}. ${plan.reason}`);
  return (
    <>
      <Row>
        <CoachPortrait expression="suggesting" size={64} />
        <Text>{plan.reason}</Text>
      </Row>
      <SessionPreviewLink plan={plan} />
    </>
  );
}
