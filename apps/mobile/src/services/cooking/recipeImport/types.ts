import type { MediaKind } from '@tarelka/core/platform/media/limits';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ImportFile {
  kind: MediaKind;
  uri: string;
  name?: string;
  byteCount?: number;
}

export type ImportSource = { kind: 'link' | 'text'; text: string } | ImportFile;

export interface VideoService {
  readDurationSeconds(uri: string): Promise<number>;
  /** Returns the URI of a JPEG for each of `timesSeconds`. */
  captureFrames(uri: string, timesSeconds: number[], maxEdgePixels: number): Promise<string[]>;
}

export interface VideoPlayerProps {
  uri: string;
  style: StyleProp<ViewStyle>;
}

export interface RecipeImportServices {
  /** Opens the system picker. Resolves to null if the user cancelled. */
  pickImportFile(kind: 'pdf' | 'video'): Promise<ImportFile | null>;
  readClipboardText(): Promise<string>;
  /**
   * Reports the text or file that another app shared, at once if one is waiting. Returns the
   * unsubscribe function.
   */
  subscribeToShares(
    onShare: (content: string | ImportFile) => void,
    onError: (error: unknown) => void,
  ): () => void;
  videos: VideoService;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends RecipeImportServices {}
}
