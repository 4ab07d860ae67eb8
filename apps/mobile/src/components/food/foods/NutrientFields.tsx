import {
  DETAIL_NUTRIENT_KEYS,
  MAIN_NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NutrientTexts } from '../../../hooks/food/foods/nutrientsFormSchema';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Column, Row } from '../../ui/Layout';

const MAIN_ROWS = splitIntoChunks<NutrientKey>(
  MAIN_NUTRIENT_KEYS.filter((key) => key !== 'kcal'),
  3,
);
const ALL_ROWS = [...MAIN_ROWS, ...splitIntoChunks(DETAIL_NUTRIENT_KEYS, 2)];

/** The optional fields of a form that extends `nutrientsFormSchema`. */
export function NutrientFields<Values extends NutrientTexts, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const { defaultValues } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(
    DETAIL_NUTRIENT_KEYS.some((key) => (defaultValues as NutrientTexts)[key]),
  );
  return (
    <Column gap="md">
      {(isExpanded ? ALL_ROWS : MAIN_ROWS).map((keys) => (
        <Row key={keys[0]} align="flex-start">
          {keys.map((key) => (
            <FormField
              key={key}
              control={control}
              name={key as FieldPath<Values>}
              label={t(`nutrients.${key}`)}
              inputMode="decimal"
              suffix={t(`units.${NUTRIENTS[key].unit}`)}
              isFlexible
            />
          ))}
        </Row>
      ))}
      {!isExpanded && (
        <Button
          variant="text"
          icon="add"
          label={t('moreNutrients')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
