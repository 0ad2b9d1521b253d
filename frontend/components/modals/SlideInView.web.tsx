import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SLIDE_IN } from '../../constants/theme';

/** Uses a CSS animation, because in a browser Animated renders each frame on the main thread. */
export function SlideInView({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.sliding]} />;
}

const styles = StyleSheet.create({
  sliding: {
    animationDuration: `${SLIDE_IN.durationMs}ms`,
    animationKeyframes: { from: { transform: `translateY(${SLIDE_IN.distance}px)` } },
  } as ViewStyle,
});
