import type { ImportResult } from '@tarelka/core/cooking/recipeImport/endpoints';
import { findRecipeByUrl } from '@tarelka/core/cooking/recipes/recipeSource';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRecipes } from '../../../stores/cooking/recipes/recipeStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { DoubtfulAmounts } from './DoubtfulAmounts';

/** Says how the draft was read and what it lacks. */
export function DraftNotice({
  result: { recipe, method, warnings, doubtfulAmounts },
}: {
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation(['recipeImport', 'recipes']);
  const savedRecipe = findRecipeByUrl(useSavedRecipes().data ?? [], recipe.sourceUrl);
  const sentences = [
    t(`draft.methods.${method}`),
    ...warnings.map((warning) => t(`draft.warnings.${warning}`)),
  ];
  return (
    <>
      {savedRecipe && (
        <Notice tone="warning" message={t('recipes:alreadySaved')}>
          <Button
            variant="secondary"
            label={t('recipes:openSaved')}
            onPress={() => router.push(`/recipes/${savedRecipe.id}`)}
          />
        </Notice>
      )}
      <Notice tone={warnings.length > 0 ? 'warning' : 'info'} message={sentences.join(' ')} />
      <DoubtfulAmounts amounts={doubtfulAmounts} />
    </>
  );
}
