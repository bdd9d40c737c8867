import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADII, SPACING } from '@/theme';

import { MovementStill } from './MovementStill';

/** On a shorter screen, a full-width still would push the card's button out of view. */
const MIN_HEIGHT_FOR_TOP_STILL = 740;

interface HeroCardProps {
  movementId: string;
  heading: ReactNode;
  children: ReactNode;
}

/** A large card with a still: above the content on a phone, and beside it on a wide or a short screen. */
export function HeroCard({ movementId, heading, children }: HeroCardProps) {
  const { height, isWide, isTablet, hasLargeText } = useWindowLayout();

  if (isWide) {
    return (
      <Card padding="none" style={styles.card}>
        <Row gap="none">
          <MovementStill movementId={movementId} style={[styles.sideStill, { width: isTablet ? '45%' : '36%' }]} />
          <Column fill style={styles.content}>
            <View>{heading}</View>
            {children}
          </Column>
        </Row>
      </Card>
    );
  }

  const hasTopStill = height >= MIN_HEIGHT_FOR_TOP_STILL || hasLargeText;
  return (
    <Card padding="none" style={styles.card}>
      {hasTopStill && <MovementStill movementId={movementId} style={styles.topStill} />}
      <Column style={styles.content}>
        <Row>
          <Column fill gap="none">
            {heading}
          </Column>
          {!hasTopStill && <MovementStill movementId={movementId} style={styles.smallStill} />}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg },
  topStill: { borderRadius: 0 },
  sideStill: { margin: SPACING.sm, marginRight: 0 },
  smallStill: { width: '32%' },
  content: { gap: 14, padding: SPACING.md, paddingTop: 16 },
});
