import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../../hooks/community/feed/confirmAction';
import {
  deletePublication,
  isRecipePosted,
} from '../../../../stores/community/feed/publicationStore';
import { RecipeDetailScreen } from '../../../cooking/recipes/detail/RecipeDetailScreen';
import { PublicationNotice } from './PublicationNotice';

/** Adds the state of the recipe's post to its screen. */
export function PostableRecipeScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('community');
  if (!isRecipePosted(recipe)) return <RecipeDetailScreen recipe={recipe} />;
  return (
    <RecipeDetailScreen
      recipe={recipe}
      notice={<PublicationNotice recipe={recipe} />}
      onBeforeDelete={() =>
        confirmAction(t('publication.recipeDeletion', { returnObjects: true }), () =>
          deletePublication(recipe.id),
        )
      }
    />
  );
}
