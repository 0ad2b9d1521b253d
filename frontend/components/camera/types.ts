import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves with the URI of a temporary image. Rejects if the camera is not running. */
  takePhoto(): Promise<string>;
}

/** A live preview of the back camera that fills its parent. Mount it only with the permission. */
export interface CameraProps {
  mode: 'qr' | 'photo';
  isTorchOn: boolean;
  /** Called in `qr` mode, repeatedly for as long as a code is in view. */
  onQrRead?: (text: string) => void;
  /** Called when the camera or the QR decoder cannot start. */
  onError?: () => void;
  ref?: Ref<CameraHandle>;
}
