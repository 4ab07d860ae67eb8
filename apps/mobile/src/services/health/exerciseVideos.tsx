import { SECOND_MS } from '@tarelka/core/common/clock';
import { useEventListener } from 'expo';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ExerciseVideoService, VideoPlayerProps } from './types';

/** The picker reports a duration in seconds on the web and in milliseconds on phones. */
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : SECOND_MS;

function Player({ uri, style, onError }: VideoPlayerProps): ReactElement {
  const hasStarted = useRef(false);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  });
  return <VideoView player={player} style={style} contentFit="contain" playsInline />;
}

export const exerciseVideos: ExerciseVideoService = {
  Player,
  async pickVideo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
    if (!asset) return null;
    return {
      kind: 'video',
      uri: asset.uri,
      byteCount: asset.fileSize,
      durationSeconds: (asset.duration ?? 0) / DURATION_UNITS_PER_SECOND,
    };
  },
};
