export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  /** Frees the memory behind `uri`. Call it when the image is no longer displayed. */
  release?: () => void;
}
