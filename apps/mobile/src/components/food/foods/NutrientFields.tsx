import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NutrientTexts } from '../../../hooks/food/foods/nutrientsFormSchema';
import { FormField } from '../../ui/FormField';
import { Column, Row } from '../../ui/Layout';

const FIELD_ROWS = [MACRO_KEYS, ['sugar', 'fiber']] as const;

/** The optional gram fields of a form that extends `nutrientsFormSchema`. */
export function NutrientFields<Values extends NutrientTexts, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {FIELD_ROWS.map((keys) => (
        <Row key={keys[0]} align="flex-start">
          {keys.map((key) => (
            <FormField
              key={key}
              control={control}
              name={key as FieldPath<Values>}
              label={t(`nutrients.${key}`)}
              inputMode="decimal"
              suffix={t('units.g')}
              isFlexible
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
