import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { useQrDecoder } from '../../hooks/worker/useQrDecoder';
import { CameraPreview } from './CameraPreview';
import type { CameraProps } from './types';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

// A browser's default of 640x480 is too coarse for a receipt.
const PHOTO_CONSTRAINTS: MediaTrackConstraints = { width: 1920, height: 1440 };

function raiseResolution(video: EventTarget): void {
  if (video instanceof HTMLVideoElement && video.srcObject instanceof MediaStream) {
    video.srcObject.getVideoTracks()[0]?.applyConstraints(PHOTO_CONSTRAINTS).catch(console.warn);
  }
}

export function DeviceCamera({ onQrRead, ...props }: CameraProps): ReactElement {
  const isDecoderReady = useQrDecoder(props.mode === 'qr', props.onError);
  const [hasFrame, setHasFrame] = useState(false);

  // In browsers, expo-camera keeps calling the first listener that it was given.
  const onQrReadRef = useRef(onQrRead);
  useEffect(() => {
    onQrReadRef.current = onQrRead;
  }, [onQrRead]);

  function handleQrRead(text: string): void {
    onQrReadRef.current?.(text);
  }

  function handleFirstFrame(event: SyntheticEvent): void {
    setHasFrame(true);
    if (props.mode === 'photo') raiseResolution(event.target);
  }

  // expo-camera decodes as soon as it has a listener and then every 300 ms, so attaching the
  // listener at the first frame saves one interval.
  return (
    <div style={FILL_STYLE} onLoadedData={handleFirstFrame}>
      <CameraPreview {...props} onQrRead={isDecoderReady && hasFrame ? handleQrRead : undefined} />
    </div>
  );
}
