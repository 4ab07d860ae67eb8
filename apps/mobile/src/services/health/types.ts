import type { HealthSource } from '@tarelka/core/health/HealthSource';
import type { MediaProperties } from '@tarelka/core/media/limits';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  style: StyleProp<ViewStyle>;
  onError: () => void;
}

export interface ExerciseVideoService {
  /** Plays `uri` muted and in a loop. */
  Player: ComponentType<VideoPlayerProps>;
  /** Opens the gallery; resolves to null if the user cancelled. */
  pickVideo(): Promise<(MediaProperties & { uri: string }) | null>;
}

export interface HealthServices {
  healthSource: HealthSource;
  exerciseVideos: ExerciseVideoService;
}
