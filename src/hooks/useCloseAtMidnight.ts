import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { navigateBack } from './navigation';
import { useToday } from './useAppData';

/** While `isEnabled`, goes back once the local date differs from the one on which the screen opened. */
export function useCloseAtMidnight(isEnabled: boolean): { isClosing: boolean } {
  const today = useToday();
  const [openedDate] = useState(today);
  const isClosing = isEnabled && today !== openedDate;

  useFocusEffect(
    useCallback(() => {
      if (isClosing) navigateBack();
    }, [isClosing]),
  );

  return { isClosing };
}
