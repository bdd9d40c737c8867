import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADII, SPACING } from '@/theme';

import { MovementStill } from './MovementStill';

/** A large card with a still above its content, or beside it on a wide screen. */
export function HeroCard({ movementId, children }: { movementId: string; children: ReactNode }) {
  const { isWide } = useWindowLayout();

  if (isWide) {
    return (
      <Card padding="sm" style={styles.card}>
        <Row gap="none">
          <MovementStill movementId={movementId} style={styles.sideStill} />
          <Column fill style={styles.content}>
            {children}
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <Card padding="none" style={styles.card}>
      <MovementStill movementId={movementId} style={styles.topStill} />
      <Column style={styles.content}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg },
  topStill: { borderRadius: 0 },
  sideStill: { width: '48%', borderRadius: RADII.md },
  content: { gap: 14, padding: SPACING.md, paddingTop: 16 },
});
