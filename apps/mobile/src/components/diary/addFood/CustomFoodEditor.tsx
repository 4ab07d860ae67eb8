import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import {
  convertLabelToNutrition,
  convertNutritionToLabel,
  getServingUnit,
} from '@tarelka/core/food/foods/customFood';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLabelScan } from '../../../hooks/diary/scanning/useLabelScan';
import { customFoodFormSchema } from '../../../hooks/food/foods/customFoodFormSchema';
import { formatNutrientTexts } from '../../../hooks/food/foods/nutrientsFormSchema';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useHardwareBack } from '../../../hooks/platform/common/useHardwareBack';
import { saveLabel, type LabelSource } from '../../../stores/diary/scanning/labelStore';
import { deleteRecordsWithUndo } from '../../../stores/platform/sync/recordActions';
import { OfferSwitch } from '../../food/products/OfferSwitch';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { LabelCamera } from '../scanning/LabelCamera';
import { LabelPhotoCard } from '../scanning/LabelPhotoCard';
import { LabelFields } from './LabelFields';

interface CustomFoodEditorProps {
  source: LabelSource;
  /** Where the food is logged; null only edits it. */
  section: DiarySection | null;
}

export function CustomFoodEditor({ source, section }: CustomFoodEditorProps): ReactElement {
  const { t } = useTranslation(['addFood', 'barcode', 'common', 'diary', 'products']);
  const { formatInputNumber } = useFormatters();
  const { record, barcode } = source;
  const nutrition = record?.nutrition ?? source.product;
  const initialLabel = nutrition && convertNutritionToLabel(nutrition);
  const fallbackName = barcode
    ? t('barcode:label.productName', { barcode })
    : t('barcode:label.foodName');
  const form = useForm({
    defaultValues: {
      ...formatNutrientTexts(initialLabel?.values),
      name: source.name || (barcode ? fallbackName : ''),
      quantity: formatInputNumber(source.quantity),
      basis: initialLabel?.basis ?? 'per100g',
      servingSize: formatInputNumber(initialLabel?.servingSize),
      servingUnit: initialLabel?.servingUnit ?? 'g',
      energyUnit: initialLabel?.energyUnit ?? 'kcal',
      isFiberSeparate: initialLabel?.isFiberSeparate ?? false,
      isOffered: source.pending?.isOffered || (record?.isOffered ?? false),
    },
    resolver: createFormResolver(customFoodFormSchema),
  });
  const { control, formState } = form;
  const [kcal, basis, servingSize, servingUnit] = useWatch({
    control,
    name: ['kcal', 'basis', 'servingSize', 'servingUnit'],
  });
  const scan = useLabelScan(form, source, section);
  const { photo, pending } = scan;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useHardwareBack(isCameraOpen ? () => setIsCameraOpen(false) : undefined);
  const releaseGuard = useDiscardGuard(
    formState.isDirty || (!pending && photo !== null && photo.status !== 'stored'),
  );
  const submission = useAction(async (operation: () => Promise<void>) => {
    await operation();
    releaseGuard();
    navigateBack();
  });
  const isWaitingForServer = photo?.status === 'queued' && kcal === '';

  function submitFood(targetSection: DiarySection | null): void {
    void form.handleSubmit(({ name, label, quantity, isOffered }) => {
      if (isOffered && barcode && name.includes(barcode))
        return form.setError(
          'name',
          { message: t('products:offer.nameMissing') },
          { shouldFocus: true },
        );
      const values = {
        name: createUntranslatedText(name),
        nutrition: convertLabelToNutrition(label),
        barcode,
        photoMediaId: photo?.mediaId ?? null,
        isOffered,
      };
      submission.run(() =>
        saveLabel({ record, pending }, values, targetSection && { ...targetSection, quantity }),
      );
    })();
  }

  async function submitEntry(targetSection: DiarySection): Promise<void> {
    if (!isWaitingForServer) submitFood(targetSection);
    else if (await form.trigger(['name', 'quantity']))
      submission.run(() => scan.queuePhoto(photo.mediaId, targetSection));
  }

  function readPhoto(mediaId: string): void {
    setIsCameraOpen(false);
    if (!form.getValues('name')) form.setValue('name', fallbackName);
    scan.readPhoto(mediaId);
  }

  if (isCameraOpen) {
    return (
      <Screen title={t('barcode:label.scan')} isFullHeight onBack={() => setIsCameraOpen(false)}>
        <LabelCamera onPhoto={readPhoto} />
      </Screen>
    );
  }

  const footer = section ? (
    <Row align="flex-end">
      <FormField
        control={control}
        name="quantity"
        label={t('amount')}
        placeholder={servingSize || '100'}
        suffix={t(`common:units.${getServingUnit({ basis, servingUnit })}`)}
        inputMode="decimal"
        style={styles.quantityField}
        onSubmitEditing={() => submitEntry(section)}
      />
      <Column isFlexible>
        <Button
          label={isWaitingForServer ? t('common:actions.done') : t(`diary:addTo.${section.meal}`)}
          isBusy={submission.isPending}
          isDisabled={photo?.status === 'reading' && !formState.dirtyFields.kcal}
          onPress={() => submitEntry(section)}
        />
      </Column>
    </Row>
  ) : (
    <Button
      label={t('common:actions.save')}
      isBusy={submission.isPending}
      onPress={() => submitFood(null)}
    />
  );

  return (
    <Screen title={t(record ? 'customFood.editTitle' : 'customFood.title')} footer={footer}>
      <LabelPhotoCard scan={scan} onOpenCamera={() => setIsCameraOpen(true)} />
      <FormField
        control={control}
        name="name"
        label={t('customFood.name')}
        selectTextOnFocus={!source.name}
      />
      <LabelFields control={control} doubtfulTexts={scan.doubtfulTexts} />
      {barcode ? (
        <AppText variant="small" color="secondary">
          {t('customFood.barcodeNote', { barcode })}
        </AppText>
      ) : null}
      <OfferSwitch control={control} barcode={barcode} />
      {section && !pending && (
        <Button variant="text" label={t('customFood.saveOnly')} onPress={() => submitFood(null)} />
      )}
      {record && !section && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('customFood.delete')}
          onPress={() =>
            submission.run(() =>
              deleteRecordsWithUndo(
                'customFoods',
                [record.id],
                t('diary:deleted', { name: source.name }),
              ),
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ quantityField: { width: 104 } });
