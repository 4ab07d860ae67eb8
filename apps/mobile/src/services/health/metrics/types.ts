import type { HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LoopingVideoPlayerProps {
  uri: string;
  style: StyleProp<ViewStyle>;
  onError: () => void;
}

export interface HealthServices {
  healthSource: HealthSource;
  /** Starts by itself, muted, and leaves the user's music playing. */
  LoopingVideoPlayer: ComponentType<LoopingVideoPlayerProps>;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends HealthServices {}
}
