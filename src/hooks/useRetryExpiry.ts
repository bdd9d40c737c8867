import { useEffect } from 'react';

import { dismissRetryNotice } from '@/stores/noticeStore';

import { useAppRuntime } from './useAppRuntime';

/** Dismisses the retry of a failed save when `draft` changes or its form closes, since it would save the old draft. */
export function useRetryExpiry(draft: object): void {
  const { noticeStore } = useAppRuntime();
  const draftJson = JSON.stringify(draft);
  useEffect(() => {
    return () => dismissRetryNotice(noticeStore);
  }, [noticeStore, draftJson]);
}
