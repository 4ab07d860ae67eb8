import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../../hooks/platform/common/navigation';
import { deleteRecipe, moveRecipe } from '../../../../stores/cooking/recipes/recipeActions';
import { useRecipeAuthor } from '../../../../stores/cooking/recipes/recipeAuthorStore';
import { getTranslationLanguage } from '../../../../stores/cooking/recipes/recipeRewriteStore';
import { showToast } from '../../../../stores/platform/common/toastStore';
import { MenuSheet, type MenuItem } from '../../../ui/MenuSheet';

export function RecipeMenu({
  recipe,
  onBeforeDelete,
  onClose,
}: {
  recipe: Recipe;
  /** A rejection cancels the deletion. */
  onBeforeDelete?: () => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { id, collection, isOwn } = recipe;
  const isSaved = collection !== 'bundled';
  const hasAuthorLeft = useRecipeAuthor(id) === null;
  const [origin, destination] =
    collection === 'family' ? (['family', 'personal'] as const) : (['personal', 'family'] as const);

  async function moveWithUndo(): Promise<void> {
    await moveRecipe(id, destination);
    showToast({
      message: t(`detail.movedTo.${destination}`),
      onUndo: () => moveRecipe(id, origin),
    });
  }

  /** Leaves first, so that the screen never shows its not-found state. */
  async function closeAndDelete(): Promise<void> {
    await onBeforeDelete?.();
    navigateBack();
    return deleteRecipe(recipe);
  }

  const items: (MenuItem | false)[] = [
    {
      title: t(isSaved ? 'common:actions.edit' : 'detail.editCopy'),
      icon: 'create-outline',
      onPress: () => router.push(`/recipes/${id}/edit`),
    },
    {
      title: t(`detail.translateTo.${getTranslationLanguage(recipe)}`),
      icon: 'language-outline',
      onPress: () => router.push(`/recipes/${id}/translation`),
    },
    {
      title: t('detail.post'),
      icon: 'megaphone-outline',
      onPress: () => router.push(`/community/new-post?recipeId=${id}`),
    },
    isOwn && {
      title: t(`detail.moveTo.${destination}`),
      subtitle: t(`detail.moveHint.${destination}`),
      icon: destination === 'family' ? 'people-outline' : 'person-outline',
      onPress: moveWithUndo,
    },
    (isOwn || hasAuthorLeft) && {
      title: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: closeAndDelete,
    },
  ];
  return (
    <MenuSheet
      title={recipe.title}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
