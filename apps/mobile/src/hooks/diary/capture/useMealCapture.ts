import type { MealReview } from '@tarelka/core/diary/capture/mealReview';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { estimateFromPhoto, estimateFromText } from '../../../stores/diary/capture/captureActions';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useAction, type Action } from '../../platform/common/useAction';
import type { CaptureTab } from './useCaptureTabs';

/** The server has already retried these once. */
const MODEL_ERROR_CODES = ['ai_invalid_reply', 'ai_unavailable'];

export interface Estimate {
  review: MealReview;
  isOnDevice: boolean;
}

interface StoredEstimate extends Estimate {
  /** Identifies the input; submitting it again reopens the estimate without another AI call. */
  inputKey: string;
  isOpen: boolean;
}

export interface MealCapture {
  /** Typed or dictated; on the Photo tab it is the note to the photo. */
  text: string;
  setText: (text: string) => void;
  photoMediaId: string | null;
  setPhotoMediaId: (mediaId: string | null) => void;
  submission: Action<[]>;
  errorCode: string | null;
  /** The estimate that the current tab shows instead of its input. */
  estimate: Estimate | null;
  updateReview: (review: MealReview) => void;
  closeEstimate: () => void;
  hasUnsavedInput: boolean;
}

/** State of the Photo, Text and Voice tabs, which outlives a switch between them. */
export function useMealCapture(tab: CaptureTab | null, onManualEntry: () => void): MealCapture {
  const [text, setText] = useState('');
  const [photoMediaId, setPhotoMediaId] = useState<string | null>(null);
  const [estimates, setEstimates] = useState<Partial<Record<'photo' | 'text', StoredEstimate>>>({});
  const [failure, setFailure] = useState<{ inputKey: string; errorCode: string } | null>(null);
  const abortController = useRef<AbortController | null>(null);
  const source = tab === 'photo' ? 'photo' : 'text';
  const sourceMediaId = source === 'photo' ? photoMediaId : null;
  const inputKey = JSON.stringify([sourceMediaId, text.trim()]);
  const storedEstimate = estimates[source];

  useEffect(() => () => abortController.current?.abort(), [tab, inputKey]);

  function storeEstimate(estimate: StoredEstimate): void {
    setEstimates((previous) => ({ ...previous, [source]: estimate }));
  }

  async function submitInput(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    if (storedEstimate?.inputKey === inputKey && storedEstimate.review.items.length > 0)
      return storeEstimate({ ...storedEstimate, isOpen: true });
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const result = await (sourceMediaId
      ? estimateFromPhoto(sourceMediaId, text, signal)
      : estimateFromText(text, signal));
    if (!result) return onManualEntry();
    const { meal: review, isOnDevice } = result;
    if (review.items.length + review.unrecognized.length > 0)
      storeEstimate({ review, isOnDevice, inputKey, isOpen: true });
    else setFailure({ inputKey, errorCode: `no_food_in_${source}` });
  }

  function handleError(error: unknown): void {
    const errorCode = getErrorCode(error);
    if (errorCode !== 'cancelled') setFailure({ inputKey, errorCode });
    if (!MODEL_ERROR_CODES.includes(errorCode)) return;
    showErrorToast(error);
    onManualEntry();
  }

  return {
    text,
    setText,
    photoMediaId,
    setPhotoMediaId,
    submission: useAction(submitInput, handleError),
    errorCode: failure?.inputKey === inputKey ? failure.errorCode : null,
    estimate: storedEstimate?.isOpen ? storedEstimate : null,
    updateReview: (review) => storedEstimate && storeEstimate({ ...storedEstimate, review }),
    closeEstimate: () => storedEstimate && storeEstimate({ ...storedEstimate, isOpen: false }),
    hasUnsavedInput: text.trim() !== '' || Boolean(estimates.photo?.isOpen),
  };
}
