import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelEntryRoute } from '../../../hooks/diary/scanning/labelEntry';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenBody } from '../../ui/Screen';

interface ProductNotFoundProps {
  barcode: string;
  section: DiarySection;
  onScanAgain: () => void;
}

export function ProductNotFound({
  barcode,
  section,
  onScanAgain,
}: ProductNotFoundProps): ReactElement {
  const { t } = useTranslation('barcode');
  return (
    <ScreenBody>
      <EmptyState
        icon="barcode-outline"
        title={t('notFound.title')}
        message={t('notFound.message', { barcode })}
      >
        <Button
          label={t('enterLabel')}
          onPress={() => router.replace(getLabelEntryRoute(barcode, section))}
        />
        <Button variant="secondary" label={t('scanAgain')} onPress={onScanAgain} />
      </EmptyState>
    </ScreenBody>
  );
}
