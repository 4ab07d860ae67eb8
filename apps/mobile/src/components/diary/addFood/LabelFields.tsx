import {
  ENERGY_UNITS,
  getServingUnit,
  LABEL_BASES,
  SERVING_UNITS,
} from '@tarelka/core/food/foods/customFood';
import { computeEnergyMismatch, computeMacroEnergy } from '@tarelka/core/food/labels/energyCheck';
import { KILOJOULES_PER_KCAL } from '@tarelka/core/food/nutrition/conversions';
import { NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LabelScan } from '../../../hooks/diary/scanning/useLabelScan';
import type {
  CustomFoodForm,
  CustomFoodTexts,
} from '../../../hooks/food/foods/customFoodFormSchema';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { NutrientFields } from '../../food/foods/NutrientFields';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { ListGroup, SwitchRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';

type LabelFieldsProps = Pick<CustomFoodForm, 'control'> & Pick<LabelScan, 'doubtfulTexts'>;

/** Returns the kcal of the macronutrients when all are given and they contradict the energy. */
function findContradictingKcal(texts: Partial<CustomFoodTexts>): number | null {
  const amounts = buildRecord(NUTRIENT_KEYS, (key) => parseDecimal(texts[key] ?? ''));
  if (amounts.kcal === null || MACRO_KEYS.some((key) => amounts[key] === null)) return null;
  const kcal = amounts.kcal / (texts.energyUnit === 'kj' ? KILOJOULES_PER_KCAL : 1);
  return computeEnergyMismatch({ ...amounts, kcal }) > 1 ? computeMacroEnergy(amounts) : null;
}

/** The figures of a nutrition label. */
export function LabelFields({ control, doubtfulTexts }: LabelFieldsProps): ReactElement {
  const { t } = useTranslation(['addFood', 'barcode', 'common']);
  const { formatKcal } = useFormatters();
  const texts = useWatch({ control });
  const basis = useController({ control, name: 'basis' }).field;
  const servingUnit = useController({ control, name: 'servingUnit' }).field;
  const energyUnit = useController({ control, name: 'energyUnit' }).field;
  const isFiberSeparate = useController({ control, name: 'isFiberSeparate' }).field;
  const isPerServing = basis.value === 'perServing';
  const contradictingKcal = findContradictingKcal(texts);

  function getWarning(field: keyof typeof doubtfulTexts): string | undefined {
    return field in doubtfulTexts && doubtfulTexts[field] === texts[field]
      ? t('barcode:label.check')
      : undefined;
  }

  const servingField = (
    <FormField
      control={control}
      name="servingSize"
      label={t('customFood.servingSize')}
      placeholder={isPerServing ? undefined : t('quickAdd.optional')}
      inputMode="decimal"
      warning={getWarning('servingSize')}
      suffix={
        isPerServing ? undefined : t(`common:units.${getServingUnit({ basis: basis.value })}`)
      }
      trailing={
        isPerServing && (
          <SegmentedControl
            label={t('customFood.servingUnit')}
            options={SERVING_UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }))}
            value={servingUnit.value}
            onChange={servingUnit.onChange}
          />
        )
      }
    />
  );

  return (
    <>
      <Section title={t('customFood.basisTitle')}>
        <SegmentedControl
          label={t('customFood.basisTitle')}
          options={LABEL_BASES.map((value) => ({ value, label: t(`customFood.bases.${value}`) }))}
          value={basis.value}
          onChange={basis.onChange}
        />
        {getWarning('basis') ? (
          <AppText variant="small" color="warning">
            {getWarning('basis')}
          </AppText>
        ) : null}
      </Section>
      {isPerServing && servingField}
      <FormField
        control={control}
        name="kcal"
        label={t('customFood.energy')}
        inputMode="decimal"
        warning={getWarning('kcal')}
        trailing={
          <SegmentedControl
            label={t('unit')}
            options={ENERGY_UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }))}
            value={energyUnit.value}
            onChange={energyUnit.onChange}
          />
        }
      />
      {contradictingKcal !== null && (
        <Notice
          tone="warning"
          message={t('customFood.energyMismatch', { kcal: formatKcal(contradictingKcal) })}
        />
      )}
      <NutrientFields control={control} getWarning={getWarning} />
      {texts.fiber ? (
        <ListGroup>
          <SwitchRow
            title={t('customFood.fiberSeparate')}
            subtitle={t('customFood.fiberSeparateHint')}
            isOn={isFiberSeparate.value}
            onChange={isFiberSeparate.onChange}
          />
        </ListGroup>
      ) : null}
      {!isPerServing && servingField}
    </>
  );
}
