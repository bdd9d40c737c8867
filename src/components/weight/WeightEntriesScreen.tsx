import { useState } from 'react';

import { PagedList } from '@/components/progress/PagedList';
import { Button, EmptyState, Screen, ScreenTitle, TopBar } from '@/components/ui';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { WeightEntry } from '@/types/weight';
import { loadNewestWeightEntries } from '@/usecases/weight/loadWeightEntries';

import { WeightRow } from './WeightRow';
import { WeightSheet } from './WeightSheet';

export function WeightEntriesScreen() {
  const pagedQuery = usePagedQuery(loadNewestWeightEntries);
  const [openForm, setOpenForm] = useState<{ entry: WeightEntry | null } | null>(null);

  return (
    <Screen
      header={<TopBar />}
      footer={<Button label="Add weight" icon="plus" onPress={() => setOpenForm({ entry: null })} />}
      scrollable={false}
    >
      <PagedList
        {...pagedQuery}
        header={<ScreenTitle title="Weight entries" subtitle="Only on this device, and never shared." />}
        emptyState={
          <EmptyState icon="notebook-outline" title="No entries" message="Add one whenever you like, or not at all." />
        }
        renderRow={(entry) => <WeightRow entry={entry} onPress={() => setOpenForm({ entry })} />}
      />
      {openForm && <WeightSheet entry={openForm.entry} onClose={() => setOpenForm(null)} />}
    </Screen>
  );
}
