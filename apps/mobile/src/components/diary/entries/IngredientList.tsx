import { createGramAmount, getAmountGrams, type Amount } from '@tarelka/core/food/foods/amount';
import { INGREDIENT_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import { MAX_INGREDIENT_COUNT, type Food, type Ingredient } from '@tarelka/core/food/foods/food';
import { computeNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { AmountSheet } from '../../food/foods/AmountSheet';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { FoodPickerSheet } from '../addFood/FoodPickerSheet';

interface IngredientListProps {
  ingredients: readonly Ingredient[];
  onChange: (ingredients: Ingredient[]) => void;
}

/** `index` equals the list's length for a new ingredient. */
interface IngredientEdit {
  index: number;
  ingredient: Omit<Ingredient, 'grams'>;
  amount: Amount;
  food: Food | undefined;
}

export function IngredientList({ ingredients, onChange }: IngredientListProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { language, formatGrams, formatKcal } = useFormatters();
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [edit, setEdit] = useState<IngredientEdit | null>(null);

  function selectNewFood(food: Food): void {
    const ingredient = { foodId: food.id, name: food.name, per100g: food.per100g };
    setIsPickerOpen(false);
    setEdit({ index: ingredients.length, ingredient, amount: food.defaultAmount, food });
  }

  return (
    <Section title={t('entry.ingredients')}>
      <ListGroup testID="ingredients">
        {ingredients.map((ingredient, index) => (
          <ListRow
            key={index}
            title={ingredient.name[language]}
            subtitle={`${formatGrams(ingredient.grams)} · ${formatKcal(computeNutrients(ingredient.per100g, ingredient.grams).kcal)}`}
            onPress={() =>
              setEdit({
                index,
                ingredient,
                amount: createGramAmount(ingredient.grams),
                food: catalog?.getFood(ingredient.foodId ?? ''),
              })
            }
            trailing={
              <IconButton
                icon="close"
                color="tertiary"
                label={t('removeItem', { name: ingredient.name[language] })}
                isDisabled={ingredients.length === 1}
                onPress={() => onChange(ingredients.filter((other) => other !== ingredient))}
              />
            }
          />
        ))}
        {ingredients.length < MAX_INGREDIENT_COUNT && (
          <ListRow
            icon="add"
            title={t('entry.addIngredient')}
            trailing={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <FoodPickerSheet
          title={t('entry.addIngredient')}
          onSelect={selectNewFood}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {edit && (
        <AmountSheet
          title={edit.ingredient.name[language]}
          food={edit.food}
          per100g={edit.ingredient.per100g}
          initialAmount={edit.amount}
          rangeGrams={INGREDIENT_RANGE_GRAMS}
          confirmLabel={t('common:actions.done')}
          onConfirm={(amount) =>
            onChange([
              ...ingredients.slice(0, edit.index),
              { ...edit.ingredient, grams: getAmountGrams(amount) },
              ...ingredients.slice(edit.index + 1),
            ])
          }
          onClose={() => setEdit(null)}
        />
      )}
    </Section>
  );
}
