import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { StrokeSurfaceProps } from './types';

export function StrokeSurface({
  onPoint,
  onStrokeEnd,
  children,
}: StrokeSurfaceProps): ReactElement {
  // Without a minimum distance, the gesture activates before the scroll view's and cancels it.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => onPoint(x, y))
    .onUpdate(({ x, y }) => onPoint(x, y))
    .onFinalize(() => onStrokeEnd());

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
