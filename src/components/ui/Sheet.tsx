import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardFillingWindow } from '@/hooks/useIsKeyboardFillingWindow';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MOTION_DURATION_MS, RADII, SPACING, useTheme } from '@/theme';

import { acceptTap } from './acceptTap';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { NoticeHost } from './NoticeHost';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
const ENTRY_OFFSET = 48;

interface SheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  /** Mounted only while the sheet is shown, so its state starts afresh each time. */
  children: ReactNode;
  /** Stays below the scrolling content, and above a keyboard that leaves room for it. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. The sheet then takes the full height. */
  scrollable?: boolean;
}

/**
 * A bottom sheet, or a centered dialog on a tablet. It hides while another screen covers its own, and returns with it.
 * iOS shows one modal at a time, so change the content of one sheet and never open a second beside it.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  const isScreenFocused = useIsFocused();
  if (!visible || !isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <SheetPanel {...props} />
        {/* At the bottom, a notice would cover the sheet's buttons. */}
        <NoticeHost edge="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ onClose, title, children, footer, scrollable = true }: Omit<SheetProps, 'visible'>) {
  const { colors, reducedMotion } = useTheme();
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardFillingWindow = useIsKeyboardFillingWindow();

  const entryProgress = useSharedValue(reducedMotion ? 1 : 0);
  useEffect(() => entryProgress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [entryProgress]);
  const scrimAnimation = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const panelAnimation = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_OFFSET }],
  }));

  // The second tap of a double tap that opens the sheet lands on the scrim.
  function handleScrimPress({ nativeEvent }: GestureResponderEvent) {
    if (acceptTap(nativeEvent)) onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        { paddingLeft: insets.left, paddingRight: insets.right },
        isTablet && styles.tabletContainer,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sheetScrim }, scrimAnimation]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={handleScrimPress} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: colors.card, marginTop: insets.top + SPACING.md },
          isTablet ? styles.tabletPanel : { paddingBottom: isKeyboardFillingWindow ? 0 : insets.bottom },
          !scrollable && styles.fill,
          panelAnimation,
        ]}
      >
        <Row style={styles.header}>
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" variant="plain" color="textSecondary" onPress={onClose} />
        </Row>
        {scrollable ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
            {isKeyboardFillingWindow && footer}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !isKeyboardFillingWindow && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  tabletContainer: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    overflow: 'hidden',
  },
  tabletPanel: { borderRadius: RADII.lg, marginBottom: SPACING.xl, maxHeight: 860 },
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingTop: 14, paddingBottom: SPACING.xs },
  content: { gap: 16, padding: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
});
