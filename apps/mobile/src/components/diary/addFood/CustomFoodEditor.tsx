import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertLabelToNutrition,
  ENERGY_UNITS,
  LABEL_BASES,
  type FoodLabel,
} from '@tarelka/core/food/foods/customFood';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import type { RecordValues } from '@tarelka/core/platform/sync/registry';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { customFoodFormSchema } from '../../../hooks/food/foods/customFoodFormSchema';
import { formatNutrientTexts } from '../../../hooks/food/foods/nutrientsFormSchema';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { NutrientFields } from '../../food/foods/NutrientFields';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface CustomFoodEditorProps {
  title: string;
  initialName: string;
  initialLabel?: FoodLabel;
  barcode: string | null;
  /** Once it succeeds, the screen may close without a question. */
  onSubmit: (values: Omit<RecordValues<'customFoods'>, 'barcode'>) => Promise<void>;
  /** Given for a stored food, whose editor closes after a save or a deletion. */
  onDelete?: () => Promise<void>;
}

export function CustomFoodEditor({
  title,
  initialName,
  initialLabel,
  barcode,
  onSubmit,
  onDelete,
}: CustomFoodEditorProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { formatInputNumber } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      ...formatNutrientTexts(initialLabel?.values),
      name: initialName,
      basis: initialLabel?.basis ?? 'per100g',
      servingSize: formatInputNumber(initialLabel?.servingSize),
      energyUnit: initialLabel?.energyUnit ?? 'kcal',
      isFiberSeparate: false,
    },
    resolver: zodResolver(customFoodFormSchema),
  });
  const basis = useController({ control, name: 'basis' }).field;
  const energyUnit = useController({ control, name: 'energyUnit' }).field;
  const isFiberSeparate = useController({ control, name: 'isFiberSeparate' }).field;
  const hasFiber = useWatch({ control, name: 'fiber' }) !== '';
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const submission = useAction(async (operation: () => Promise<void>) => {
    await operation();
    releaseGuard();
    if (onDelete) navigateBack();
  });
  const submit = handleSubmit(({ name, label }) =>
    submission.run(() =>
      onSubmit({ name: createUntranslatedText(name), nutrition: convertLabelToNutrition(label) }),
    ),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common:actions.save')} isBusy={submission.isPending} onPress={submit} />
      }
    >
      {barcode && <Notice message={t('customFood.barcodeNote', { barcode })} />}
      <FormField
        control={control}
        name="name"
        label={t('customFood.name')}
        autoFocus={!initialName}
      />
      <Section title={t('customFood.basisTitle')}>
        <SegmentedControl
          label={t('customFood.basisTitle')}
          options={LABEL_BASES.map((value) => ({ value, label: t(`customFood.bases.${value}`) }))}
          value={basis.value}
          onChange={basis.onChange}
        />
      </Section>
      <FormField
        control={control}
        name="servingSize"
        label={t('customFood.servingSize')}
        placeholder={basis.value === 'perServing' ? undefined : t('quickAdd.optional')}
        inputMode="decimal"
        suffix={t(basis.value === 'per100ml' ? 'common:units.ml' : 'common:units.g')}
      />
      <FormField
        control={control}
        name="kcal"
        label={t('customFood.energy')}
        inputMode="decimal"
        trailing={
          <SegmentedControl
            label={t('unit')}
            options={ENERGY_UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }))}
            value={energyUnit.value}
            onChange={energyUnit.onChange}
          />
        }
      />
      <NutrientFields control={control} />
      {hasFiber && (
        <ListGroup>
          <SwitchRow
            title={t('customFood.fiberSeparate')}
            subtitle={t('customFood.fiberSeparateHint')}
            isOn={isFiberSeparate.value}
            onChange={isFiberSeparate.onChange}
          />
        </ListGroup>
      )}
      {onDelete && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('customFood.delete')}
          onPress={() => submission.run(onDelete)}
        />
      )}
    </Screen>
  );
}
