import type { ImageURISource } from 'react-native';

export interface LoadedImage {
  source: ImageURISource | ImageURISource[];
  /** Frees the memory behind `source`. Call it when the image is no longer displayed. */
  release?: () => void;
}
