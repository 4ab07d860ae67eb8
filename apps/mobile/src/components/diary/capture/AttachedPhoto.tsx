import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { MediaImage } from '../../platform/media/MediaImage';
import { IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';

export function PhotoThumbnail({ mediaId }: { mediaId: string }): ReactElement {
  const { t } = useTranslation('capture');
  return <MediaImage mediaId={mediaId} label={t('photo.label')} style={styles.thumbnail} />;
}

/** A photo from the Photo tab, which is saved with a typed or dictated meal. */
export function AttachedPhoto({ capture }: { capture: MealCapture }): ReactElement | null {
  const { t } = useTranslation('capture');
  if (!capture.photoMediaId) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<PhotoThumbnail mediaId={capture.photoMediaId} />}
        title={t('photo.attached')}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('photo.remove')}
            onPress={() => capture.setPhotoMediaId(null)}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.card },
});
