import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraPreview({
  mode,
  isTorchOn,
  onQrRead,
  onError,
  ref,
}: CameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const isScanning = mode === 'qr' && onQrRead !== undefined;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
      if (!picture) throw new Error('takePhoto was called while the camera was not running.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={isScanning ? ({ data }) => onQrRead(data) : undefined}
      onMountError={() => onError?.()}
    />
  );
}
