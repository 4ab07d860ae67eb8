import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { createRecipeSearch } from '@tarelka/core/cooking/recipes/recipeSearch';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAvoidedIngredient } from '../../../hooks/cooking/planning/useAvoidedIngredient';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Skeleton } from '../../ui/Skeleton';
import { SearchField } from '../../ui/TextField';
import { RecipeCover } from '../recipes/RecipeCover';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';

const MAX_RESULT_COUNT = 20;

/** Searches every recipe. An avoided one is listed with its ingredient and cannot be chosen. */
export function RecipePicker({
  meal,
  onSelect,
}: {
  meal: Meal;
  onSelect: (recipe: Recipe) => unknown;
}): ReactElement {
  const { t } = useTranslation('planning');
  const { formatRecipeSummary } = useRecipeFormatters();
  const { height } = useWindowDimensions();
  const { data: recipes } = useRecipes();
  const catalog = useCatalog();
  const findAvoidedName = useAvoidedIngredient();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const searchRecipes = useMemo(
    () => createRecipeSearch(recipes ?? [], catalog),
    [recipes, catalog],
  );
  if (!recipes || !findAvoidedName) return <Skeleton />;

  const results = deferredQuery
    ? searchRecipes(deferredQuery)
    : recipes.filter(({ collection, meals }) => collection !== 'bundled' || meals.includes(meal));
  return (
    <Column gap="md" style={{ minHeight: height * 0.75 }}>
      <SearchField label={t('pick.search')} value={query} onChangeText={setQuery} />
      {results.length > 0 && (
        <ListGroup>
          {results.slice(0, MAX_RESULT_COUNT).map((recipe) => {
            const ingredient = findAvoidedName(recipe);
            return (
              <MealRow
                key={recipe.id}
                testID="pickable-recipe"
                leading={
                  ingredient ? (
                    <IconTile name="ban" color="warning" size={MEAL_COVER_SIZE} />
                  ) : (
                    <RecipeCover recipe={recipe} size={MEAL_COVER_SIZE} />
                  )
                }
                captions={[formatRecipeSummary(recipe)]}
                title={recipe.title}
                subtitle={ingredient && t('pick.avoided', { ingredient })}
                onPress={ingredient ? undefined : () => onSelect(recipe)}
              />
            );
          })}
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
