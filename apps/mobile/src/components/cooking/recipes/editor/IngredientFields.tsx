import { splitRevisedIngredient } from '@tarelka/core/cooking/recipes/ingredientLines';
import type { RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import {
  computeIngredientKcal,
  isIngredientMatched,
} from '@tarelka/core/cooking/recipes/recipeNutrition';
import { MAX_INGREDIENT_COUNT } from '@tarelka/core/food/foods/food';
import { parseDecimal } from '@tarelka/core/platform/common/numbers';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecipeForm } from '../../../../hooks/cooking/recipes/recipeFormSchema';
import { useCookedIngredients } from '../../../../hooks/cooking/recipes/useCookedIngredients';
import { useRecipeFormatters } from '../../../../hooks/cooking/recipes/useRecipeFormatters';
import type { Action } from '../../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useCatalogQuery } from '../../../../stores/food/catalog/catalogStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { FormField } from '../../../ui/FormField';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/List';
import { IngredientSections } from '../IngredientSections';
import { RecipeNutritionCard } from '../RecipeNutritionCard';
import { IngredientSheet } from './IngredientSheet';

function IngredientRow({
  ingredient,
  onPress,
}: {
  ingredient: RecipeIngredient;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const { language, formatKcal } = useFormatters();
  const { formatEatenPart, formatIngredientMass } = useRecipeFormatters();

  function describeMatch({ food, grams, eaten }: RecipeIngredient): string {
    if (eaten?.share === 0) return formatEatenPart(eaten);
    if (!food) return t('editor.chooseFood');
    const name = food.name[language];
    if (!isIngredientMatched(ingredient)) return t('editor.enterGrams', { name });
    if (!grams && !eaten?.grams) return name;
    const kcal = formatKcal(computeIngredientKcal(ingredient));
    return [name, formatIngredientMass(ingredient), eaten && formatEatenPart(eaten), kcal]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ListRow
      testID="ingredient-row"
      title={ingredient.line}
      subtitle={describeMatch(ingredient)}
      leading={
        isIngredientMatched(ingredient) ? null : <Icon name="warning-outline" color="warning" />
      }
      onPress={onPress}
    />
  );
}

interface IngredientFieldsProps {
  form: RecipeForm;
  addIngredients: Action<[]>;
}

export function IngredientFields({ form, addIngredients }: IngredientFieldsProps): ReactElement {
  const { t } = useTranslation('recipes');
  const { language } = useFormatters();
  const { data: catalog } = useCatalogQuery();
  const ingredients = useCookedIngredients(form);
  const [servingsText, publishedNutrition] = useWatch({
    control: form.control,
    name: ['servings', 'publishedNutrition'],
  });
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedIngredient = ingredients[editedIndex];
  const servings = parseDecimal(servingsText) ?? 0;

  function spliceIngredients(
    index: number,
    deleteCount: number,
    ...items: RecipeIngredient[]
  ): void {
    const result = [...form.getValues('ingredients')];
    result.splice(index, deleteCount, ...items);
    form.setValue('ingredients', result, { shouldDirty: true });
  }

  function moveIngredient(ingredient: RecipeIngredient, offset: number): void {
    spliceIngredients(editedIndex, 1);
    spliceIngredients(editedIndex + offset, 0, ingredient);
    setEditedIndex(editedIndex + offset);
  }

  function finishEditing(ingredient: RecipeIngredient): void {
    const parts = catalog ? splitRevisedIngredient(ingredient, { catalog, language }) : [];
    if (parts.length > 1 && ingredients.length + parts.length - 1 <= MAX_INGREDIENT_COUNT)
      spliceIngredients(editedIndex, 1, ...parts);
    setEditedIndex(-1);
  }

  function removeIngredient(ingredient: RecipeIngredient): void {
    spliceIngredients(editedIndex, 1);
    setEditedIndex(-1);
    showToast({
      message: t('editor.ingredientRemoved'),
      onUndo: async () => spliceIngredients(editedIndex, 0, ingredient),
    });
  }

  return (
    <Section title={t('ingredients')}>
      <IngredientSections
        ingredients={ingredients}
        renderRow={(ingredient, index) => (
          <IngredientRow ingredient={ingredient} onPress={() => setEditedIndex(index)} />
        )}
      />
      <FormField
        control={form.control}
        name="newIngredients"
        label={t('editor.newIngredients')}
        placeholder={t('editor.newIngredientsPlaceholder')}
        hint={t('editor.newIngredientsHint')}
        multiline
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.addIngredients')}
        isBusy={addIngredients.isPending}
        onPress={addIngredients.run}
      />
      {servings >= 1 && (
        <RecipeNutritionCard
          recipe={{ ingredients, servings, publishedNutrition }}
          onChangePublished={(value) =>
            form.setValue('publishedNutrition', value, { shouldDirty: true })
          }
        />
      )}
      {editedIngredient && (
        <IngredientSheet
          ingredient={editedIngredient}
          index={editedIndex}
          ingredientCount={ingredients.length}
          onChange={(ingredient) => spliceIngredients(editedIndex, 1, ingredient)}
          onMove={(offset) => moveIngredient(editedIngredient, offset)}
          onRemove={() => removeIngredient(editedIngredient)}
          onClose={() => finishEditing(editedIngredient)}
        />
      )}
    </Section>
  );
}
