import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Notice } from '@/stores/noticeStore';

import { useAppRuntime } from './useAppRuntime';

/** Returns a function that shows a short message over the current screen or sheet. */
export function useShowNotice(): (message: string, action?: Notice['action']) => void {
  const { noticeStore } = useAppRuntime();
  return useCallback(
    (message, action) => {
      // The keyboard would cover the notice.
      Keyboard.dismiss();
      noticeStore.setState({ notice: { message, action } });
    },
    [noticeStore],
  );
}
