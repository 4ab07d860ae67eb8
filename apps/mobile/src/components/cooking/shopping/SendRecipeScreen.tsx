import { RECIPE_SERVINGS_RANGE, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { createSentRecipe } from '@tarelka/core/cooking/shopping/requirements';
import { buildShoppingList, type ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { sendRecipeToList } from '../../../stores/cooking/shopping/sendActions';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { AvoidedRecipeNotice } from '../household/AvoidedRecipeNotice';
import { RecipeRow } from '../recipes/RecipeRow';

export function SendRecipeScreen({
  recipe,
  initialServings,
}: {
  recipe: Recipe;
  initialServings: number;
}): ReactElement {
  const { t } = useTranslation(['shopping', 'planning']);
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const catalogQuery = useCatalogQuery();
  const [servings, setServings] = useState(initialServings);
  const hasIngredients = recipe.ingredients.length > 0;
  const sending = useAction(async () => {
    await sendRecipeToList(recipe, servings);
    navigateBack();
    showToast({ message: t('send.done', { title: recipe.title }) });
  });

  function listItems(catalog: Catalog): ShoppingItem[] {
    const content = {
      kind: 'recipe',
      recipeId: recipe.id,
      recipe: createSentRecipe(recipe, servings, catalog),
    } as const;
    return buildShoppingList(
      { sources: [{ id: recipe.id, content }], marks: [], productSettings: [] },
      catalog,
      language,
    );
  }

  return (
    <Screen
      title={t('send.title')}
      footer={
        <Button
          icon="cart-outline"
          label={t('send.confirm')}
          isDisabled={!hasIngredients}
          isBusy={sending.isPending}
          onPress={sending.run}
        />
      }
    >
      <ListGroup>
        <RecipeRow recipe={recipe} />
      </ListGroup>
      <AvoidedRecipeNotice recipe={recipe} />
      <Stepper
        label={t('planning:edit.servings')}
        value={servings}
        {...RECIPE_SERVINGS_RANGE}
        onChange={setServings}
      />
      {hasIngredients ? (
        <Section title={t('send.items')}>
          <QueryView query={catalogQuery}>
            {(catalog) => (
              <ListGroup>
                {listItems(catalog).map(({ key, product, amounts }) => (
                  <ListRow
                    key={key}
                    title={product.name[language]}
                    value={formatAmounts(amounts)}
                  />
                ))}
              </ListGroup>
            )}
          </QueryView>
        </Section>
      ) : (
        <Notice message={t('send.noIngredients')} />
      )}
    </Screen>
  );
}
