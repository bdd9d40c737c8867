import { Column, IconButton, Row, Text } from '@/components/ui';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

/** The longest month name must fit beside the buttons on the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.2;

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
  useChangeAnnouncement(title);
  return (
    // Top alignment keeps the buttons in one position when the title of the next period wraps.
    <Row gap="xs" align="flex-start">
      <Column fill gap="none" justify="center" style={{ alignSelf: 'stretch' }}>
        {overline !== undefined && (
          <Text variant="label" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton
        icon="chevron-left"
        label={`Previous ${periodName}`}
        repeatable
        disabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${periodName}`}
        repeatable
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}
