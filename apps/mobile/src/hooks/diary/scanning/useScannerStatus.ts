import { useEffect, useState } from 'react';
import { loadBarcodeDecoder } from '../../../services/food/barcode/decoder';
import { useCameraPermission } from '../capture/useCameraPermission';

interface ScannerStatus {
  status: 'starting' | 'ready' | 'denied' | 'failed';
  reportFailure: () => void;
  restartScanner: () => void;
}

/** Asks for the camera and loads the decoder. */
export function useScannerStatus(): ScannerStatus {
  const permission = useCameraPermission();
  const [status, setStatus] = useState<ScannerStatus['status']>('starting');

  useEffect(() => {
    if (permission !== 'granted' || status !== 'starting') return;
    loadBarcodeDecoder().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [permission, status]);

  return {
    status: permission === 'denied' ? permission : status,
    reportFailure: () => setStatus('failed'),
    restartScanner: () => setStatus('starting'),
  };
}
