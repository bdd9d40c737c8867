import { Column, IconButton, Row, Text } from '@/components/ui';

interface PeriodPagerProps {
  title: string;
  overline?: string;
  subtitle?: string;
  periodName: 'week' | 'month';
  hasPrevious: boolean;
  hasNext: boolean;
  onShift(offset: -1 | 1): void;
}

export function PeriodPager({
  title,
  overline,
  subtitle,
  periodName,
  hasPrevious,
  hasNext,
  onShift,
}: PeriodPagerProps) {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Column gap="none" aria-live="polite" style={{ maxWidth: '100%' }}>
        {overline !== undefined && (
          <Text variant="label" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={`Previous ${periodName}`}
          disabled={!hasPrevious}
          onPress={() => onShift(-1)}
        />
        <IconButton icon="chevron-right" label={`Next ${periodName}`} disabled={!hasNext} onPress={() => onShift(1)} />
      </Row>
    </Row>
  );
}
