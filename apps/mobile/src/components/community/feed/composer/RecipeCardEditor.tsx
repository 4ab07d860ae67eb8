import { createRecipeCard } from '@tarelka/core/community/feed/cards';
import { createRecipeSearch } from '@tarelka/core/cooking/recipes/recipeSearch';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipe, useRecipes } from '../../../../stores/cooking/recipes/recipeStore';
import { useCatalog } from '../../../../stores/food/catalog/catalogStore';
import { RecipeRow } from '../../../cooking/recipes/RecipeRow';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { SearchField } from '../../../ui/TextField';
import { ListNote } from '../shared/ListText';
import { CardPreview, type CardEditorProps } from './CardPreview';

const MAX_RESULT_COUNT = 10;

interface OwnRecipeListProps {
  includesCopies: boolean;
  onSelect: (recipeId: string) => void;
}

function OwnRecipeList({ includesCopies, onSelect }: OwnRecipeListProps): ReactElement {
  const { t } = useTranslation('community');
  const query = useRecipes();
  const catalog = useCatalog();
  const [searchText, setSearchText] = useState('');
  const recipes = useMemo(
    () =>
      query.data?.filter(
        ({ isOwn, sourceRecipeId }) => isOwn && (includesCopies || !sourceRecipeId),
      ) ?? [],
    [query.data, includesCopies],
  );
  const searchRecipes = useMemo(() => createRecipeSearch(recipes, catalog), [recipes, catalog]);
  const results = searchRecipes(useDeferredValue(searchText)).slice(0, MAX_RESULT_COUNT);
  return (
    <QueryView query={query}>
      {() => (
        <>
          {recipes.length > MAX_RESULT_COUNT && (
            <SearchField
              label={t('composer.searchRecipes')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {results.length > 0 ? (
            <ListGroup>
              {results.map((recipe) => (
                <RecipeRow key={recipe.id} recipe={recipe} onPress={() => onSelect(recipe.id)} />
              ))}
            </ListGroup>
          ) : (
            <Notice
              message={t(includesCopies ? 'composer.noRecipes' : 'composer.noOriginalRecipes')}
            >
              <Button
                variant="text"
                label={t('composer.writeRecipe')}
                onPress={() => router.push('/recipes/new')}
              />
            </Notice>
          )}
        </>
      )}
    </QueryView>
  );
}

/** An empty `recipeId` lists the user's recipes to choose from. */
export function RecipeCardEditor({
  source,
  onSourceChange,
  onCardChange,
}: CardEditorProps<'recipe'>): ReactElement {
  const { t } = useTranslation('community');
  const { contestId } = useLocalSearchParams<{ contestId?: string }>();
  const query = useRecipe(source.recipeId);
  const recipe = query.data;
  const card = useMemo(
    () => (recipe?.isOwn || recipe?.collection === 'bundled' ? createRecipeCard(recipe) : null),
    [recipe],
  );
  const selectRecipe = (recipeId: string): void => onSourceChange({ kind: 'recipe', recipeId });
  if (recipe === null) return <OwnRecipeList includesCopies={!contestId} onSelect={selectRecipe} />;
  return (
    <>
      <CardPreview
        query={query}
        card={card}
        emptyMessage={t('errors.recipe_not_own')}
        onCardChange={onCardChange}
      />
      {recipe?.isOwn && <ListNote message={t('composer.recipeBecomesPublic')} />}
      {recipe?.sourceRecipeId ? <Notice message={t('composer.recipeIsCopy')} /> : null}
      <Button variant="text" label={t('composer.changeRecipe')} onPress={() => selectRecipe('')} />
    </>
  );
}
