import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelEntryRoute } from '../../../hooks/diary/scanning/labelEntry';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import {
  removePendingBarcode,
  usePendingBarcodes,
  type PendingBarcode,
} from '../../../stores/diary/scanning/pendingBarcodeStore';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/List';

function PendingBarcodeRow({ pending }: { pending: PendingBarcode }): ReactElement {
  const { t } = useTranslation('barcode');
  const { formatNumber } = useFormatters();
  const { barcode, quantity } = pending;
  const isQueued = pending.status === 'queued';
  const queuedText =
    quantity === null
      ? t('pending.queued')
      : t('pending.queuedWithQuantity', { quantity: formatNumber(quantity, 1) });
  return (
    <ListRow
      testID="pending-barcode"
      icon={isQueued ? 'time-outline' : 'barcode-outline'}
      iconColor={isQueued ? 'secondary' : 'warning'}
      title={t('pending.title', { barcode })}
      subtitle={isQueued ? queuedText : t('pending.notFound')}
      onPress={isQueued ? undefined : () => router.push(getLabelEntryRoute(barcode, pending))}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          label={t('pending.remove', { barcode })}
          onPress={() => removePendingBarcode(pending.id)}
        />
      }
    />
  );
}

/** The barcodes scanned for `section` that have no diary entry yet. */
export function PendingBarcodeRows({ section }: { section: DiarySection }): ReactNode {
  return usePendingBarcodes()
    .data?.filter(({ date, meal }) => date === section.date && meal === section.meal)
    .map((pending) => <PendingBarcodeRow key={pending.id} pending={pending} />);
}
