import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHostedNotice } from '@/hooks/useHostedNotice';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '@/theme';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Keeps the notice above the tab bar and a screen's main button. */
const BOTTOM_OFFSET = BUTTON_HEIGHT + SPACING.lg;

/** Shows the current notice over its parent. The root layout and every sheet have one. */
export function NoticeHost({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { notice, dismissNotice } = useHostedNotice();
  if (!notice) return null;

  const { message, action } = notice;
  const position = edge === 'top' ? { top: insets.top + SPACING.md } : { bottom: insets.bottom + BOTTOM_OFFSET };

  function pressAction() {
    dismissNotice();
    action?.onPress();
  }

  return (
    <View style={[styles.host, position]}>
      <Row role="alert" gap="xs" style={[styles.notice, { backgroundColor: colors.primary }]}>
        <Column fill gap="none" align="flex-start">
          <Text variant="small" color="onPrimary" style={action && styles.messageAboveAction}>
            {message}
          </Text>
          {action && (
            <Touchable onPress={pressAction} style={styles.action}>
              <Text variant="smallStrong" color="onPrimary" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Column>
        <IconButton icon="close" label="Dismiss message" variant="plain" color="onPrimary" onPress={dismissNotice} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center', pointerEvents: 'box-none' },
  notice: { width: '100%', maxWidth: 480, padding: SPACING.xs, paddingLeft: SPACING.md, borderRadius: RADII.md },
  messageAboveAction: { paddingTop: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
