import { RECIPE_SERVINGS_RANGE, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServingsParameter } from '../../../../hooks/cooking/recipes/useServingsParameter';
import { updateRecipe } from '../../../../stores/cooking/recipes/recipeActions';
import { Button, IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { Tag } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { ListGroup, ListRow } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Stepper } from '../../../ui/Stepper';
import { AvoidedRecipeNotice } from '../../household/AvoidedRecipeNotice';
import { RecipeVideo } from '../../recipeImport/RecipeVideo';
import { RecipeNutritionCard } from '../RecipeNutritionCard';
import { IngredientLines, RecipeHeading, StepList } from '../RecipeText';
import { LogRecipeSheet } from './LogRecipeSheet';
import { RecipeGallery } from './RecipeGallery';
import { RecipeMenu } from './RecipeMenu';
import { RecipeShortcuts } from './RecipeShortcuts';
import { ShareSheet } from './ShareSheet';

const SHEETS = { log: LogRecipeSheet, share: ShareSheet, menu: RecipeMenu };

interface RecipeDetailScreenProps {
  recipe: Recipe;
  /** Shown under the heading. */
  notice?: ReactNode;
  onBeforeDelete?: () => Promise<void>;
}

export function RecipeDetailScreen({
  recipe,
  notice,
  ...menuProps
}: RecipeDetailScreenProps): ReactElement {
  const { t } = useTranslation(['recipes', 'planning']);
  const initialServings = useServingsParameter() ?? recipe.servings;
  const [servings = initialServings, setServings] = useState<number>();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const { id, sourceUrl, videoMediaId } = recipe;
  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('detail.share')}
            onPress={() => setSheetName('share')}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('detail.more')}
            onPress={() => setSheetName('menu')}
          />
        </>
      }
      footer={
        <Row>
          {recipe.steps.length > 0 && (
            <Button
              variant="secondary"
              icon="flame-outline"
              label={t('detail.cook')}
              isFlexible
              onPress={() => router.push(`/recipes/${id}/cook?servings=${servings}`)}
            />
          )}
          <Button
            icon="add"
            label={t('detail.log')}
            isFlexible
            onPress={() => setSheetName('log')}
          />
        </Row>
      }
    >
      <RecipeGallery recipe={recipe} />
      <RecipeHeading recipe={recipe}>
        {recipe.collection === 'family' && (
          <Tag icon="people-outline" color="accent" label={t('detail.familyRecipe')} />
        )}
      </RecipeHeading>
      {notice}
      <AvoidedRecipeNotice recipe={recipe} />
      <RecipeShortcuts recipeId={id} servings={servings} isScaled={servings !== initialServings} />
      <RecipeNutritionCard
        recipe={recipe}
        onChangePublished={(publishedNutrition) => updateRecipe(id, { publishedNutrition })}
        onMatchIngredients={() => router.push(`/recipes/${id}/edit`)}
      />
      {recipe.ingredients.length > 0 && (
        <Section title={t('ingredients')}>
          <Stepper
            label={t('servings')}
            value={servings}
            {...RECIPE_SERVINGS_RANGE}
            onChange={setServings}
          />
          <IngredientLines recipe={recipe} servings={servings} />
        </Section>
      )}
      <StepList recipe={recipe} servings={servings} />
      {videoMediaId !== null && <RecipeVideo mediaId={videoMediaId} />}
      {sourceUrl !== null && (
        <ListGroup>
          <ListRow
            icon="globe-outline"
            title={t('detail.source')}
            subtitle={sourceUrl.split('/')[2]}
            onPress={() => Linking.openURL(sourceUrl)}
          />
        </ListGroup>
      )}
      {OpenSheet && <OpenSheet {...menuProps} recipe={recipe} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
