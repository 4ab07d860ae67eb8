import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../../constants/theme';
import { MediaImage } from '../../../platform/media/MediaImage';
import { Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { Touchable } from '../../../ui/Touchable';

export function UncroppedPhoto({ mediaId }: { mediaId: string }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <MediaImage
      mediaId={mediaId}
      label={t('photo.label')}
      contentFit="contain"
      style={styles.uncropped}
    />
  );
}

/** Two photos to a row; a tap shows one uncropped. */
export function PostPhotos({ mediaIds }: { mediaIds: readonly string[] }): ReactElement {
  const { t } = useTranslation('community');
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  return (
    <Row gap="xs" isWrapping>
      {mediaIds.map((mediaId) => (
        <Touchable
          key={mediaId}
          aria-label={t('photo.open')}
          onPress={() => setOpenMediaId(mediaId)}
          style={styles.cell}
        >
          <MediaImage mediaId={mediaId} style={styles.cropped} />
        </Touchable>
      ))}
      {openMediaId && (
        <Sheet title={t('photo.label')} onClose={() => setOpenMediaId(null)}>
          <UncroppedPhoto mediaId={openMediaId} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '45%', flexGrow: 1 },
  cropped: { aspectRatio: 4 / 3, borderRadius: radii.card },
  uncropped: { aspectRatio: 1, borderRadius: radii.card },
});
