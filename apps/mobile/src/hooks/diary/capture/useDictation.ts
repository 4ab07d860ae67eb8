import { MAX_PARSED_TEXT_LENGTH } from '@tarelka/core/food/parsing/parserTypes';
import { useEffect, useState } from 'react';
import { getLanguage } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/translateError';
import type { SpeechErrorCode, SpeechRecognition } from '../../../services/diary/capture/types';
import { useVoiceStore } from '../../../stores/diary/capture/voiceStore';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { showToast } from '../../../stores/platform/common/toastStore';

interface Dictation {
  isListening: boolean;
  errorCode: SpeechErrorCode | null;
  toggleListening: () => void;
}

/** Appends each utterance to `text` while it is spoken. */
export function useDictation(text: string, onTextChange: (text: string) => void): Dictation {
  const [recognition, setRecognition] = useState<SpeechRecognition | null>(null);
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);

  useEffect(() => () => recognition?.abort(), [recognition]);

  function handleEnd(endCode: SpeechErrorCode | null): void {
    setRecognition(null);
    setErrorCode(endCode);
    if (endCode !== 'microphone_denied') return;
    useVoiceStore.setState({ isAvailable: false });
    showToast({ message: translateErrorCode(endCode) });
  }

  function startListening(): void {
    const prefix = text.trim() && `${text.trim()}, `;
    setErrorCode(null);
    setRecognition(
      getServices().speech.startRecognition(getLanguage(), {
        onTranscript: (transcript) =>
          onTextChange((prefix + transcript).slice(0, MAX_PARSED_TEXT_LENGTH)),
        onEnd: handleEnd,
      }),
    );
  }

  return {
    isListening: recognition !== null,
    errorCode,
    toggleListening: () => (recognition ? recognition.stop() : startListening()),
  };
}
