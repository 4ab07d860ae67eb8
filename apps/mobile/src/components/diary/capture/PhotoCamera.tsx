import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { radii, spacing, themes } from '../../../constants/theme';
import { useCameraPermission } from '../../../hooks/diary/capture/useCameraPermission';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { pickPhoto, stagePhoto } from '../../../stores/platform/media/mediaActions';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

/** The viewfinder is dark in both themes. */
const overlayColors = themes.dark.colors;

const FRAME_POLL_INTERVAL_MS = 100;
const MAX_FRAME_POLL_COUNT = 30;

/** On the web, `onCameraReady` fires before the first frame, so an early shot waits for it. */
async function takePicture(camera: CameraView): Promise<string> {
  for (let pollCount = 0; ; pollCount++) {
    try {
      return (await camera.takePictureAsync({ imageType: 'jpg', quality: 0.9 })).uri;
    } catch (error) {
      const { code } = error as { code?: string };
      if (code !== 'ERR_CAMERA_NOT_READY' || pollCount === MAX_FRAME_POLL_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, FRAME_POLL_INTERVAL_MS));
    }
  }
}

interface PhotoCameraProps {
  guideText: string;
  /** Says what else the user can do when the camera is unavailable. */
  alternativesText: string;
  /** Shown under the gallery button when the camera is unavailable. */
  alternativeButton?: ReactNode;
  maxEdgePixels?: number;
  /** A route with a query, which gets `mediaId` if the app restarts behind the gallery. */
  resumePath?: string;
  /** Receives the media id of the staged photo, or null when the gallery was dismissed. */
  onPhoto: (mediaId: string | null) => void;
}

export function PhotoCamera({
  guideText,
  alternativesText,
  alternativeButton,
  maxEdgePixels,
  resumePath,
  onPhoto,
}: PhotoCameraProps): ReactElement {
  const { t } = useTranslation(['capture', 'media', 'common']);
  const { colors } = useTheme();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const gallery = useAction(async () =>
    onPhoto(await pickPhoto('gallery', maxEdgePixels, resumePath)),
  );
  const shutter = useAction(async () => {
    if (camera.current) onPhoto(await stagePhoto(await takePicture(camera.current), maxEdgePixels));
  });
  const isBusy = gallery.isPending || shutter.isPending;

  if (permission === 'denied' || status === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t(status === 'failed' ? 'camera.failedTitle' : 'camera.deniedTitle')}
        message={alternativesText}
      >
        <Button
          icon="images-outline"
          label={t('media:chooseFromGallery')}
          isBusy={isBusy}
          onPress={gallery.run}
        />
        {alternativeButton}
        {permission === 'denied' && Platform.OS !== 'web' && (
          <Button
            variant="text"
            label={t('common:actions.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {permission === 'granted' && isFocused && (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={isTorchOn}
            style={styles.preview}
            onCameraReady={() =>
              setStatus((previous) => (previous === 'failed' ? previous : 'ready'))
            }
            onMountError={() => setStatus('failed')}
          />
        )}
        <View style={styles.guide}>
          <AppText variant="smallStrong" align="center" style={styles.guideText}>
            {guideText}
          </AppText>
        </View>
      </View>
      <Row justify="space-evenly">
        <IconButton
          variant="secondary"
          icon="images-outline"
          label={t('media:chooseFromGallery')}
          isDisabled={isBusy}
          onPress={gallery.run}
        />
        <Touchable
          aria-label={t('media:takePhoto')}
          disabled={status !== 'ready' || isBusy}
          onPress={shutter.run}
          style={[styles.shutter, { borderColor: colors.accent }]}
        >
          <View style={[styles.shutterCenter, { backgroundColor: colors.accent }]}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.onFill} />}
          </View>
        </Touchable>
        <IconButton
          variant={isTorchOn ? 'primary' : 'secondary'}
          icon="flashlight-outline"
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 160,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: overlayColors.raised,
  },
  preview: { flex: 1 },
  guide: {
    position: 'absolute',
    inset: spacing.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: overlayColors.text,
    borderRadius: radii.hero,
    pointerEvents: 'none',
  },
  guideText: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
    color: overlayColors.text,
    backgroundColor: overlayColors.page,
  },
  shutter: { width: 76, height: 76, padding: spacing.xs, borderWidth: 3, borderRadius: radii.full },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: radii.full },
});
