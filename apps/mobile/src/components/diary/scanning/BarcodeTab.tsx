import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import type { ScanResult } from '../../../stores/diary/scanning/scanActions';
import { BarcodeScanner } from './BarcodeScanner';
import { FoundProduct } from './FoundProduct';
import { ProductNotFound } from './ProductNotFound';
import { QueuedBarcode } from './QueuedBarcode';

/** The scanner and the result of one scan. Each state renders one `ScreenBody`. */
export function BarcodeTab({ section }: { section: DiarySection }): ReactElement {
  const [result, setResult] = useState<ScanResult | null>(null);
  const resetScan = (): void => setResult(null);
  useHardwareBack(useIsFocused() && result ? resetScan : undefined);

  switch (result?.status) {
    case 'found':
      return <FoundProduct product={result.product} section={section} onScanAgain={resetScan} />;
    case 'notFound':
      return <ProductNotFound barcode={result.barcode} section={section} onScanAgain={resetScan} />;
    case 'queued':
      return <QueuedBarcode pending={result.pending} section={section} onScanAgain={resetScan} />;
    case undefined:
      return <BarcodeScanner section={section} onResult={setResult} />;
  }
}
