// Phones need nothing around the preview. DeviceCamera.web.tsx adds the QR decoder.
export { CameraPreview as DeviceCamera } from './CameraPreview';
