import { formatRelativeDate } from '@/components/progress/formatProgress';
import { Icon, ListRow } from '@/components/ui';
import { useSettings, useToday } from '@/hooks/useAppData';
import type { WeightEntry } from '@/types/weight';

import { formatWeight } from './formatWeight';

export function WeightRow({ entry, onPress }: { entry: WeightEntry; onPress(): void }) {
  const { units } = useSettings();
  const today = useToday();
  return (
    <ListRow
      title={formatWeight(entry.valueKg, units)}
      description={formatRelativeDate(entry.date, today)}
      trailing={<Icon name="pencil-outline" color="outline" />}
      onPress={onPress}
    />
  );
}
