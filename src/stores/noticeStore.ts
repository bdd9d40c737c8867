import { createStore, type StoreApi } from 'zustand';

export interface Notice {
  message: string;
  /** A notice with an action has no timeout. */
  action?: { label: string; isRetry?: boolean; onPress(): void };
}

interface NoticeState {
  notice: Notice | null;
  /** The mounted hosts. The last one shows the notice, because a sheet covers the hosts before it. */
  hostIds: string[];
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>(() => ({ notice: null, hostIds: [] }));
}

/** Dismisses the current notice if it offers to retry a failed action. */
export function dismissRetryNotice(store: NoticeStore): void {
  if (store.getState().notice?.action?.isRetry) store.setState({ notice: null });
}

/** Dismisses a notice whose action, such as Undo, belongs to the screen that showed it. A retry outlasts its screen. */
export function dismissScreenNotice(store: NoticeStore): void {
  const action = store.getState().notice?.action;
  if (action && !action.isRetry) store.setState({ notice: null });
}
