import { getAmountGrams, type FoodUnit } from '@tarelka/core/food/foods/amount';
import type { Food } from '@tarelka/core/food/foods/food';
import { getUnitId, listFoodUnits } from '@tarelka/core/food/foods/foodUnits';
import { createLabelAmount } from '@tarelka/core/food/products/labelAmount';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';

interface AmountFieldsProps {
  input: AmountInput;
  /** Supplies household portions and volume units. */
  food: Pick<Food, 'units' | 'densityGPerMl'> | null | undefined;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function AmountFields({
  input,
  food,
  autoFocus,
  onSubmit,
}: AmountFieldsProps): ReactElement {
  const { t } = useTranslation('addFood');
  const { formatUnit, formatGrams, formatAmount } = useFormatters();
  const [initialUnit] = useState(input.unit);
  const { amount } = input;
  const units = listFoodUnits(food, initialUnit);

  function formatChipLabel(unit: FoodUnit): string {
    const label = formatUnit(unit);
    const isAmbiguous = units.some((other) => other !== unit && formatUnit(other) === label);
    return isAmbiguous
      ? `${label} ${formatAmount(createLabelAmount(unit.grams, food?.densityGPerMl ?? null))}`
      : label;
  }

  return (
    <Column gap="sm">
      <TextField
        label={t('amount')}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={10}
        autoFocus={autoFocus}
        value={input.text}
        error={input.error}
        suffix={
          amount && amount.unit.key !== 'g'
            ? `${formatUnit(amount.unit, amount.quantity)} · ${formatGrams(getAmountGrams(amount))}`
            : formatUnit(input.unit)
        }
        onChangeText={input.setText}
        onSubmitEditing={() => onSubmit?.()}
      />
      <Row role="radiogroup" aria-label={t('unit')} isWrapping>
        {units.map((unit) => (
          <Chip
            key={getUnitId(unit)}
            role="radio"
            label={formatChipLabel(unit)}
            isSelected={getUnitId(unit) === getUnitId(input.unit)}
            onPress={() => input.selectUnit(unit)}
          />
        ))}
      </Row>
    </Column>
  );
}
