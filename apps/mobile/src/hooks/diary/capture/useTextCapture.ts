import {
  applyChanges,
  NO_CHANGES,
  type ReviewChanges,
} from '@tarelka/core/diary/capture/mealReview';
import { parseReview } from '@tarelka/core/diary/capture/parseReview';
import { listDoubtfulRows } from '@tarelka/core/diary/capture/refinements';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { refineOnline } from '../../../stores/diary/capture/captureActions';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useLatestCallback } from '../../platform/common/useLatestCallback';
import { useEstimateRequest, type EstimateRequest } from './useEstimateRequest';
import { useParsedReview, type DeviceReviewContext, type TextReview } from './useParsedReview';

export interface TextCapture {
  /** Typed or dictated. */
  text: string;
  setText: (text: string) => void;
  /** Replaces the text together with the edits of its rows. */
  setInput: (text: string, changes: ReviewChanges) => void;
  inputMethod: 'text' | 'voice';
  /** False until the catalog has loaded and `text` has content. */
  canSubmit: boolean;
  /** Opens the device's result at once and refines its doubtful rows online. */
  submitText: (inputMethod: 'text' | 'voice') => void;
  request: EstimateRequest;
  /** Null while the user edits `text`. */
  review: TextReview | null;
  closeReview: () => void;
  clearInput: () => void;
}

export function useTextCapture(
  context: DeviceReviewContext | undefined,
  onManualEntry?: (text: string, changes: ReviewChanges) => void,
): TextCapture {
  const [text, setText] = useState('');
  const [inputMethod, setInputMethod] = useState<TextCapture['inputMethod']>('text');
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const isOffline = useIsOffline();
  const request = useEstimateRequest();
  const review = useParsedReview(isReviewOpen ? text.trim() : '', context);

  function closeReview(): void {
    request.cancelRequest();
    setIsReviewOpen(false);
  }

  function changeText(newText: string): void {
    setText(newText);
    if (!newText) review.setChanges(NO_CHANGES);
  }

  function clearInput(): void {
    closeReview();
    changeText('');
  }

  const openManualEntry = useLatestCallback(() => {
    if (!onManualEntry) return;
    onManualEntry(text, review.changes);
    clearInput();
  });

  function refineRows(rows: ReviewRow[], region: string | null): void {
    request.startRequest(
      async (signal) => {
        const outcome = await refineOnline({
          rows,
          region,
          signal,
          onRefinements: review.onRefinements,
        });
        if (outcome === 'paywallDismissed') openManualEntry();
      },
      (error) => {
        if (rows.some(({ kind }) => kind !== 'unresolved')) return;
        showErrorToast(error);
        openManualEntry();
      },
    );
  }

  function submitText(method: TextCapture['inputMethod']): void {
    if (!context) return;
    Keyboard.dismiss();
    setInputMethod(method);
    setIsReviewOpen(true);
    if (isOffline) return;
    const rows = applyChanges(parseReview(text.trim(), context).rows, review.changes);
    if (listDoubtfulRows(rows).length > 0) refineRows(rows, context.region);
  }

  return {
    text,
    setText: changeText,
    setInput(newText, changes) {
      setText(newText);
      review.setChanges(changes);
    },
    inputMethod,
    canSubmit: context !== undefined && text.trim() !== '',
    submitText,
    request,
    review: isReviewOpen ? review : null,
    closeReview,
    clearInput,
  };
}
