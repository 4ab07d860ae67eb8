import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeTranslation } from '../../../../stores/cooking/recipes/recipeRewriteStore';
import { Notice } from '../../../ui/Notice';
import { ScreenBody } from '../../../ui/Screen';
import { RecipePreview } from '../RecipeText';
import { RewriteFrame, SaveCopyButton } from './RewriteFrame';

export function TranslationScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <RewriteFrame
      title={t('translate.title')}
      recipeId={recipe.id}
      query={useRecipeTranslation(recipe)}
    >
      {(translation) => (
        <ScreenBody footer={<SaveCopyButton original={recipe} content={translation} />}>
          {recipe.collection !== 'bundled' && <Notice message={t('translate.notice')} />}
          <RecipePreview recipe={translation} />
        </ScreenBody>
      )}
    </RewriteFrame>
  );
}
