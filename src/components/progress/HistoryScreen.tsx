import { Screen, ScreenTitle, TopBar } from '@/components/ui';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';

import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';
import { PagedList } from './PagedList';

export function HistoryScreen() {
  const pagedQuery = usePagedQuery(loadNewestHistoryEntries);
  return (
    <Screen header={<TopBar />} scrollable={false}>
      <PagedList
        {...pagedQuery}
        header={<ScreenTitle title="History" />}
        emptyState={<EmptyHistory />}
        renderRow={(entry) => <HistoryRow entry={entry} />}
      />
    </Screen>
  );
}
