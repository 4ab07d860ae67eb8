import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import type { VideoPlayerProps } from './types';

export function VideoPlayer({ uri, style }: VideoPlayerProps): ReactElement {
  return (
    <VideoView
      player={useVideoPlayer(uri)}
      nativeControls
      fullscreenOptions={{ enable: true }}
      playsInline
      contentFit="contain"
      style={style}
    />
  );
}
