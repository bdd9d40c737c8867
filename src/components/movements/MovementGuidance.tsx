import { StyleSheet } from 'react-native';

import { Column, Icon, type IconName, Row, Text } from '@/components/ui';
import type { ColorName } from '@/theme';
import type { Movement } from '@/types/movement';
import { formatNumber } from '@/utils/format';

interface GuidanceSectionProps {
  title: string;
  lines: string[];
  /** Without an icon, the lines are numbered. */
  icon?: IconName;
  iconColor?: ColorName;
}

/** The steps, cues, common mistakes and modifications of a movement. */
export function MovementGuidance({ movement }: { movement: Movement }) {
  return (
    <Column gap="md">
      <MovementInstructions movement={movement} />
      <GuidanceSection title="Cues" lines={movement.cues} icon="check" iconColor="positive" />
      <GuidanceSection title="Common mistakes" lines={movement.commonMistakes} icon="close" iconColor="danger" />
      <GuidanceSection title="Modifications" lines={movement.modifications} icon="tune-variant" iconColor="accent" />
    </Column>
  );
}

export function MovementInstructions({ movement }: { movement: Movement }) {
  return <GuidanceSection title="Steps" lines={movement.instructions} />;
}

function GuidanceSection({ title, lines, icon, iconColor }: GuidanceSectionProps) {
  return (
    <Column>
      <Text role="heading" variant="label" color="accent">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Row key={line} accessible align="flex-start">
          <Column align="center" justify="center" style={styles.marker}>
            {icon ? (
              <Icon name={icon} size={18} color={iconColor} />
            ) : (
              <Text variant="bodyStrong" color="accent">
                {formatNumber(index + 1)}
              </Text>
            )}
          </Column>
          <Text>{line}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 20, minHeight: 24 },
});
