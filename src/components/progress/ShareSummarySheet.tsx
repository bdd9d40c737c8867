import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button, Sheet, Text } from '@/components/ui';
import type { WeekSummary } from '@/engines/progress';
import { useBusyAction } from '@/hooks/useBusyAction';
import { RADII } from '@/theme';
import { shareSummaryImage } from '@/usecases/progress/shareSummaryImage';

import { SummaryImage } from './SummaryImage';

interface ShareSummarySheetProps {
  summary: WeekSummary;
  visible: boolean;
  onClose(): void;
}

export function ShareSummarySheet({ summary, visible, onClose }: ShareSummarySheetProps) {
  const imageRef = useRef<View>(null);
  const { isBusy, runAction } = useBusyAction();

  function shareImage() {
    runAction(async (dependencies) => {
      const pngBase64 = await captureRef(imageRef, { format: 'png', result: 'base64' });
      await shareSummaryImage(dependencies, summary.weekStart, pngBase64);
    }, 'Your picture couldn’t be shared. Check that your device has free space.');
  }

  return (
    <Sheet
      visible={visible}
      title="Share your week"
      onClose={onClose}
      footer={<Button label="Share picture" icon="export-variant" busy={isBusy} onPress={shareImage} />}
    >
      <View style={styles.frame}>
        {/* The corners are rounded outside the captured view, so that the file has no transparent pixels. */}
        <View ref={imageRef} collapsable={false}>
          <SummaryImage summary={summary} />
        </View>
      </View>
      <Text variant="small" color="textSecondary" align="center">
        Only what you see here is shared.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 360, alignSelf: 'center', borderRadius: RADII.md, overflow: 'hidden' },
});
