import type { WorkoutExercise } from '@tarelka/core/health/workouts/workout';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, type ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { useMediaUri } from '../../../stores/platform/media/mediaUriStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { ExerciseIllustration } from './ExerciseIllustration';

const VIDEO_HEIGHT = 200;
/** Any other link is a web page, which only its own site or app can play. */
const VIDEO_FILE_PATTERN = /^[^?#]+\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i;

interface VideoProps {
  /** Undefined while loading; null if unavailable. */
  uri: string | null | undefined;
  fallback: ReactElement;
}

function Video({ uri, fallback }: VideoProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { LoopingVideoPlayer } = getServices();
  if (uri === undefined) return <Skeleton heights={[VIDEO_HEIGHT]} />;
  if (uri === null || uri === failedUri)
    return (
      <>
        {fallback}
        <Notice tone="warning" message={t('video.failed')} />
      </>
    );
  return (
    <View style={[styles.frame, { backgroundColor: colors.control }]}>
      <LoopingVideoPlayer
        key={uri}
        uri={uri}
        style={styles.video}
        onError={() => setFailedUri(uri)}
      />
    </View>
  );
}

function StoredVideo({
  mediaId,
  fallback,
}: {
  mediaId: string;
  fallback: ReactElement;
}): ReactElement {
  return <Video uri={useMediaUri(mediaId)} fallback={fallback} />;
}

/** The exercise's video where it has one that can play here, otherwise its illustration. */
export function ExerciseDemonstration({
  exercise: { exerciseId, videoUrl, videoMediaId },
  color,
}: {
  exercise: Pick<WorkoutExercise, 'exerciseId' | 'videoUrl' | 'videoMediaId'>;
  color: ColorName;
}): ReactElement {
  const { t } = useTranslation('workouts');
  const illustration = <ExerciseIllustration exerciseId={exerciseId} color={color} />;
  if (videoMediaId) return <StoredVideo mediaId={videoMediaId} fallback={illustration} />;
  if (!videoUrl) return illustration;
  if (VIDEO_FILE_PATTERN.test(videoUrl)) return <Video uri={videoUrl} fallback={illustration} />;
  return (
    <>
      {illustration}
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('video.open')}
        onPress={() => openURL(videoUrl)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel, overflow: 'hidden' },
  video: { width: '100%', height: VIDEO_HEIGHT },
});
