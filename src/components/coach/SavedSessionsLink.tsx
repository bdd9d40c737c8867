import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { loadSavedSessionCount } from '@/usecases/coach/loadSavedSessions';
import { formatCount } from '@/utils/format';

/** Renders nothing while no session is saved. */
export function SavedSessionsLink() {
  const savedCount = useQuery(loadSavedSessionCount).data;
  if (!savedCount) return null;
  return (
    <ListGroup>
      <ListRow
        icon="bookmark-outline"
        title="Saved for later"
        description={formatCount(savedCount, 'session')}
        onPress={() => router.navigate('/saved')}
      />
    </ListGroup>
  );
}
