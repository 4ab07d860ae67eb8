import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { useCopySaving } from '../../../hooks/cooking/recipes/useCopySaving';
import { saveSharedRecipe, useSharedRecipe } from '../../../stores/cooking/recipes/recipeLinkStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RecipeCover } from './RecipeCover';
import { RecipePreview } from './RecipeText';

export function SharedRecipeScreen(): ReactElement {
  const { t } = useTranslation('recipes');
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useSharedRecipe(code);
  const save = useCopySaving(() => saveSharedRecipe(code));
  if (getErrorCode(query.error) === 'recipe_link_not_found')
    return (
      <Screen title={t('link.title')}>
        <EmptyState
          icon="unlink-outline"
          title={t('link.unavailableTitle')}
          message={t('errors.recipe_link_not_found')}
        />
      </Screen>
    );
  return (
    <Screen
      title={t('link.title')}
      footer={
        query.data && <Button label={t('link.save')} isBusy={save.isPending} onPress={save.run} />
      }
    >
      <QueryView query={query} skeletonHeights={[180, 56, 160]}>
        {({ content, photoUrls: [photoUrl] }) => (
          <>
            {photoUrl ? (
              <Image
                source={photoUrl}
                accessibilityLabel={t('photoNumber', { number: 1 })}
                style={styles.photo}
              />
            ) : (
              <RecipeCover recipe={content} />
            )}
            <RecipePreview recipe={content} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: radii.hero } });
