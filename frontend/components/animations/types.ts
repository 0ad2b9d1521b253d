import type { AnimationObject } from 'lottie-react-native';

export interface LottiePlayerProps {
  source: AnimationObject;
  size: number;
  isLooping: boolean;
}
