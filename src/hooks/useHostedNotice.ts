import { useCallback, useEffect, useId } from 'react';
import { useStore } from 'zustand';

import type { Notice } from '@/stores/noticeStore';

import { useAnnouncement } from './useAnnouncement';
import { useAppRuntime } from './useAppRuntime';

const MIN_DISPLAY_MS = 2500;
const DISPLAY_MS_PER_CHARACTER = 50;

/** Registers a notice host, and returns the current notice while that host is the topmost one. */
export function useHostedNotice(): { notice: Notice | null; dismissNotice(): void } {
  const { noticeStore } = useAppRuntime();
  const hostId = useId();
  const notice = useStore(noticeStore, (state) => (state.hostIds.at(-1) === hostId ? state.notice : null));
  const dismissNotice = useCallback(() => noticeStore.setState({ notice: null }), [noticeStore]);

  useEffect(() => {
    noticeStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => noticeStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [noticeStore, hostId]);

  useEffect(() => {
    if (!notice || notice.action) return;
    const timer = setTimeout(dismissNotice, MIN_DISPLAY_MS + notice.message.length * DISPLAY_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  useAnnouncement(notice?.message);

  return { notice, dismissNotice };
}
