import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import type { PhotoReview } from '../../../hooks/diary/capture/usePhotoCapture';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import { MediaImage } from '../../platform/media/MediaImage';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';

const PARTIAL_SHARES = [
  { value: 0.25, label: '¼' },
  { value: 0.5, label: '½' },
  { value: 0.75, label: '¾' },
];

interface PhotoHeaderProps {
  review: PhotoReview;
  title: string;
  onEdit: () => void;
}

export function PhotoReviewHeader({ review, title, onEdit }: PhotoHeaderProps): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {title || t('photo.label')}
          </AppText>
          <AppText variant="small" color="secondary">
            {t('review.photoHint')}
          </AppText>
        </Column>
        <IconButton
          variant="secondary"
          icon="camera-outline"
          label={t('review.changePhoto')}
          onPress={onEdit}
        />
      </Row>
      <MediaImage mediaId={review.mediaId} label={t('photo.label')} style={styles.photo} />
      <Column gap="xs">
        <AppText variant="smallStrong" color="secondary">
          {t('review.share')}
        </AppText>
        <SegmentedControl
          label={t('review.share')}
          options={[...PARTIAL_SHARES, { value: 1, label: t('review.wholeShare') }]}
          value={review.share}
          onChange={review.setShare}
        />
      </Column>
    </>
  );
}

export function TextReviewHeader({
  text,
  onEdit,
}: {
  text: string;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Tag
          color="accent"
          icon="sparkles-outline"
          label={useIsOffline() ? t('review.onDevice') : t('common:estimate')}
        />
        <AppText variant="small" color="secondary" numberOfLines={3}>
          {t('review.quote', { text: text.trim() })}
        </AppText>
      </Column>
      <IconButton
        variant="secondary"
        icon="create-outline"
        label={t('review.changeText')}
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.panel },
});
