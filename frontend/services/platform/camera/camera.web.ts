import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { createBrowserPermission } from '../browserPermission';

// expo-camera prefers the browser's own detector and otherwise imports barcode-detector.
const HAS_BUILT_IN_DECODER = 'BarcodeDetector' in globalThis;
const BLANK_IMAGE_SIZE_PX = 64;

let decoderLoad: Promise<void> | null = null;

async function requestCameraAccess(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    // A missing or busy camera is not a refusal. The preview reports it through `onError`.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export const cameraPermission = createBrowserPermission('camera', requestCameraAccess);

async function loadDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector');
  // Without `locateFile`, the library fetches its WebAssembly from a CDN.
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri },
    fireImmediately: true,
  });
  // Browsers compile WebAssembly at its first call, which would otherwise delay the first scan.
  const blankImage = new ImageData(BLANK_IMAGE_SIZE_PX, BLANK_IMAGE_SIZE_PX);
  await new BarcodeDetector({ formats: ['qr_code'] }).detect(blankImage);
}

export async function preloadScanner(): Promise<void> {
  if (HAS_BUILT_IN_DECODER) return;
  decoderLoad ??= loadDecoder();
  try {
    await decoderLoad;
  } catch (error) {
    decoderLoad = null;
    throw error;
  }
}
