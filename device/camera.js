import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan` with the text of a QR code, repeatedly while the code is in view. */
function QrScannerView({ onScan, style }) {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      facing="back"
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

export function createCameraAdapter() {
  return {
    async requestPermission() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      return granted;
    },
    QrScannerView,
  };
}
