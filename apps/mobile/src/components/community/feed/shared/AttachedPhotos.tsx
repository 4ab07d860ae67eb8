import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import { MediaImage } from '../../../platform/media/MediaImage';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';

interface AttachedPhotosProps {
  mediaIds: string[];
  onChange: (mediaIds: string[]) => void;
}

/** The removable photos of an unsent post or message. */
export function AttachedPhotos({ mediaIds, onChange }: AttachedPhotosProps): ReactElement | null {
  const { t } = useTranslation('community');
  if (mediaIds.length === 0) return null;
  return (
    <Row isWrapping>
      {mediaIds.map((mediaId) => (
        <View key={mediaId}>
          <MediaImage mediaId={mediaId} label={t('photo.label')} style={styles.photo} />
          <View style={styles.corner}>
            <IconButton
              variant="secondary"
              icon="close"
              label={t('photo.remove')}
              onPress={() => onChange(mediaIds.filter((id) => id !== mediaId))}
            />
          </View>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 136, height: 136, borderRadius: radii.card },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
