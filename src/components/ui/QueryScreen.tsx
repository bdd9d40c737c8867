import type { ReactNode } from 'react';

import type { Query } from '@/hooks/useQuery';

import { NotFoundScreen } from './NotFoundScreen';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface QueryScreenProps<Data> {
  query: Query<Data | null>;
  /** Names the record on the "not found" screen. */
  subject: string;
  children(data: Data): ReactNode;
}

/** For a route that shows one record: renders its screen, or a whole screen for loading, failure or "not found". */
export function QueryScreen<Data>({ query, subject, children }: QueryScreenProps<Data>) {
  if (query.status !== 'ready') {
    return (
      <Screen header={query.status === 'failed' && <TopBar />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return query.data === null ? <NotFoundScreen subject={subject} /> : children(query.data);
}
