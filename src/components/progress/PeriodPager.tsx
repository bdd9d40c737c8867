import { Column, IconButton, Row, Text } from '@/components/ui';

interface PeriodPagerProps {
  title: string;
  subtitle?: string;
  periodName: 'week' | 'month';
  hasPrevious: boolean;
  hasNext: boolean;
  onShift(offset: -1 | 1): void;
}

export function PeriodPager({ title, subtitle, periodName, hasPrevious, hasNext, onShift }: PeriodPagerProps) {
  return (
    <Row gap="xs">
      <Column fill gap="none" aria-live="polite">
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton
        icon="chevron-left"
        label={`Previous ${periodName}`}
        disabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <IconButton icon="chevron-right" label={`Next ${periodName}`} disabled={!hasNext} onPress={() => onShift(1)} />
    </Row>
  );
}
