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

function getStatusKey({
  status,
  reading,
  photoMediaId,
}: PendingBarcode): 'queued' | 'labelRead' | 'labelUnreadable' | 'notFound' {
  if (status === 'queued') return 'queued';
  if (reading) return 'labelRead';
  return photoMediaId ? 'labelUnreadable' : 'notFound';
}

function PendingBarcodeRow({ pending }: { pending: PendingBarcode }): ReactElement {
  const { t } = useTranslation('barcode');
  const { formatNumber } = useFormatters();
  const { barcode, quantity, name, photoMediaId } = pending;
  const isQueued = pending.status === 'queued';
  const title = name ?? (barcode ? t('pending.title', { barcode }) : t('label.photo'));
  const quantityText = quantity && t('pending.quantity', { quantity: formatNumber(quantity, 1) });
  const sourceIcon = photoMediaId ? 'camera-outline' : 'barcode-outline';
  return (
    <ListRow
      testID="pending-barcode"
      icon={isQueued ? 'time-outline' : sourceIcon}
      iconColor={isQueued ? 'secondary' : 'warning'}
      title={title}
      subtitle={[quantityText, t(`pending.${getStatusKey(pending)}`)].filter(Boolean).join(' · ')}
      onPress={() => router.push(getLabelEntryRoute(pending, { pendingId: pending.id }))}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          label={barcode ? t('pending.remove', { barcode }) : t('pending.removePhoto')}
          onPress={() => removePendingBarcode(pending.id)}
        />
      }
    />
  );
}

/** The barcodes and labels scanned for `section` that have no diary entry yet. */
export function PendingBarcodeRows({ section }: { section: DiarySection }): ReactNode {
  return usePendingBarcodes()
    .data?.filter(({ date, meal }) => date === section.date && meal === section.meal)
    .map((pending) => <PendingBarcodeRow key={pending.id} pending={pending} />);
}
