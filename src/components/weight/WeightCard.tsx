import { router } from 'expo-router';
import { useState } from 'react';

import { formatRelativeDate } from '@/components/progress/formatProgress';
import { Button, Card, Column, QueryView, Row, Text } from '@/components/ui';
import { usePremiumActive, useSettings, useToday } from '@/hooks/useAppData';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useQuery } from '@/hooks/useQuery';
import type { WeightEntry } from '@/types/weight';
import type { Dependencies } from '@/usecases/Dependencies';
import { loadNewestWeightEntries } from '@/usecases/weight/loadWeightEntries';

import { formatWeight } from './formatWeight';
import { UnitChips } from './UnitChips';
import { WeightSheet } from './WeightSheet';
import { WeightTrendView } from './WeightTrendView';

const loadTwoNewestEntries = (dependencies: Dependencies) => loadNewestWeightEntries(dependencies, 2);

export function WeightCard() {
  const query = useQuery(loadTwoNewestEntries);
  const [isAdding, setIsAdding] = useState(false);
  const hasEntries = Boolean(query.data?.length);

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading">Weight</Text>
        {hasEntries && <Button label="All entries" variant="link" onPress={() => router.navigate('/weight')} />}
      </Row>
      <QueryView query={query}>{(entries) => <WeightOverview newestEntries={entries} />}</QueryView>
      <Button label="Add weight" icon="plus" variant="secondary" compact onPress={() => setIsAdding(true)} />
      {isAdding && <WeightSheet entry={null} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}

function WeightOverview({ newestEntries }: { newestEntries: WeightEntry[] }) {
  const { units } = useSettings();
  const today = useToday();
  const premiumActive = usePremiumActive();
  const openPaywall = useOpenPaywall();

  if (newestEntries.length === 0) {
    return (
      <Text variant="small" color="textSecondary">
        Entirely optional. It stays on this device, and makes your calorie estimates a little closer.
      </Text>
    );
  }
  const [{ valueKg, date }] = newestEntries;
  return (
    <>
      <Row wrap justify="space-between">
        <Column accessible gap="none">
          <Text variant="figure">{formatWeight(valueKg, units)}</Text>
          <Text variant="small" color="textSecondary">
            {formatRelativeDate(date, today)}
          </Text>
        </Column>
        <UnitChips />
      </Row>
      {premiumActive ? (
        <WeightTrendView hasSeveralEntries={newestEntries.length > 1} />
      ) : (
        <Button
          label="See your trend with Premium"
          icon="lock-outline"
          variant="link"
          onPress={() => openPaywall('insights')}
        />
      )}
    </>
  );
}
