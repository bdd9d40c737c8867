import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MovementStill } from '@/components/movements/MovementStill';
import { Column, Row, Screen, TopBar } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_CONTENT_WIDTHS, MEDIA_ASPECT_RATIO, RADII, SPACING } from '@/theme';

/** A low pose, which stays whole and clear of the close button when a short screen crops the still. */
const HERO_POSE = { movementId: 'bird-dog', side: 'right' } as const;
/** The least height, at the normal text size, that leaves the plans visible above pinned actions. */
const MIN_PINNED_LAYOUT_HEIGHT = 760;

interface PaywallLayoutProps {
  children: ReactNode;
  actions: ReactNode;
}

export function PaywallLayout({ children, actions }: PaywallLayoutProps) {
  const { width, height, isLandscape, isTablet, isWide } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const closeBar = <TopBar kind="close" />;

  if (isLandscape && isWide) {
    return (
      <Screen width="wide" header={closeBar}>
        <Row gap="lg" align={isTablet ? 'center' : 'flex-start'} style={styles.columns}>
          <Column fill>
            <MovementStill {...HERO_POSE} style={styles.still} />
          </Column>
          <Column fill gap="md">
            {children}
            {actions}
          </Column>
        </Row>
      </Screen>
    );
  }

  if (height / fontScale < MIN_PINNED_LAYOUT_HEIGHT) {
    return (
      <Screen header={closeBar}>
        {children}
        {actions}
      </Screen>
    );
  }

  // The still takes the height that the text leaves, up to that of its own aspect ratio.
  const maxHeroHeight = (Math.min(width, MAX_CONTENT_WIDTHS.text) - 2 * SPACING.md) / MEDIA_ASPECT_RATIO;

  return (
    <Screen footer={actions}>
      <Column style={styles.pinnedContent}>
        <View style={[styles.flexibleHero, { maxHeight: maxHeroHeight }]}>
          <MovementStill {...HERO_POSE} style={[styles.still, styles.croppedStill]} />
          <View style={styles.closeBar}>{closeBar}</View>
        </View>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  still: { borderRadius: RADII.lg },
  // The negative margins take back part of the Screen's padding, so that all three plans fit on a phone.
  pinnedContent: { flexGrow: 1, justifyContent: 'space-between', gap: 14, marginTop: -SPACING.sm, marginBottom: -14 },
  flexibleHero: { flexGrow: 1, minHeight: 140 },
  closeBar: { padding: SPACING.sm },
  croppedStill: { position: 'absolute', height: '100%' },
});
