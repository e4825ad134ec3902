import { fireEvent, render, screen } from '@testing-library/react-native';
import { createCameraAdapter } from '../camera.js';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { QrScannerView } = createCameraAdapter();

test('scans QR codes only', () => {
  render(<QrScannerView onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'hereabouts://join/K7QM2XWD' });

  expect(onScan).toHaveBeenCalledWith('hereabouts://join/K7QM2XWD');
});
