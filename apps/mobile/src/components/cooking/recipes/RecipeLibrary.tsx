import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import {
  createRecipeSearch,
  filterRecipes,
  type RecipeFilter,
} from '@tarelka/core/cooking/recipes/recipeSearch';
import { listTags } from '@tarelka/core/cooking/recipes/recipeTags';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useRecipeAvoidance } from '../../../hooks/cooking/household/useRecipeAvoidance';
import { usePantryOrder } from '../../../hooks/cooking/pantry/usePantryOrder';
import { useRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { MenuSheet } from '../../ui/MenuSheet';
import { QueryView } from '../../ui/QueryView';
import { SearchField } from '../../ui/TextField';
import { RecipeCard } from './RecipeCard';
import { RecipeFilters } from './RecipeFilters';

const EMPTY_FILTER: RecipeFilter = { collection: null, meal: null, tags: [] };
/** With larger text, a title no longer fits half of the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

const openImport = (): void => router.push('/recipes/import');

interface RecipeListProps {
  recipes: readonly Recipe[];
  query: string;
  onClearQuery: () => void;
}

function RecipeList({ recipes, query, onClearQuery }: RecipeListProps): ReactElement {
  const { t } = useTranslation('recipes');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { collection } = filter;
  const catalog = useCatalog();
  const searchRecipes = useMemo(() => createRecipeSearch(recipes, catalog), [recipes, catalog]);
  const results = useMemo(
    () => filterRecipes(searchRecipes(query), filter),
    [searchRecipes, query, filter],
  );
  const pantryOrder = usePantryOrder(results);
  const findAvoidance = useRecipeAvoidance();
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const tags = useMemo(() => listTags(recipes), [recipes]);
  const list = useRef<FlatList<Recipe>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, pantryOrder.isOn]);

  function clearFilters(): void {
    setFilter(EMPTY_FILTER);
    onClearQuery();
  }

  return (
    <>
      <RecipeFilters
        filter={filter}
        tags={tags}
        pantryOrder={pantryOrder}
        resultCount={results.length}
        onChange={setFilter}
      />
      <FlatList
        key={columnCount}
        ref={list}
        data={pantryOrder.recipes}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <RecipeCard
              recipe={item}
              avoidance={findAvoidance(item)}
              isWide={columnCount === 1}
              subtitle={pantryOrder.describeCoverage(item)}
            />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          results.length > 0 ? (
            <AppText aria-live="polite" variant="overline" color="secondary" style={styles.cell}>
              {t('library.count', { count: results.length })}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          collection && !recipes.some((recipe) => recipe.collection === collection) ? (
            <EmptyState
              icon={collection === 'family' ? 'people-outline' : 'book-outline'}
              title={t(`library.${collection}.title`)}
              message={t(`library.${collection}.message`)}
            >
              <Button label={t('library.import')} onPress={openImport} />
              <Button
                variant="secondary"
                label={t('library.create')}
                onPress={() => router.push(`/recipes/new?collection=${collection}`)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('library.noMatch.title')}
              message={t('library.noMatch.message')}
            >
              <Button
                variant="secondary"
                label={t('library.clearFilters')}
                onPress={clearFilters}
              />
            </EmptyState>
          )
        }
      />
    </>
  );
}

/** Search, filters and the list of all recipes. It fills its parent and scrolls itself. */
export function RecipeLibrary(): ReactElement {
  const { t } = useTranslation('recipes');
  const recipes = useRecipes();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Column isFlexible>
      <Row style={styles.item}>
        <SearchField label={t('library.search')} value={query} onChangeText={setQuery} isFlexible />
        <IconButton
          variant="primary"
          icon="add"
          label={t('library.add')}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      <Column isFlexible style={!recipes.data && styles.item}>
        <QueryView query={recipes} skeletonHeights={[48, 90, 90, 90]}>
          {(data) => (
            <RecipeList recipes={data} query={deferredQuery} onClearQuery={() => setQuery('')} />
          )}
        </QueryView>
      </Column>
      {isMenuOpen && (
        <MenuSheet
          title={t('library.add')}
          items={[
            {
              title: t('library.import'),
              subtitle: t('library.importHint'),
              icon: 'download-outline',
              onPress: openImport,
            },
            {
              title: t('library.create'),
              subtitle: t('library.createHint'),
              icon: 'create-outline',
              onPress: () => router.push('/recipes/new'),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  cell: { padding: spacing.md / 2 },
  list: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: 72 },
});
