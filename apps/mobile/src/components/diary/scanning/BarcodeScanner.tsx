import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useScannerStatus } from '../../../hooks/diary/scanning/useScannerStatus';
import { useAction } from '../../../hooks/platform/common/useAction';
import { submitBarcode, type ScanResult } from '../../../stores/diary/scanning/scanActions';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenBody } from '../../ui/Screen';
import { BarcodeField } from './BarcodeField';
import { Viewfinder } from './Viewfinder';

interface BarcodeScannerProps {
  section: DiarySection;
  onResult: (result: ScanResult) => void;
}

export function BarcodeScanner({ section, onResult }: BarcodeScannerProps): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const { status, reportFailure, restartScanner } = useScannerStatus();
  const lookup = useAction(async (barcode: string) => {
    onResult(await submitBarcode(barcode, section));
    void impactAsync(ImpactFeedbackStyle.Light);
  });
  const hasViewfinder = status === 'starting' || status === 'ready';

  return (
    <ScreenBody
      isScrollable={!hasViewfinder}
      footer={<BarcodeField isBusy={lookup.isPending} onSubmit={lookup.run} />}
    >
      {status === 'denied' && (
        <EmptyState
          icon="videocam-off-outline"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
        >
          {Platform.OS !== 'web' && (
            <Button
              variant="secondary"
              label={t('common:actions.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="videocam-off-outline"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
        >
          <Button variant="secondary" label={t('common:actions.retry')} onPress={restartScanner} />
        </EmptyState>
      )}
      {hasViewfinder && (
        <Viewfinder
          isReady={status === 'ready'}
          isSearching={lookup.isPending}
          onScan={lookup.run}
          onFailure={reportFailure}
        />
      )}
    </ScreenBody>
  );
}
