import { navigateBack } from '@/hooks/navigation';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** `subject` is what the link pointed to, in the user's words: "page", "program", "routine". */
export function NotFoundScreen({ subject }: { subject: string }) {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="Not found"
        message={`We couldn’t find that ${subject}. It may have been removed, or the link may be out of date.`}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
