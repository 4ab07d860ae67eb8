import {
  createReviewEntries,
  type ReviewChanges,
  type ReviewDestination,
  type ReviewEntry,
} from '@tarelka/core/diary/capture/mealReview';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import { useState } from 'react';
import { logReview } from '../../../stores/diary/capture/correctionStore';
import { navigateBack } from '../../platform/common/navigation';
import { useDiscardGuard } from '../../platform/common/useDiscardGuard';
import type { CaptureTab } from './useCaptureTabs';
import type { DeviceReviewContext } from './useParsedReview';
import { usePhotoCapture, type PhotoCapture } from './usePhotoCapture';
import { useTextCapture, type TextCapture } from './useTextCapture';

type InputSource = 'photo' | 'text' | 'search';

interface MealCaptureOptions {
  context: DeviceReviewContext | undefined;
  destination: ReviewDestination;
  tab: CaptureTab | null;
  /** True when the search field holds several foods, which leaving would discard. */
  hasTypedMeal: boolean;
  onTabChange: (tab: CaptureTab | null) => void;
  /** Moves `text` and its corrections to the search field, after the paywall or a model failure. */
  onManualEntry: (text: string, changes?: ReviewChanges) => void;
}

export interface MealCapture {
  photo: PhotoCapture;
  text: TextCapture;
  destination: ReviewDestination;
  /** A photo without an estimate, which is saved with the foods that are typed or searched. */
  attachedMediaId: string | null;
  /** True when the current tab shows the review list instead of its input. */
  isReviewShown: boolean;
  /** The rows of both open reviews. */
  rows: ReviewRow[];
  photoEntries: ReviewEntry[];
  /** What `saveReviews` logs: the foods of both open reviews. */
  entries: ReviewEntry[];
  saveReviews: () => Promise<void>;
  /** Closes the screen after a save, or opens the tab whose input is not in `savedSources`. */
  finishLogging: (savedSources: Record<InputSource, boolean>) => void;
  /** Records that an entry has the attached photo, so that leaving no longer discards it. */
  markPhotoSaved: () => void;
}

/** State of the Photo, Text and Voice tabs, which outlives a switch between them. */
export function useMealCapture(options: MealCaptureOptions): MealCapture {
  const { context, destination, tab, hasTypedMeal, onTabChange, onManualEntry } = options;
  const isTextTab = tab === 'text' || tab === 'voice';
  // A failure on a tab that the user has left does not interrupt them; its input stays there.
  const text = useTextCapture(context, isTextTab ? onManualEntry : undefined);
  const photo = usePhotoCapture((note) => {
    if (tab !== 'photo') return;
    const sentences = new Set([text.text.trim(), note.trim()].filter(Boolean));
    onManualEntry([...sentences].join(', '), text.review?.changes);
    text.clearInput();
  });
  const [savedMediaId, setSavedMediaId] = useState<string | null>(null);
  const hasUnsavedPhoto =
    photo.mediaId !== null && (photo.mediaId !== savedMediaId || photo.review !== null);
  const hasUnsavedText = text.text.trim() !== '';
  const releaseDiscardGuard = useDiscardGuard(hasUnsavedPhoto || hasUnsavedText || hasTypedMeal);
  const attachedMediaId = photo.review || photo.request.isPending ? null : photo.mediaId;

  const photoRows = photo.review?.rows ?? [];
  const photoEntries = createReviewEntries(photoRows, destination, 'photo').map((entry) => ({
    ...entry,
    photoMediaId: photo.mediaId,
    photoTitle: photo.review?.title,
  }));
  const textRows = text.review?.rows ?? [];
  const textEntries = createReviewEntries(textRows, destination, text.inputMethod);
  const entries = [
    ...photoEntries,
    ...textEntries.map((entry) => ({ ...entry, photoMediaId: attachedMediaId })),
  ];

  function finishLogging(savedSources: Record<InputSource, boolean>): void {
    const isPhotoLeft = hasUnsavedPhoto && !savedSources.photo;
    const isTextLeft = hasUnsavedText && !savedSources.text;
    if (!isPhotoLeft && !isTextLeft && (!hasTypedMeal || savedSources.search)) {
      releaseDiscardGuard();
      return navigateBack();
    }
    if (savedSources.text) text.clearInput();
    if (savedSources.photo) {
      photo.setMediaId(null);
      photo.setNote('');
    }
    if (isPhotoLeft) onTabChange('photo');
    else onTabChange(isTextLeft ? 'text' : null);
  }

  async function saveReviews(): Promise<void> {
    await logReview(entries, textRows);
    finishLogging({ photo: !photo.request.isPending, text: text.review !== null, search: false });
  }

  return {
    photo,
    text,
    destination,
    attachedMediaId,
    isReviewShown: Boolean(isTextTab ? text.review : tab === 'photo' && photo.review),
    rows: [...photoRows, ...textRows],
    photoEntries,
    entries,
    saveReviews,
    finishLogging,
    markPhotoSaved: () => setSavedMediaId(attachedMediaId),
  };
}
