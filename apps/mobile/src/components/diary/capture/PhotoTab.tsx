import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import type { PhotoCapture } from '../../../hooks/diary/capture/usePhotoCapture';
import { useAiStatus } from '../../../stores/account/ai/aiStatusStore';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { MediaImage } from '../../platform/media/MediaImage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScreenBody } from '../../ui/Screen';
import { EstimateError, EstimateFooter } from './EstimateControls';
import { MealCamera } from './MealCamera';
import { MealTextField } from './MealTextField';

/** Omits the default bottom padding, so that the picture takes all of the free height. */
function FullHeightBody({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ScreenBody>
  );
}

interface PhotoTabProps {
  photo: PhotoCapture;
  /** Opens the Text tab. */
  onDescribe: () => void;
}

export function PhotoTab({ photo, onDescribe }: PhotoTabProps): ReactElement {
  const { t } = useTranslation('capture');
  const isOffline = useIsOffline();
  const isModelMissing = useAiStatus()?.isModelConfigured === false;
  const unavailableNotice = (isModelMissing || isOffline) && (
    <Notice message={t(isModelMissing ? 'photo.noModel' : 'photo.offline')} />
  );

  if (!photo.mediaId) {
    return (
      <FullHeightBody>
        {unavailableNotice}
        <MealCamera onPhoto={photo.setMediaId} onDescribe={onDescribe} />
        {!unavailableNotice && <AiQuotaCounter />}
      </FullHeightBody>
    );
  }

  return (
    <FullHeightBody
      footer={
        unavailableNotice ? (
          <Button icon="create-outline" label={t('photo.describe')} onPress={onDescribe} />
        ) : (
          <EstimateFooter request={photo.request} onSubmit={photo.submitPhoto} />
        )
      }
    >
      {unavailableNotice || <EstimateError errorCode={photo.request.errorCode} />}
      <View style={styles.preview}>
        <MediaImage
          mediaId={photo.mediaId}
          label={t('photo.label')}
          style={StyleSheet.absoluteFill}
        />
        <Button
          variant="secondary"
          icon="camera-reverse-outline"
          label={t('photo.retake')}
          onPress={() => photo.setMediaId(null)}
        />
      </View>
      {!unavailableNotice && (
        <MealTextField
          value={photo.note}
          readOnly={photo.request.isPending}
          onChangeText={photo.setNote}
          label={t('photo.note')}
          placeholder={t('photo.noteExample')}
          enterKeyHint="done"
        />
      )}
    </FullHeightBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  preview: {
    flex: 1,
    minHeight: 120,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
});
