import { getAmountGrams, type Amount, type FoodUnit } from '@tarelka/core/food/foods/amount';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { getUnitId, isMeasureUnit } from '@tarelka/core/food/foods/foodUnits';
import {
  convertGramsToQuantity,
  shouldConvertTypedAmount,
} from '@tarelka/core/food/foods/unitChange';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNumberError, type NumberRule } from '../../platform/common/formSchemas';
import { useFormatters } from '../../platform/common/useFormatters';

/** A larger initial amount does not make a larger literal amount plausible. */
const MAX_USUAL_GRAMS = 150;

interface PresetAmount extends Amount {
  /** The mass before a conversion rounded `quantity`, so that converting back is exact. */
  exactGrams?: number;
}

export interface AmountInput {
  text: string;
  unit: FoodUnit;
  /** Null while `error` is set. */
  amount: Amount | null;
  error: string | null;
  setText: (text: string) => void;
  selectUnit: (unit: FoodUnit) => void;
  setAmount: (amount: Amount) => void;
}

/** State of `AmountFields`. `rangeGrams` bounds the mass, whatever the unit. */
export function useAmountInput(
  initialAmount: Amount,
  rangeGrams: NumberRule = ENTRY_RANGE_GRAMS,
): AmountInput {
  const { t } = useTranslation('addFood');
  const { formatInputNumber, formatNumber, formatGrams } = useFormatters();
  const [{ quantity, unit, exactGrams }, setPreset] = useState<PresetAmount>(initialAmount);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? formatInputNumber(quantity);
  const amount = {
    quantity: typedText === null ? quantity : (parseDecimal(typedText) ?? NaN),
    unit,
  };

  function getError(): string | null {
    const grams = getAmountGrams(amount);
    if (Number.isNaN(grams)) return getNumberError(text, rangeGrams);
    if (grams >= rangeGrams.min && grams <= rangeGrams.max) return null;
    return t('amountRange', {
      min: formatNumber(rangeGrams.min, 2),
      max: formatGrams(rangeGrams.max),
    });
  }

  /** A plausible typed number stays. Without one, a measure keeps the mass and a portion starts at 1. */
  function selectUnit(newUnit: FoodUnit): void {
    if (getUnitId(newUnit) === getUnitId(unit)) return;
    const isConverted =
      typedText === null
        ? isMeasureUnit(newUnit)
        : shouldConvertTypedAmount(
            amount,
            newUnit,
            Math.min(getAmountGrams(initialAmount), MAX_USUAL_GRAMS),
          );
    if (!isConverted) return setPreset({ quantity: 1, unit: newUnit });
    const grams = (typedText === null ? exactGrams : undefined) ?? getAmountGrams(amount);
    setPreset({
      quantity: convertGramsToQuantity(grams, newUnit),
      unit: newUnit,
      exactGrams: grams,
    });
    setTypedText(null);
  }

  function setAmount(newAmount: Amount): void {
    setPreset(newAmount);
    setTypedText(null);
  }

  const error = getError();
  return {
    text,
    unit,
    amount: error ? null : amount,
    error,
    setText: setTypedText,
    selectUnit,
    setAmount,
  };
}
