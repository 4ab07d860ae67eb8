import type { Language } from '@tarelka/core/platform/common/language';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export type SpeechErrorCode =
  'microphone_denied' | 'speech_not_heard' | 'speech_offline' | 'speech_unavailable';

interface SpeechListener {
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  /** Called once, last, unless the recognition is aborted. */
  onEnd(errorCode: SpeechErrorCode | null): void;
}

export interface SpeechRecognition {
  /** Stops listening and waits for the final transcript. */
  stop(): void;
  abort(): void;
}

export interface SpeechService {
  isAvailable(): boolean;
  getPermission(): Promise<PermissionStatus>;
  /** Asks for permission if needed, then listens until the speaker pauses. */
  startRecognition(language: Language, listener: SpeechListener): SpeechRecognition;
}

export interface CaptureServices {
  camera: CameraService;
  speech: SpeechService;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends CaptureServices {}
}
