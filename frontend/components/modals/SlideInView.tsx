import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { SLIDE_IN } from '../../constants/theme';

/** Slides up to its position when it mounts. */
export function SlideInView({ style, ...props }: ViewProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(SLIDE_IN.distance));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_IN.durationMs,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
