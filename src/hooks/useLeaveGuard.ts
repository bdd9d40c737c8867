import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { navigateBack } from './navigation';

interface LeaveGuard {
  /** True while the user must confirm an attempt to leave. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without asking, as after a save. */
  leaveScreen(): void;
}

/** Holds back every way of leaving the screen, Android's back button and the iOS swipe included, while `isDirty`. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ isConfirmed: boolean; navigate(): void } | null>(null);

  usePreventRemove(isDirty && !exit?.isConfirmed, ({ data }) => {
    setExit({ isConfirmed: false, navigate: () => navigation.dispatch(data.action) });
  });

  // Navigates in an effect, because the guard must be off first.
  useEffect(() => {
    if (exit?.isConfirmed) exit.navigate();
  }, [exit]);

  return {
    isConfirming: exit?.isConfirmed === false,
    confirmLeave: () => setExit(exit && { ...exit, isConfirmed: true }),
    cancelLeave: () => setExit(null),
    leaveScreen: () =>
      setExit((current) => (current?.isConfirmed ? current : { isConfirmed: true, navigate: navigateBack })),
  };
}
