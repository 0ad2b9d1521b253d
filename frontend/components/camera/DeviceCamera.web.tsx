import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useQrDecoder } from '../../hooks/worker/device/useQrDecoder';
import { CameraPreview } from './CameraPreview';
import type { CameraProps } from './types';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

// A browser's default of 640x480 is too coarse for a receipt.
const PHOTO_CONSTRAINTS: MediaTrackConstraints = { width: 1920, height: 1440 };

function raiseResolution(video: HTMLVideoElement): void {
  if (video.srcObject instanceof MediaStream) {
    video.srcObject.getVideoTracks()[0]?.applyConstraints(PHOTO_CONSTRAINTS).catch(console.warn);
  }
}

export function DeviceCamera({ onQrRead, ...props }: CameraProps): ReactElement {
  const isDecoderReady = useQrDecoder(props.mode === 'qr', props.onError);
  const [hasFrame, setHasFrame] = useState(false);
  const containerRef = useRef<HTMLDivElement>(null);

  // In browsers, expo-camera keeps calling the first listener that it was given.
  const onQrReadRef = useRef(onQrRead);
  useEffect(() => {
    onQrReadRef.current = onQrRead;
  }, [onQrRead]);

  function handleQrRead(text: string): void {
    onQrReadRef.current?.(text);
  }

  useEffect(() => {
    function handleLoadedData({ target: video }: Event): void {
      if (!(video instanceof HTMLVideoElement)) return;
      if (props.mode === 'photo') raiseResolution(video);
      // A frame can be read only once it has been presented, which Firefox before 132 does not report.
      if (typeof video.requestVideoFrameCallback !== 'function') setHasFrame(true);
      else video.requestVideoFrameCallback(() => setHasFrame(true));
    }
    // Media events do not bubble, so the video's event is captured.
    const container = containerRef.current;
    container?.addEventListener('loadeddata', handleLoadedData, true);
    return () => container?.removeEventListener('loadeddata', handleLoadedData, true);
  }, [props.mode]);

  // expo-camera decodes as soon as it has a listener and then every 300 ms, so attaching the
  // listener at the first frame saves one interval.
  return (
    <div ref={containerRef} style={FILL_STYLE}>
      <CameraPreview {...props} onQrRead={isDecoderReady && hasFrame ? handleQrRead : undefined} />
    </div>
  );
}
