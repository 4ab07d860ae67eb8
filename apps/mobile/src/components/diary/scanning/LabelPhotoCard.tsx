import { NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import type { LabelScan } from '../../../hooks/diary/scanning/useLabelScan';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { MediaImage } from '../../platform/media/MediaImage';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Touchable } from '../../ui/Touchable';

interface LabelPhotoCardProps {
  scan: LabelScan;
  onOpenCamera: () => void;
}

/** The label photo with the state of its reading, or the button that takes one. */
export function LabelPhotoCard({ scan, onOpenCamera }: LabelPhotoCardProps): ReactElement {
  const { t } = useTranslation(['barcode', 'addFood', 'common']);
  const { colors } = useTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (!scan.photo)
    return (
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('label.scan')}
        onPress={onOpenCamera}
      />
    );
  const { mediaId, status } = scan.photo;
  const { doubtfulTexts } = scan;
  const doubtfulNames = [
    'basis' in doubtfulTexts && t('label.basis'),
    'servingSize' in doubtfulTexts && t('addFood:customFood.servingSize'),
    ...NUTRIENT_KEYS.map((key) => key in doubtfulTexts && t(`common:nutrients.${key}`)),
  ]
    .filter(Boolean)
    .join(', ')
    .toLowerCase();

  return (
    <Column gap="sm">
      <Touchable
        aria-label={t(isEnlarged ? 'label.shrink' : 'label.enlarge')}
        onPress={() => setIsEnlarged(!isEnlarged)}
      >
        <MediaImage
          mediaId={mediaId}
          contentFit="contain"
          style={[styles.photo, isEnlarged && styles.enlargedPhoto]}
        />
      </Touchable>
      <View style={styles.retakeButton}>
        <IconButton
          variant="primary"
          icon="camera-outline"
          label={t('label.retake')}
          onPress={onOpenCamera}
        />
      </View>
      <View aria-live="polite">
        {status === 'reading' && (
          <Row justify="center" style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <AppText variant="small" color="secondary">
              {t('label.reading')}
            </AppText>
          </Row>
        )}
        {status === 'read' && (
          <Notice
            tone={doubtfulNames ? 'warning' : 'success'}
            message={doubtfulNames ? `${t('label.doubtful')} ${doubtfulNames}.` : t('label.read')}
          />
        )}
        {status === 'unreadable' && <Notice tone="warning" message={t('label.unreadable')} />}
        {(status === 'queued' || status === 'failed') && (
          <Notice tone={status === 'queued' ? 'info' : 'warning'} message={t(`label.${status}`)}>
            <Button
              variant="text"
              label={t('common:actions.retry')}
              onPress={() => scan.readPhoto(mediaId)}
            />
          </Notice>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { height: 190, borderRadius: radii.card },
  enlargedPhoto: { height: 480 },
  retakeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  progress: { minHeight: 42 },
});
