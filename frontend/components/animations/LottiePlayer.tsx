import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import type { LottiePlayerProps } from './types';

export function LottiePlayer({ source, size, isLooping }: LottiePlayerProps): ReactElement {
  return (
    <LottieView autoPlay loop={isLooping} source={source} style={{ width: size, height: size }} />
  );
}
