import { Sheet, Touchable } from '@/components/ui';
import { useTheme } from '@/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DevServices } from '../devServices';
import { ClockSection } from './ClockSection';
import { RemindersSection } from './RemindersSection';
import { SampleHistorySection } from './SampleHistorySection';
import { StoreSection } from './StoreSection';
import { WatchSection } from './WatchSection';

/** Opens from a thin handle on the right edge, which lies in the screens' margin and covers none of their content. */
export function DevPanel({ services }: { services: DevServices }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { borderColor: colors.outline }]}
      />
      <Sheet visible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <StoreSection purchaseService={services.purchaseService} />
        <ClockSection clock={services.clock} />
        <SampleHistorySection onLoaded={() => setIsOpen(false)} />
        <RemindersSection scheduler={services.reminderScheduler} closePanel={() => setIsOpen(false)} />
        <WatchSection watchService={services.watchService} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', right: 0, top: '45%', width: 16, height: 56, borderRightWidth: 4 },
});
