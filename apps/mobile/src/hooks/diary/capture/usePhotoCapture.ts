import { addEdit, applyChanges, NO_CHANGES } from '@tarelka/core/diary/capture/mealReview';
import { scaleRow, unscaleRow } from '@tarelka/core/diary/capture/reviewRows';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import {
  estimateFromPhoto,
  type PhotoEstimate,
} from '../../../stores/diary/capture/captureActions';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useLatestCallback } from '../../platform/common/useLatestCallback';
import { useEstimateRequest, type EstimateRequest } from './useEstimateRequest';
import type { EditableReview } from './useParsedReview';

export interface PhotoReview extends EditableReview, Pick<PhotoEstimate, 'title'> {
  mediaId: string;
  /** The fraction of the meal that was eaten; `rows` are already scaled by it. */
  share: number;
  setShare: (share: number) => void;
}

export interface PhotoCapture {
  mediaId: string | null;
  /** Discards the estimate of the previous photo. */
  setMediaId: (mediaId: string | null) => void;
  note: string;
  setNote: (note: string) => void;
  /** With an unchanged photo and note, reopens the estimate without another AI call. */
  submitPhoto: () => void;
  request: EstimateRequest;
  review: PhotoReview | null;
  closeReview: () => void;
}

export function usePhotoCapture(onManualEntry?: (note: string) => void): PhotoCapture {
  const parameters = useLocalSearchParams();
  const [mediaId, setMediaId] = useState(() => z.uuid().safeParse(parameters.mediaId).data ?? null);
  const [note, setNote] = useState('');
  const [estimate, setEstimate] = useState<(PhotoEstimate & { note: string }) | null>(null);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const [changes, setChanges] = useState(NO_CHANGES);
  const [share, setShare] = useState(1);
  const request = useEstimateRequest();
  const openManualEntry = useLatestCallback(() => onManualEntry?.(note));

  function replacePhoto(newMediaId: string | null): void {
    request.cancelRequest();
    setMediaId(newMediaId);
    setEstimate(null);
    setChanges(NO_CHANGES);
    setShare(1);
  }

  function submitPhoto(): void {
    if (!mediaId) return;
    Keyboard.dismiss();
    if (estimate?.note === note.trim()) return setIsReviewOpen(true);
    request.startRequest(
      async (signal) => {
        const result = await estimateFromPhoto(mediaId, note, signal);
        if (!result) return openManualEntry();
        if (result.rows.length === 0)
          throw new ApiError(
            422,
            'no_food_in_photo',
            `the estimate of media ${mediaId} has no items`,
          );
        setEstimate({ ...result, note: note.trim() });
        setIsReviewOpen(true);
      },
      (error) => {
        showErrorToast(error);
        openManualEntry();
      },
    );
  }

  function buildReview(): PhotoReview | null {
    if (!mediaId || !estimate || !isReviewOpen) return null;
    return {
      mediaId,
      title: estimate.title,
      rows: applyChanges(estimate.rows, changes).map((row) => scaleRow(row, share)),
      skipped: [],
      updateRow: (row) => setChanges((previous) => addEdit(previous, unscaleRow(row, share))),
      share,
      setShare,
    };
  }

  return {
    mediaId,
    setMediaId: replacePhoto,
    note,
    setNote,
    submitPhoto,
    request,
    review: buildReview(),
    closeReview: () => setIsReviewOpen(false),
  };
}
