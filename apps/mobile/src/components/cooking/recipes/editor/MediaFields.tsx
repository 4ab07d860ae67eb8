import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import type { RecipeForm } from '../../../../hooks/cooking/recipes/recipeFormSchema';
import { MediaImage } from '../../../platform/media/MediaImage';
import { PhotoPickerButton } from '../../../platform/media/PhotoPickerButton';
import { Button, IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';

export function MediaFields({ form: { control } }: { form: RecipeForm }): ReactElement {
  const { t } = useTranslation('recipes');
  const { field: photos } = useController({ control, name: 'photoMediaIds' });
  const { field: video } = useController({ control, name: 'videoMediaId' });
  return (
    <>
      {photos.value.length > 0 && (
        <Row isWrapping>
          {photos.value.map((mediaId, index) => (
            <View key={mediaId}>
              <MediaImage
                mediaId={mediaId}
                label={t('photoNumber', { number: index + 1 })}
                style={styles.photo}
              />
              <View style={styles.removeButton}>
                <IconButton
                  variant="secondary"
                  icon="close"
                  label={t('editor.removePhoto', { number: index + 1 })}
                  onPress={() => photos.onChange(photos.value.filter((id) => id !== mediaId))}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {photos.value.length < RECIPE_LIMITS.photoCount && (
        <PhotoPickerButton onPick={(mediaId) => photos.onChange([...photos.value, mediaId])} />
      )}
      {video.value !== null && (
        <Button
          variant="text"
          icon="videocam-off-outline"
          label={t('editor.removeVideo')}
          onPress={() => video.onChange(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 140, height: 140, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
