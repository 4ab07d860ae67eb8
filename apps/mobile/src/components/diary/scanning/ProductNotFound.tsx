import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelEntryRoute } from '../../../hooks/diary/scanning/labelEntry';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ScreenBody } from '../../ui/Screen';
import { LabelCamera } from './LabelCamera';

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
    <ScreenBody isFullHeight>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="title">
            {t('notFound.title')}
          </AppText>
          <AppText variant="small" color="secondary">
            {t('notFound.message', { barcode })}
          </AppText>
        </Column>
        <IconButton
          variant="secondary"
          icon="scan-outline"
          label={t('scanAgain')}
          onPress={onScanAgain}
        />
      </Row>
      <LabelCamera
        onPhoto={(photoMediaId) =>
          router.replace(getLabelEntryRoute(section, { barcode, photoMediaId }))
        }
      />
      <Button
        variant="text"
        icon="create-outline"
        label={t('enterLabel')}
        onPress={() => router.replace(getLabelEntryRoute(section, { barcode }))}
      />
    </ScreenBody>
  );
}
