import { useState } from 'react';

import { QuestionFlow } from '@/components/preferences/QuestionFlow';
import { EmptyState, Screen } from '@/components/ui';
import type { Preferences } from '@/types/profile';

/** Explains that the stored profile is corrupt, and asks the questions again, starting from `preferences`. */
export function ProfileRepairScreen({ preferences }: { preferences: Preferences }) {
  const [isAnswering, setIsAnswering] = useState(false);
  // A style that is both liked and avoided would disable Continue on the questions before the styles.
  const likedStyles = preferences.likedStyles.filter((style) => !preferences.avoidedStyles.includes(style));

  if (isAnswering) {
    return <QuestionFlow initialPreferences={{ ...preferences, likedStyles }} onLeave={() => setIsAnswering(false)} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="tune-variant"
        title="Let’s check your plan"
        message="Sorrel couldn’t read some of your plan preferences. Your history, programs and routines are safe. Look over your answers, and you’re ready to move again."
        action={{ label: 'Check my answers', onPress: () => setIsAnswering(true) }}
      />
    </Screen>
  );
}
