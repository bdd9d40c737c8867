import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardFillingWindow } from '@/hooks/useIsKeyboardFillingWindow';
import { MAX_CONTENT_WIDTHS, SPACING, useTheme } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. Usually a `TopBar`. */
  header?: ReactNode;
  /** Usually the main button. Stays below the scrolling content, and above a keyboard that leaves room for it. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. The content then gets side padding alone. */
  scrollable?: boolean;
  width?: keyof typeof MAX_CONTENT_WIDTHS;
}

/** The frame of every screen: background, safe areas, keyboard avoidance, scrolling and the content's maximum width. */
export function Screen({ children, header, footer, scrollable = true, width = 'text' }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardFillingWindow = useIsKeyboardFillingWindow();
  const column = [styles.column, { maxWidth: MAX_CONTENT_WIDTHS[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isKeyboardFillingWindow ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, safeArea]}>
        {header && <View style={[column, styles.header]}>{header}</View>}
        {scrollable ? (
          <ScrollView
            // Lets a hardware keyboard scroll content that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrollContent, !header && styles.contentWithoutHeader]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && !isKeyboardFillingWindow && <View style={[column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.md },
  header: { paddingVertical: SPACING.sm },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  contentWithoutHeader: { paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 16 },
});
