import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_BAR_HEIGHT, CONTENT_WIDTHS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';

interface ScreenProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof CONTENT_WIDTHS;
  /** Pass false when a child scrolls, such as a FlatList. That child adds 16 px of padding itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The body of a screen below the app bar. Its children are stacked 16 px apart. */
export function Screen({
  children,
  footer,
  width = 'regular',
  isScrollable = true,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useBreakpoint('wide') ? SPACING.xl : SPACING.lg;
  const columnStyle = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];
  const contentInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={insets.top + APP_BAR_HEIGHT}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { padding: gutter, paddingBottom: SPACING.xl + contentInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            columnStyle,
            styles.fixedContent,
            { paddingHorizontal: gutter - SPACING.lg, paddingBottom: contentInset },
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[columnStyle, styles.footerContent, { paddingHorizontal: gutter }]}>
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.lg },
  fixedContent: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  footerContent: { paddingVertical: SPACING.md, gap: SPACING.sm },
}));
