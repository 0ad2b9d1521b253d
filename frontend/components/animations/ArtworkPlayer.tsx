import { useMemo, type ReactElement } from 'react';
import { createRadioWaves, createStampBurst } from './artwork';
import { LottiePlayer } from './LottiePlayer';

const ARTWORKS = {
  StampBurst: { createSource: createStampBurst, isLooping: false },
  RadioWaves: { createSource: createRadioWaves, isLooping: true },
};

export interface ArtworkProps {
  name: keyof typeof ARTWORKS;
  color: string;
  size: number;
}

export function ArtworkPlayer({ name, color, size }: ArtworkProps): ReactElement {
  const { createSource, isLooping } = ARTWORKS[name];
  const source = useMemo(() => createSource(color), [createSource, color]);
  return <LottiePlayer source={source} size={size} isLooping={isLooping} />;
}
