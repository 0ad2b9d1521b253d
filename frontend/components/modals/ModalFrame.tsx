import {
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_BAR_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { BackgroundContext } from '../../contexts/BackgroundContext';
import { createThemedStyles } from '../../hooks/useAppTheme';

const ENTER_DURATION_MS = 140;

interface ModalFrameProps {
  /** The name that screen readers announce. */
  label: string;
  placement: 'center' | 'bottom' | 'topRight';
  /** Called for the Escape key, Android's back button and a press on the backdrop. */
  onDismiss: () => void;
  /** Pass false while a press on the backdrop would discard typed text. */
  isBackdropEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of dialogs, sheets and menus. It traps the focus and is visible while mounted. */
export function ModalFrame({
  label,
  placement,
  onDismiss,
  isBackdropEnabled = true,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SPACING.lg));
  const bottomInsetStyle =
    placement === 'bottom' ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom };

  // In a browser, Modal is invisible until its effects have run. A re-render runs them before the paint.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useLayoutEffect(() => rerender(), []);

  // Modal's own animation is off, because iOS cannot present a modal while another animates out.
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTER_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {/* A Pressable would take the initial focus. */}
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => isBackdropEnabled}
        onResponderRelease={(event) => {
          // Stops a touch from also clicking the element that the backdrop covered.
          event.preventDefault();
          onDismiss();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top }]}>
        <View style={[styles.layer, styles[placement]]}>
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[styles.surface, bottomInsetStyle, style, { transform: [{ translateY }] }]}
          >
            <BackgroundContext value="surface">{children}</BackgroundContext>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  bottom: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: SPACING.xl },
  topRight: {
    alignItems: 'flex-end',
    padding: SPACING.sm,
    paddingTop: APP_BAR_HEIGHT - SPACING.xs,
  },
  surface: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
