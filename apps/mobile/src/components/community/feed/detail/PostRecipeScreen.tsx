import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopySaving } from '../../../../hooks/cooking/recipes/useCopySaving';
import { savePostRecipe } from '../../../../stores/community/feed/postActions';
import { usePostRecipe } from '../../../../stores/community/feed/postStore';
import { RecipeCover } from '../../../cooking/recipes/RecipeCover';
import { RecipePreview } from '../../../cooking/recipes/RecipeText';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { PostPhotos } from '../feed/PostPhotos';
import { ContentScreen } from '../shared/ContentScreen';

export function PostRecipeScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const save = useCopySaving(() => savePostRecipe(id));
  const title = t('cards.kinds.recipe');
  return (
    <ContentScreen title={title} query={usePostRecipe(id)}>
      {(recipe) => (
        <Screen
          title={title}
          footer={
            <Button label={t('post.saveRecipe')} isBusy={save.isPending} onPress={save.run} />
          }
        >
          {recipe.photoMediaIds.length > 0 ? (
            <PostPhotos mediaIds={recipe.photoMediaIds} />
          ) : (
            <RecipeCover recipe={recipe} />
          )}
          <RecipePreview recipe={recipe} />
        </Screen>
      )}
    </ContentScreen>
  );
}
