import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_BAR_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { BackgroundContext } from '../../contexts/BackgroundContext';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ModalLayer } from './ModalLayer';
import { SlideInView } from './SlideInView';
import type { ModalLayerProps } from './types';

interface ModalFrameProps extends ModalLayerProps {
  placement: 'center' | 'bottom' | 'topRight';
  /** Pass false while a press on the backdrop would discard work. */
  isBackdropEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of dialogs, sheets and menus: a surface on a backdrop that dismisses it. */
export function ModalFrame({
  label,
  placement,
  onDismiss,
  isBackdropEnabled = true,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle =
    placement === 'bottom' ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom };

  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
      {/* A Pressable would take the initial focus. */}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        onStartShouldSetResponder={() => isBackdropEnabled}
        onResponderRelease={(event) => {
          // Stops a touch from also clicking the element that the backdrop covered.
          event.preventDefault();
          onDismiss();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top }]}>
        <View style={[styles.layer, styles[placement]]}>
          <SlideInView
            onAccessibilityEscape={onDismiss}
            style={[styles.surface, { backgroundColor: colors.surface }, bottomInsetStyle, style]}
          >
            <BackgroundContext value="surface">{children}</BackgroundContext>
          </SlideInView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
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
  },
});
