import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { MediaImage } from '../../platform/media/MediaImage';
import { IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';

interface AttachedPhotoProps {
  mediaId: string | null;
  onRemove: () => void;
}

/** A photo from the Photo tab, which is saved with a typed, dictated or searched meal. */
export function AttachedPhoto({ mediaId, onRemove }: AttachedPhotoProps): ReactElement | null {
  const { t } = useTranslation('capture');
  if (!mediaId) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<MediaImage mediaId={mediaId} label={t('photo.label')} style={styles.thumbnail} />}
        title={t('photo.attached')}
        trailing={
          <IconButton icon="close" color="secondary" label={t('photo.remove')} onPress={onRemove} />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.card },
});
