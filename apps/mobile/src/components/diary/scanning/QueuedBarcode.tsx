import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getLabelEntryRoute } from '../../../hooks/diary/scanning/labelEntry';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createOptionalNumberFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import {
  editPendingBarcode,
  usePendingBarcodes,
  type PendingBarcode,
} from '../../../stores/diary/scanning/pendingBarcodeStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { ScreenBody } from '../../ui/Screen';

const formSchema = z.object({ quantity: createOptionalNumberFieldSchema(ENTRY_RANGE_GRAMS) });

interface QueuedBarcodeProps {
  pending: PendingBarcode;
  section: DiarySection;
  onScanAgain: () => void;
}

export function QueuedBarcode({ pending, section, onScanAgain }: QueuedBarcodeProps): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const { formatInputNumber } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { quantity: formatInputNumber(pending.quantity) },
  });
  const isUnresolved = usePendingBarcodes().data?.some(({ id }) => id === pending.id);
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);
  const saveForm = useAction((onSaved: () => void) =>
    handleSubmit(async ({ quantity }) => {
      await editPendingBarcode(pending.id, section, quantity);
      releaseDiscardGuard();
      onSaved();
    })(),
  );

  return (
    <ScreenBody
      footer={
        <Button label={t('common:actions.done')} onPress={() => saveForm.run(navigateBack)} />
      }
    >
      <Card>
        <Row gap="md">
          <IconTile name="time-outline" />
          <AppText role="heading" variant="title" isFlexible>
            {t('queued.title')}
          </AppText>
        </Row>
        <AppText color="secondary">{t('queued.message', { barcode: pending.barcode })}</AppText>
      </Card>
      <FormField
        control={control}
        name="quantity"
        label={t('queued.quantity')}
        hint={t('queued.quantityHint')}
        suffix={t('queued.quantityUnit')}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={10}
        onSubmitEditing={() => saveForm.run(navigateBack)}
      />
      <Button
        variant="secondary"
        icon="scan-outline"
        label={t('scanAgain')}
        onPress={() => saveForm.run(onScanAgain)}
      />
      {isUnresolved && (
        <Button
          variant="text"
          label={t('enterLabel')}
          onPress={() =>
            saveForm.run(() =>
              router.replace(getLabelEntryRoute(section, { pendingId: pending.id })),
            )
          }
        />
      )}
    </ScreenBody>
  );
}
