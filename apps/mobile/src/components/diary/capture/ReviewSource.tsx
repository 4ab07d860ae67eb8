import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate, MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { PhotoThumbnail } from './AttachedPhoto';

/** Shows the input that an estimate came from, with the way back to it. */
export function ReviewSource({
  capture,
  estimate,
}: {
  capture: MealCapture;
  estimate: Estimate;
}): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const text = capture.text.trim();
  return (
    <Row gap="md">
      {capture.photoMediaId && <PhotoThumbnail mediaId={capture.photoMediaId} />}
      <Column gap="xs" isFlexible>
        <Tag
          color="accent"
          icon="sparkles-outline"
          label={estimate.isOnDevice ? t('review.onDevice') : t('common:estimate')}
        />
        <AppText variant="small" color="secondary" numberOfLines={3}>
          {text ? t('review.quote', { text }) : t('review.photoHint')}
        </AppText>
      </Column>
      <IconButton
        variant="secondary"
        icon="create-outline"
        label={t('review.changeInput')}
        onPress={capture.closeEstimate}
      />
    </Row>
  );
}
