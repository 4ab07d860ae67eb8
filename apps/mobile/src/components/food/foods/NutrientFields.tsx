import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import {
  DETAIL_NUTRIENT_KEYS,
  MAIN_NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NutrientTexts } from '../../../hooks/food/foods/nutrientsFormSchema';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Column, Row } from '../../ui/Layout';

const MAIN_KEYS = MAIN_NUTRIENT_KEYS.filter((key) => key !== 'kcal');

/** The optional fields of a form that extends `nutrientsFormSchema`. */
export function NutrientFields<Values extends NutrientTexts, Output>({
  control,
  getWarning,
}: {
  control: Control<Values, unknown, Output>;
  getWarning?: (key: NutrientKey) => string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const mainRows = splitIntoChunks<NutrientKey>(
    orderMacros(MAIN_KEYS, useFormatters().language),
    3,
  );
  const texts = useWatch({ control }) as Partial<NutrientTexts>;
  // A field appears once it has a value, and stays when the user clears it.
  const [detailKeys, setDetailKeys] = useState<readonly NutrientKey[]>([]);
  const filledKeys = DETAIL_NUTRIENT_KEYS.filter((key) => texts[key] || detailKeys.includes(key));
  if (filledKeys.length > detailKeys.length) setDetailKeys(filledKeys);
  return (
    <Column gap="md">
      {[...mainRows, ...splitIntoChunks(detailKeys, 2)].map((keys) => (
        <Row key={keys[0]} align="flex-start">
          {keys.map((key) => (
            <FormField
              key={key}
              control={control}
              name={key as FieldPath<Values>}
              label={t(`nutrients.${key}`)}
              inputMode="decimal"
              suffix={t(`units.${NUTRIENTS[key].unit}`)}
              warning={getWarning?.(key)}
              isFlexible
            />
          ))}
        </Row>
      ))}
      {detailKeys.length < DETAIL_NUTRIENT_KEYS.length && (
        <Button
          variant="text"
          icon="add"
          label={t('moreNutrients')}
          onPress={() => setDetailKeys(DETAIL_NUTRIENT_KEYS)}
        />
      )}
    </Column>
  );
}
