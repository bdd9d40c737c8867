import { StyleSheet } from 'react-native';

import { STYLE_LABELS } from '@/catalog/labels';
import { Card, Chip, Column, Row, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { type Style, STYLES } from '@/types/movement';
import { toggleItem } from '@/utils/toggleItem';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

const DESCRIPTIONS: Record<Style, string> = {
  pilates: 'Core and control',
  yoga: 'Poses and breath',
  mobility: 'Freer joints',
  strength: 'Your own body weight',
  balance: 'Steadiness and focus',
  reformer_inspired: 'No machine needed',
};

export function StylesEditor({ preferences: { likedStyles, avoidedStyles }, onChange }: PreferenceEditorProps) {
  const { hasLargeText } = useWindowLayout();

  function toggleLiked(style: Style) {
    onChange({
      likedStyles: toggleItem(likedStyles, style),
      avoidedStyles: avoidedStyles.filter((avoidedStyle) => avoidedStyle !== style),
    });
  }

  function toggleAvoided(style: Style) {
    onChange({
      avoidedStyles: toggleItem(avoidedStyles, style),
      likedStyles: likedStyles.filter((likedStyle) => likedStyle !== style),
    });
  }

  return (
    <Column>
      {STYLES.map((style) => (
        <Card key={style} padding="sm">
          <Row wrap={hasLargeText} justify="space-between" gap="xs">
            <Column gap="none" style={styles.text}>
              <Text variant="bodyStrong">{STYLE_LABELS[style]}</Text>
              <Text variant="small" color="textSecondary">
                {DESCRIPTIONS[style]}
              </Text>
            </Column>
            <Row gap="xs">
              <Chip
                label="Like"
                aria-label={`Like ${STYLE_LABELS[style]}`}
                selected={likedStyles.includes(style)}
                onPress={() => toggleLiked(style)}
              />
              <Chip
                label="Avoid"
                aria-label={`Avoid ${STYLE_LABELS[style]}`}
                selected={avoidedStyles.includes(style)}
                onPress={() => toggleAvoided(style)}
              />
            </Row>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.xs },
});
