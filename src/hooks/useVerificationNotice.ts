import { isVerificationNoticeDismissed, markVerificationNoticeDismissed } from '@/storage/verificationNoticeStorage';
import type { Dependencies } from '@/usecases/Dependencies';

import { useQuery } from './useQuery';
import { useRunAction } from './useRunAction';

export function useVerificationNotice(): { isVisible: boolean; dismissNotice(): void } {
  const runAction = useRunAction();
  const { data: isVisible = false } = useQuery(loadNoticeVisibility);

  return {
    isVisible,
    dismissNotice: () =>
      runAction(({ keyValueStore, refreshDerivedData }) => {
        markVerificationNoticeDismissed(keyValueStore);
        refreshDerivedData();
      }),
  };
}

async function loadNoticeVisibility({ getEntitlement, keyValueStore }: Dependencies): Promise<boolean> {
  return getEntitlement().verificationFailed && !isVerificationNoticeDismissed(keyValueStore);
}
