// Phones need nothing around the preview. The browser's twin adds the QR decoder.
export { CameraPreview as DeviceCamera } from './CameraPreview';
