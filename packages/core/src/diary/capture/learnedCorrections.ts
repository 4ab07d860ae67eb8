import { getAmountGrams, type UnitKey } from '../../food/foods/amount';
import { CUSTOM_FOOD_ID_PREFIX } from '../../food/foods/customFood';
import type { Food } from '../../food/foods/food';
import { getUnitId, isMeasureUnit } from '../../food/foods/foodUnits';
import type { PhraseCorrection } from '../../food/parsing/parserTypes';
import { createPhraseKey } from '../../food/parsing/phraseKey';
import { nameSchema } from '../../platform/common/language';
import type { FoodRow, ReviewRow } from './reviewRows';

/** Units whose size differs between people, unlike that of an egg or a tablespoon. */
const PERSONAL_UNIT_KEYS: readonly UnitKey[] = [
  'bowl',
  'plate',
  'glass',
  'mug',
  'serving',
  'handful',
];

export interface LearnedCorrection {
  phrase: string;
  result: PhraseCorrection;
}

/**
 * Returns the food with the mass of the stated unit corrected: "a bowl" edited to 400 g. Null when
 * the edit contradicts the text ("2 eggs" to 3, "100 g" to 200 g), which applies to one meal only.
 */
function resizeStatedUnit({ food, amount, statedAmount }: FoodRow): Food | null {
  if (!statedAmount || isMeasureUnit(statedAmount.unit)) return null;
  const isPersonalUnit =
    statedAmount.quantity === 1 && PERSONAL_UNIT_KEYS.includes(statedAmount.unit.key);
  if (!isPersonalUnit && !isMeasureUnit(amount.unit)) return null;
  const unit = { ...statedAmount.unit, grams: getAmountGrams(amount) / statedAmount.quantity };
  const unitId = getUnitId(unit);
  const { units, defaultAmount } = food;
  return {
    ...food,
    units: [...new Map([...units, unit].map((item) => [getUnitId(item), item])).values()],
    defaultAmount:
      getUnitId(defaultAmount.unit) === unitId ? { ...defaultAmount, unit } : defaultAmount,
  };
}

/** Lists what the user's edits of `rows` say about the meaning of their phrases. */
export function listLearnedCorrections(rows: readonly ReviewRow[]): LearnedCorrection[] {
  const corrections = new Map<string, LearnedCorrection>();
  for (const row of rows) {
    if (row.kind !== 'food' || row.isRemoved || !nameSchema.safeParse(row.phrase).success) continue;
    const amount = row.isAmountEdited && !row.statedAmount ? row.amount : null;
    const resizedFood = row.isAmountEdited ? resizeStatedUnit(row) : null;
    const key = createPhraseKey(row.phrase);
    if (key && (row.origin === 'user' || amount || resizedFood))
      corrections.set(key, {
        phrase: row.phrase,
        result: { food: resizedFood ?? row.food, amount },
      });
  }
  return [...corrections.values()];
}

/** Builds the parser's `corrections`. A custom food has its current figures; a deleted one is left out. */
export function indexCorrections(
  corrections: readonly LearnedCorrection[],
  customFoods: readonly Food[],
): Map<string, PhraseCorrection> {
  const customFoodsById = new Map(customFoods.map((food) => [food.id, food]));
  return new Map(
    corrections.flatMap(({ phrase, result: { food, amount } }) => {
      const currentFood = food.id.startsWith(CUSTOM_FOOD_ID_PREFIX)
        ? customFoodsById.get(food.id)
        : food;
      if (!currentFood) return [];
      const { name, per100g } = currentFood;
      return [[createPhraseKey(phrase), { food: { ...food, name, per100g }, amount }] as const];
    }),
  );
}
