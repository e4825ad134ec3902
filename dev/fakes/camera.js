import { useEffect } from 'react';
import { createEmitter } from './emitter.js';

export function createFakeCameraAdapter() {
  const scanEmitter = createEmitter();
  let isPermissionGranted = true;

  function QrScannerView({ onScan }) {
    useEffect(() => scanEmitter.subscribe(onScan), [onScan]);
    return null;
  }

  return {
    requestPermission: async () => isPermissionGranted,
    QrScannerView,

    setPermissionResponse(isGranted) {
      isPermissionGranted = isGranted;
    },
    emitScan(text) {
      scanEmitter.emit(text);
    },
    isScanning: () => scanEmitter.getListenerCount() > 0,
  };
}
