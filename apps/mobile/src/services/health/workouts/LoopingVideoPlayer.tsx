import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import type { LoopingVideoPlayerProps } from '../metrics/types';

export function LoopingVideoPlayer({ uri, style, onError }: LoopingVideoPlayerProps): ReactElement {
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
