import { listMealEaters } from '@tarelka/core/cooking/household/eaters';
import { convertSavedMealToRecipe } from '@tarelka/core/cooking/recipes/mealRecipe';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { createRecipeSearch } from '@tarelka/core/cooking/recipes/recipeSearch';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { planRecipe } from '../../../stores/cooking/planning/slotActions';
import { useRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { useSavedMeals } from '../../../stores/diary/entries/savedMealStore';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Skeleton } from '../../ui/Skeleton';
import { SearchField } from '../../ui/TextField';
import type { DishPickerProps } from './dishPickerProps';
import { PickableDishRow } from './PickableDishRow';

const MAX_RESULT_COUNT = 20;

/** Searches every recipe and saved meal. */
export function RecipePicker({ plan, slotKey, onClose }: DishPickerProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatRecipeSummary } = useRecipeFormatters();
  const { height } = useWindowDimensions();
  const { language } = useFormatters();
  const [storedRecipes, savedMeals] = [useRecipes().data, useSavedMeals().data];
  const recipes = useMemo(
    () =>
      storedRecipes &&
      savedMeals && [
        ...savedMeals.map((savedMeal) => convertSavedMealToRecipe(savedMeal, language)),
        ...storedRecipes,
      ],
    [storedRecipes, savedMeals, language],
  );
  const { catalog } = plan;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const searchRecipes = useMemo(
    () => createRecipeSearch(recipes ?? [], catalog),
    [recipes, catalog],
  );
  if (!recipes) return <Skeleton />;

  function selectRecipe(recipe: Recipe): Promise<boolean> {
    onClose();
    return planRecipe(slotKey, recipe);
  }

  const results = deferredQuery
    ? searchRecipes(deferredQuery)
    : recipes.filter(
        ({ collection, meals }) => collection !== 'bundled' || meals.includes(slotKey.meal),
      );
  return (
    <Column gap="md" style={{ minHeight: height * 0.75 }}>
      <SearchField label={t('pick.search')} value={query} onChangeText={setQuery} />
      {results.length > 0 && (
        <ListGroup>
          {results.slice(0, MAX_RESULT_COUNT).map((recipe) => (
            <PickableDishRow
              key={recipe.id}
              recipe={recipe}
              caption={formatRecipeSummary(recipe)}
              plan={plan}
              eaters={listMealEaters(plan, slotKey.date, slotKey.meal)}
              onPress={() => selectRecipe(recipe)}
            />
          ))}
        </ListGroup>
      )}
      {(results.length === 0 || results.length > MAX_RESULT_COUNT) && (
        <AppText variant="small" color="secondary" align="center">
          {t(results.length === 0 ? 'pick.noMatch' : 'pick.more')}
        </AppText>
      )}
    </Column>
  );
}
