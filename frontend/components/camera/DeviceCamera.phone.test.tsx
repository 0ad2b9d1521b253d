import { render, screen } from '@testing-library/react-native';
import { DeviceCamera } from './DeviceCamera';

test('a QR code from the native view is reported as text', () => {
  const onQrRead = jest.fn();
  render(<DeviceCamera mode="qr" isTorchOn={false} onQrRead={onQrRead} />);
  screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'site:abc' } });
  expect(onQrRead).toHaveBeenCalledWith('site:abc');
});

test('the scanner is off in photo mode', () => {
  render(<DeviceCamera mode="photo" isTorchOn={false} onQrRead={jest.fn()} />);
  expect(screen.root).toHaveProp('barcodeScannerEnabled', false);
});

test('the torch setting reaches the native view', () => {
  render(<DeviceCamera mode="qr" isTorchOn />);
  expect(screen.root).toHaveProp('enableTorch', true);
});

test('a camera that cannot start is reported', () => {
  const onError = jest.fn();
  render(<DeviceCamera mode="qr" isTorchOn={false} onError={onError} />);
  screen.root.props.onMountError({ nativeEvent: { message: 'Camera is in use' } });
  expect(onError).toHaveBeenCalledTimes(1);
});
