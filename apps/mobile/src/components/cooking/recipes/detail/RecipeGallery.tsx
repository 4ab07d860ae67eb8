import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import { MediaImage } from '../../../platform/media/MediaImage';
import { RecipeCover } from '../RecipeCover';

/** Narrower than the smallest screen, so that the next photo is partly visible. */
const GALLERY_PHOTO_WIDTH = 264;

/** The user's photos, or else the illustration. */
export function RecipeGallery({ recipe }: { recipe: RecipeContent }): ReactElement {
  const { t } = useTranslation('recipes');
  const isScrollable = recipe.photoMediaIds.length > 1;
  const photos = recipe.photoMediaIds.map((mediaId, index) => (
    <MediaImage
      key={index}
      mediaId={mediaId}
      label={t('photoNumber', { number: index + 1 })}
      style={[styles.photo, isScrollable && { width: GALLERY_PHOTO_WIDTH }]}
    />
  ));
  if (!isScrollable) return photos[0] ?? <RecipeCover recipe={recipe} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={GALLERY_PHOTO_WIDTH + spacing.sm}
      style={styles.gallery}
      contentContainerStyle={styles.photos}
    >
      {photos}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, marginHorizontal: -spacing.lg },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.hero },
});
