import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MovementInstructions } from '@/components/movements/MovementGuidance';
import { Card, Column, Row, Screen } from '@/components/ui';
import { getStepGuidance } from '@/engines/player';
import type { PlayerSheetName } from '@/hooks/player/usePlayerSheet';
import { useCurrentStep } from '@/hooks/player/usePlayerState';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_CONTENT_WIDTHS, MEDIA_ASPECT_RATIO, SPACING } from '@/theme';
import { clamp } from '@/utils/clamp';

import { NextStepCard } from './NextStepCard';
import { PlayerHeader } from './PlayerHeader';
import { PlayerVideo } from './PlayerVideo';
import { SoundToggles } from './SoundToggles';
import { StepDisplay } from './StepDisplay';
import { TransportControls } from './TransportControls';

const MIN_VIDEO_WIDTH = 220;
const HEADER_HEIGHT = 84;
/** The step display and the transport controls, which stay in view under the video. */
const MAIN_CONTROLS_HEIGHT = 290;
const SIDE_CONTROLS_WIDTH = 320;
const MAX_VIDEO_WIDTH_RATIO = 0.62;

/** The video is above the controls on an upright phone, and beside them in landscape and on a tablet. */
export function PlayerLayout({ onOpenSheet }: { onOpenSheet(name: PlayerSheetName): void }) {
  const { width, height, isTablet, isLandscape, hasLargeText } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTHS.wide) - 2 * SPACING.md;
  const contentHeight = height - insets.top - insets.bottom - HEADER_HEIGHT;

  function renderVideo(maxWidth: number, maxHeight: number) {
    const videoWidth = clamp(maxHeight * MEDIA_ASPECT_RATIO, MIN_VIDEO_WIDTH, maxWidth);
    return <PlayerVideo width={videoWidth} onOpenGuidance={() => onOpenSheet('guidance')} />;
  }

  const header = <PlayerHeader onOpenSafety={() => onOpenSheet('safety')} />;
  const transportControls = <TransportControls onOpenSwap={() => onOpenSheet('swap')} />;
  const controls = (
    <>
      <StepDisplay />
      {!hasLargeText && transportControls}
      <NextStepCard onOpenAdjust={() => onOpenSheet('adjust')} />
      <SoundToggles />
    </>
  );

  // Large text would push Pause and Skip out of view.
  const footer = hasLargeText && transportControls;

  if (!isTablet && !isLandscape) {
    return (
      <Screen header={header} footer={footer}>
        <Column justify="space-between" style={styles.content}>
          {renderVideo(contentWidth, contentHeight - MAIN_CONTROLS_HEIGHT)}
          {controls}
        </Column>
      </Screen>
    );
  }

  const maxVideoWidth = Math.min(contentWidth * MAX_VIDEO_WIDTH_RATIO, contentWidth - SIDE_CONTROLS_WIDTH);
  return (
    <Screen header={header} footer={footer} width="wide">
      <Column gap="lg" justify="center" style={styles.content}>
        <Row gap="md" align={isTablet ? 'center' : 'flex-start'}>
          {renderVideo(maxVideoWidth, contentHeight)}
          <Column fill gap={isTablet ? 'md' : 'sm'}>
            {controls}
          </Column>
        </Row>
        {!isLandscape && <InstructionsCard />}
      </Column>
    </Screen>
  );
}

function InstructionsCard() {
  const { step } = useCurrentStep();
  return (
    <Card style={styles.instructions}>
      <MovementInstructions movement={getStepGuidance(step)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  instructions: { minHeight: 240 },
});
