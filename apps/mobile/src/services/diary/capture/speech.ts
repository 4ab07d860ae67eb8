import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { getMicrophonePermission, requestMicrophonePermission } from './microphonePermission';
import type { SpeechErrorCode, SpeechService } from './types';

const LOCALES = { en: 'en-US', ru: 'ru-RU' };

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'microphone_denied',
  'no-speech': 'speech_not_heard',
  'speech-timeout': 'speech_not_heard',
  network: 'speech_offline',
};

export const speech: SpeechService = {
  isAvailable: () => recognizer.isRecognitionAvailable(),
  getPermission: getMicrophonePermission,

  startRecognition(language, listener) {
    let state: 'starting' | 'listening' | 'ended' = 'starting';
    let subscriptions: { remove(): void }[] = [];

    function unsubscribe(): void {
      state = 'ended';
      subscriptions.forEach((subscription) => subscription.remove());
    }

    function endRecognition(errorCode: SpeechErrorCode | null): void {
      if (state === 'ended') return;
      unsubscribe();
      listener.onEnd(errorCode);
    }

    async function startListening(): Promise<void> {
      if ((await requestMicrophonePermission()) === 'denied') endRecognition('microphone_denied');
      if (state === 'ended') return;
      state = 'listening';
      subscriptions = [
        recognizer.addListener('result', ({ results }) => {
          if (results[0]?.transcript) listener.onTranscript(results[0].transcript);
        }),
        recognizer.addListener('error', ({ error }) =>
          endRecognition(ERROR_CODES[error] ?? 'speech_unavailable'),
        ),
        recognizer.addListener('end', () => endRecognition(null)),
      ];
      recognizer.start({ lang: LOCALES[language], interimResults: true });
    }

    startListening().catch(() => endRecognition('speech_unavailable'));
    return {
      stop: () => (state === 'listening' ? recognizer.stop() : endRecognition(null)),
      abort() {
        const isListening = state === 'listening';
        unsubscribe();
        if (isListening) recognizer.abort();
      },
    };
  },
};
