import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_STEP_SEC, MIN_STEP_SEC } from '@/types/plan';
import { formatCount, formatDuration } from '@/utils/format';

const INCREMENT_SEC = 15;

interface DurationStepperProps {
  sec: number;
  onAdjust(deltaSec: number): void;
}

export function DurationStepper({ sec, onAdjust }: DurationStepperProps) {
  useChangeAnnouncement(formatCount(sec, 'second'));
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={`Shorten this step by ${INCREMENT_SEC} seconds`}
        repeatable
        disabled={sec <= MIN_STEP_SEC}
        onPress={() => onAdjust(-INCREMENT_SEC)}
      />
      <Text variant="bodyStrong" align="center" style={styles.duration}>
        {formatDuration(sec)}
      </Text>
      <IconButton
        icon="plus"
        label={`Lengthen this step by ${INCREMENT_SEC} seconds`}
        repeatable
        disabled={sec >= MAX_STEP_SEC}
        onPress={() => onAdjust(INCREMENT_SEC)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  duration: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
