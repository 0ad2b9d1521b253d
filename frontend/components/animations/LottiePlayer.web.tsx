import lottie from 'lottie-web/build/player/lottie_light';
import { useEffect, useRef, type ReactElement } from 'react';
import type { LottiePlayerProps } from './types';

/** The web player of lottie-react-native is not used, because it fetches WebAssembly from a CDN. */
export function LottiePlayer({ source, size, isLooping }: LottiePlayerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!containerRef.current) return;
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      animationData: source,
      loop: isLooping,
    });
    return () => animation.destroy();
  }, [source, isLooping]);
  return <div ref={containerRef} style={{ width: size, height: size, flexShrink: 0 }} />;
}
