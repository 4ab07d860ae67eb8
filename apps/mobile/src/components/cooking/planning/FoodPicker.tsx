import { listMealEaters } from '@tarelka/core/cooking/household/eaters';
import { convertCopyToRecipe, copyFood } from '@tarelka/core/cooking/planning/recipeCopy';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import type { Food } from '@tarelka/core/food/foods/food';
import { computeNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { normalizeText } from '@tarelka/core/platform/common/text';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { planFood } from '../../../stores/cooking/planning/slotActions';
import { useCustomFoods } from '../../../stores/food/foods/userFoodStore';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { SearchField } from '../../ui/TextField';
import type { DishPickerProps } from './dishPickerProps';
import { PickableDishRow } from './PickableDishRow';

const MAX_RESULT_COUNT = 12;

/** Searches the user's own foods and the catalog for a food that needs no recipe. */
export function FoodPicker({ plan, slotKey, onClose }: DishPickerProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatGrams, formatKcal, language } = useFormatters();
  const { height } = useWindowDimensions();
  const customFoods = useCustomFoods().data ?? [];
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const foods = [
    ...customFoods.filter(({ name }) =>
      normalizeText(name[language]).includes(normalizeText(deferredQuery)),
    ),
    ...(deferredQuery
      ? plan.catalog.searchFoods(deferredQuery, { language, limit: MAX_RESULT_COUNT })
      : []),
  ].slice(0, MAX_RESULT_COUNT);

  function renderFood(food: Food): ReactElement {
    const grams = getAmountGrams(food.defaultAmount);
    return (
      <PickableDishRow
        key={food.id}
        recipe={convertCopyToRecipe(copyFood(food, food.id, language), language)}
        caption={`${formatGrams(grams)} · ${formatKcal(computeNutrients(food.per100g, grams).kcal)}`}
        plan={plan}
        eaters={listMealEaters(plan, slotKey.date, slotKey.meal)}
        onPress={() => planFood(slotKey, food).then(onClose)}
      />
    );
  }

  return (
    <Column gap="md" style={{ minHeight: height * 0.75 }}>
      <SearchField label={t('food.search')} value={query} onChangeText={setQuery} />
      {foods.length > 0 ? (
        <ListGroup>{foods.map(renderFood)}</ListGroup>
      ) : (
        <AppText variant="small" color="secondary" align="center">
          {t(deferredQuery ? 'food.noMatch' : 'food.hint')}
        </AppText>
      )}
    </Column>
  );
}
